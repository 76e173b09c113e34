const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The web build ships its own QR decoder.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
