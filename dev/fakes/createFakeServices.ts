import type { Services } from '@/services/services';
import { FakeBilling } from '@test/fakes/fakeBilling';
import { FakeCrashReporter } from '@test/fakes/fakeCrashReporter';

import { FakeInputMethod } from './fakeInputMethod';
import { FakeRecognizer } from './fakeRecognizer';
import { FakeSelectionHost } from './fakeSelectionHost';
import { FakeStorage } from './fakeStorage';
import {
  FakeClipboard,
  FakeClock,
  FakeCrypto,
  FakeDevice,
  FakeKeyboardSetup,
  FakeNetwork,
} from './fakeSystemServices';
import { FakeTranslator } from './fakeTranslator';

export interface FakeServices extends Services {
  billing: FakeBilling;
  clipboard: FakeClipboard;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  device: FakeDevice;
  inputMethod: FakeInputMethod;
  keyboardSetup: FakeKeyboardSetup;
  network: FakeNetwork;
  recognizer: FakeRecognizer;
  selectionHost: FakeSelectionHost;
  storage: FakeStorage;
  translator: FakeTranslator;
}

/** The services of a phone on which Sotto has just been installed. */
export function createFakeServices(): FakeServices {
  const inputMethod = new FakeInputMethod();
  return {
    billing: new FakeBilling(),
    clipboard: new FakeClipboard(),
    clock: new FakeClock(),
    crashReporter: new FakeCrashReporter(),
    crypto: new FakeCrypto(),
    device: new FakeDevice(),
    inputMethod,
    keyboardSetup: new FakeKeyboardSetup(),
    network: new FakeNetwork(),
    recognizer: new FakeRecognizer(() => inputMethod.hideKeyboard()),
    selectionHost: new FakeSelectionHost(),
    storage: new FakeStorage(),
    translator: new FakeTranslator(),
  };
}
