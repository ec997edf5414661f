const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser build carries its own QR decoder.
config.resolver.assetExts.push('wasm');

module.exports = config;
