// Expo transpiles only this file; the hook lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { APP_ID, APP_SCHEME } from './src/constants/appIdentity';
import { UI_LANGUAGES } from './src/constants/languages';
import { colors } from './src/styles/colors';

// Android looks up Indonesian resources under the language's former code.
const supportedLocales = UI_LANGUAGES.map((language) => (language === 'id' ? 'in' : language));

// A font given by path takes its file name as its family name. The keyboard can start without an
// Activity, so every font is embedded and none is loaded at run time.
const fonts = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf',
  {
    // @expo/vector-icons draws at the first render only if this lowercase family is registered.
    fontFamily: 'ionicons',
    fontDefinitions: [
      {
        path: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
        weight: 400,
      },
    ],
  },
];

const config: ExpoConfig = {
  name: 'Sotto',
  slug: 'sotto',
  version,
  scheme: APP_SCHEME,
  platforms: ['android'],
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  primaryColor: colors.primary,
  icon: './assets/images/icon.png',
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
      backgroundColor: colors.background,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { root: './src/app' }],
    ['expo-build-properties', { android: { minSdkVersion: 28 } }],
    ['expo-font', { android: { fonts } }],
    ['expo-localization', { supportsRTL: true, supportedLocales }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 120, backgroundColor: colors.background },
    ],
    './plugins/withKeyboardService',
    './plugins/withSelectionActivity',
    './plugins/withPrivacy',
    './plugins/withReleaseSigning',
  ],
  experiments: { typedRoutes: true },
  extra: { bugsnag: { apiKey: process.env.BUGSNAG_API_KEY } },
};

export default config;
