const { expo } = require('../app.json');

// Asset paths are relative to the repository's root, one level above this project.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));
