import type { KeyboardSetupModule } from '@modules/input-method/keyboardSetupModule';

import { onHostAppFocus } from '../onHostAppFocus';
import { loadExpoLinking } from '../loadExpoLinking';
import type { KeyboardSetup } from './keyboardSetup';

export function createAndroidKeyboardSetup(nativeModule: KeyboardSetupModule): KeyboardSetup {
  return {
    getStatus: () => ({
      isEnabled: nativeModule.isKeyboardEnabled(),
      isSelected: nativeModule.isKeyboardSelected(),
    }),
    // The picker is a dialog that does not pause the Activity. The window regains focus after the
    // picker and after system settings alike.
    onStatusChange: onHostAppFocus,
    openKeyboardSettings: () =>
      loadExpoLinking().sendIntent('android.settings.INPUT_METHOD_SETTINGS'),
    openKeyboardPicker: () => nativeModule.openKeyboardPicker(),
  };
}
