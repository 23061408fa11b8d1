import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

/** Google's libraries, ML Kit included, find their usage-metrics uploader through this service. */
const METRICS_SERVICE_NAME =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const EXTRACTION_RULES_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withPrivateManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const removedService = { $: { 'android:name': METRICS_SERVICE_NAME, 'tools:node': 'remove' } };
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== METRICS_SERVICE_NAME),
      removedService,
    ];
    application.$['android:dataExtractionRules'] = `@xml/${EXTRACTION_RULES_NAME}`;
    return manifestConfig;
  });

// From Android 12, `allowBackup="false"` does not prevent a device-to-device transfer.
const withExtractionRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const exclusions = {
        exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })),
      };
      await XML.writeXMLAsync({
        path: path.join(
          projectConfig.modRequest.platformProjectRoot,
          `app/src/main/res/xml/${EXTRACTION_RULES_NAME}.xml`,
        ),
        xml: {
          'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
        },
      });
      return projectConfig;
    },
  ]);

/** Removes the usage-metrics uploader, and excludes all app data from backup and transfer. */
const withPrivacy: ConfigPlugin = (config) => withExtractionRules(withPrivateManifest(config));

export default withPrivacy;
