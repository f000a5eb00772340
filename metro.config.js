const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's barcode decoder is served with the app.
config.resolver.assetExts.push('wasm');

// The address is inlined into cached modules, so a build for another API must not reuse them.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? 'development';

module.exports = config;
