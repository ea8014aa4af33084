const path = require('node:path');
const config = require('expo/metro-config').getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
config.transformer.minifierPath = require.resolve('./host/minify');
// Below this size Metro spends a Babel pass on shortening each name that the minifier shortens anyway.
config.transformer.optimizationSizeLimit = 0;

module.exports = config;
