import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': NETWORK_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    })),
  },
};

/**
 * Removes the network permissions from Android release builds.
 * android.blockedPermissions would remove them from debug builds too, which must reach Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const manifestPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/release/AndroidManifest.xml',
      );
      await XML.writeXMLAsync({ path: manifestPath, xml: RELEASE_MANIFEST });
      return modConfig;
    },
  ]);

export default withOfflineRelease;
