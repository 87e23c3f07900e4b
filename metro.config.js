const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Inline requires defer each module's evaluation from launch to its first use.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// NativeWind's default of 14 would make every rem length smaller on phones than in the preview.
module.exports = withNativeWind(config, { input: './src/ui/theme/global.css', inlineRem: 16 });
