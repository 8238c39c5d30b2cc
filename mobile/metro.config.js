const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Metro's cache ignores the environment, and would ship the previous address.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? 'default';
// A module runs when it is first used, so the first screen pays only for itself.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
