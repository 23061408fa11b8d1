import type { Translator } from '@/domain/translation/translator';

import type { Billing } from './billing/billing';
import type { Clipboard } from './clipboard/clipboard';
import type { Clock } from './clock/clock';
import type { CrashReporter } from './crashReporter/crashReporter';
import type { Crypto } from './crypto/crypto';
import type { Device } from './device/device';
import type { InputMethod } from './inputMethod/inputMethod';
import type { KeyboardSetup } from './keyboardSetup/keyboardSetup';
import type { Network } from './network/network';
import type { Recognizer } from './recognizer/recognizer';
import type { SelectionHost } from './selectionHost/selectionHost';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** Every platform capability that the app uses. An entry point supplies the implementations. */
export interface Services {
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  crashReporter: CrashReporter;
  crypto: Crypto;
  device: Device;
  inputMethod: InputMethod;
  keyboardSetup: KeyboardSetup;
  network: Network;
  recognizer: Recognizer;
  selectionHost: SelectionHost;
  storage: KeyValueStorage;
  translator: Translator;
}
