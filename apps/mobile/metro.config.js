const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The web's barcode reader ships with the app, so that no CDN is asked for it.
config.resolver.assetExts.push("wasm");

module.exports = config;
