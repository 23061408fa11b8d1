import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

// Gradle reads the variables at build time, so no secret is written to the generated project.
const SIGNING_SCRIPT = `
if (System.getenv('SOTTO_KEYSTORE_PATH')) {
    android.buildTypes.release.signingConfig = android.signingConfigs.create('upload') {
        storeFile = file(System.getenv('SOTTO_KEYSTORE_PATH'))
        storePassword = System.getenv('SOTTO_KEYSTORE_PASSWORD')
        keyAlias = System.getenv('SOTTO_KEY_ALIAS')
        keyPassword = System.getenv('SOTTO_KEY_PASSWORD')
    }
}
`;

/** Signs release builds with the upload key if `SOTTO_KEYSTORE_PATH` is set. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(SIGNING_SCRIPT)) {
      gradleConfig.modResults.contents += SIGNING_SCRIPT;
    }
    return gradleConfig;
  });

export default withReleaseSigning;
