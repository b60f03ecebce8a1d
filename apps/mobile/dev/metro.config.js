const { getDefaultConfig } = require("expo/metro-config");
const phoneConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
// In a browser, expo-sqlite is SQLite compiled to WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
