const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo watches only workspace packages, and the app's source is in the repository's root.
config.watchFolders.push(...['src', 'modules'].map((name) => path.join(__dirname, '..', name)));

module.exports = config;
