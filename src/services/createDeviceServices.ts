import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { Platform, type PlatformAndroidStatic } from 'react-native';

import { loadBillingModule } from '@modules/billing/billingModule';
import { loadInputMethodModule } from '@modules/input-method/inputMethodModule';
import { loadKeyboardSetupModule } from '@modules/input-method/keyboardSetupModule';
import { loadSelectionModule } from '@modules/input-method/selectionModule';
import { loadRecognizerModule } from '@modules/recognizer/recognizerModule';
import { loadTranslatorModule } from '@modules/translator/translatorModule';

import { createPlayBilling } from './billing/playBilling';
import { expoClipboard } from './clipboard/expoClipboard';
import { systemClock } from './clock/systemClock';
import { createBugsnagCrashReporter } from './crashReporter/bugsnagCrashReporter';
import { expoCrypto } from './crypto/expoCrypto';
import { androidDevice } from './device/androidDevice';
import { createAndroidInputMethod } from './inputMethod/androidInputMethod';
import { createAndroidKeyboardSetup } from './keyboardSetup/androidKeyboardSetup';
import { createNetInfoNetwork } from './network/netInfoNetwork';
import { createAndroidRecognizer } from './recognizer/androidRecognizer';
import { createAndroidSelectionHost } from './selectionHost/androidSelectionHost';
import type { Services } from './services';
import { mmkvStorage } from './storage/mmkvStorage';
import { createMlKitTranslator } from './translator/mlKitTranslator';

/** Needs no Activity, because the keyboard can be the first root to start. */
export function createDeviceServices(): Services {
  return {
    // Created first, so that it reports a failure in the creation of another service.
    crashReporter: createBugsnagCrashReporter({
      apiKey: Constants.expoConfig?.extra?.bugsnag?.apiKey,
      appVersion: androidDevice.appVersion,
      osVersion: (Platform as PlatformAndroidStatic).constants.Release,
    }),
    billing: createPlayBilling(loadBillingModule()),
    clipboard: expoClipboard,
    clock: systemClock,
    crypto: expoCrypto,
    device: androidDevice,
    inputMethod: createAndroidInputMethod(loadInputMethodModule()),
    keyboardSetup: createAndroidKeyboardSetup(loadKeyboardSetupModule()),
    network: createNetInfoNetwork(NetInfo),
    recognizer: createAndroidRecognizer(loadRecognizerModule(), androidDevice),
    selectionHost: createAndroidSelectionHost(loadSelectionModule()),
    storage: mmkvStorage,
    translator: createMlKitTranslator(loadTranslatorModule()),
  };
}
