import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const SELECTION_ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': 'app.sotto.inputmethod.SelectionActivity',
    'android:label': '@string/sotto_translate',
    'android:theme': '@style/Theme.Sotto.Selection',
    'android:exported': 'true',
    // The sheet belongs to the calling app's task, and leaves no entry of its own in Recents.
    'android:taskAffinity': '',
    'android:excludeFromRecents': 'true',
    'android:windowSoftInputMode': 'stateHidden|adjustResize',
    'android:configChanges':
      'keyboard|keyboardHidden|orientation|screenSize|screenLayout|smallestScreenSize|uiMode',
  },
  'intent-filter': ['android.intent.action.PROCESS_TEXT', 'android.intent.action.SEND'].map(
    (action) => ({
      action: [{ $: { 'android:name': action } }],
      category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
      data: [{ $: { 'android:mimeType': 'text/plain' } }],
    }),
  ),
};

/** Declares the Activity behind the "Translate" selection menu item and the share target. */
const withSelectionActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherActivities = (application.activity ?? []).filter(
      (activity) => activity.$['android:name'] !== SELECTION_ACTIVITY.$['android:name'],
    );
    application.activity = [...otherActivities, SELECTION_ACTIVITY];
    return manifestConfig;
  });

export default withSelectionActivity;
