const path = require('node:path');
const config = require('expo/metro-config').getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
// Compressing takes most of the minifier's time, and saves little on a bundle that is never shipped.
config.transformer.minifierConfig.compress = false;

module.exports = config;
