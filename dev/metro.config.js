const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = rootConfig.resolver.assetExts;
// Without this, edits in src/ are served stale.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
