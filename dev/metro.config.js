const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source, assets and dependencies are outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
