const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** projectRoot is the repository root for the release entry point, and dev/ for the development one. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];

  // Inline requires defer each module's evaluation from launch to its first use.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  // NativeWind's default of 14 would make every rem length smaller on phones than in the preview.
  return withNativeWind(config, { input: path.join(__dirname, 'src/ui/theme/global.css'), inlineRem: 16 });
}

module.exports = { createMetroConfig };
