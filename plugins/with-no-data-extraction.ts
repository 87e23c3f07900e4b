import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
const RULES = { 'data-extraction-rules': { 'cloud-backup': EXCLUSIONS, 'device-transfer': EXCLUSIONS } };

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const rulesPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml/data_extraction_rules.xml',
      );
      await XML.writeXMLAsync({ path: rulesPath, xml: RULES });
      return modConfig;
    },
  ]);

/** From Android 12, allowBackup="false" does not prevent device-to-device transfer. These rules do. */
const withNoDataExtraction: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

export default withNoDataExtraction;
