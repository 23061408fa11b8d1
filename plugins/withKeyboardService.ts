import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const KEYBOARD_SERVICE = {
  $: {
    'android:name': 'app.sotto.inputmethod.KeyboardService',
    'android:label': '@string/sotto_keyboard_name',
    'android:permission': 'android.permission.BIND_INPUT_METHOD',
    'android:exported': 'true' as const,
  },
  'intent-filter': [{ action: [{ $: { 'android:name': 'android.view.InputMethod' } }] }],
  'meta-data': [
    { $: { 'android:name': 'android.view.im', 'android:resource': '@xml/sotto_input_method' } },
  ],
};

/** Declares the input-method service. Its class and resources are in `modules/input-method`. */
const withKeyboardService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== KEYBOARD_SERVICE.$['android:name'],
    );
    application.service = [...otherServices, KEYBOARD_SERVICE];
    return manifestConfig;
  });

export default withKeyboardService;
