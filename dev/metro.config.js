const path = require('node:path');
const config = require('expo/metro-config').getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');

module.exports = config;
