import type { NativeSelection, SelectionModule } from '@modules/input-method/selectionModule';

import { toUnsubscribe } from '../toUnsubscribe';
import type { SelectionHost } from './selectionHost';

const ACTION_PROCESS_TEXT = 'android.intent.action.PROCESS_TEXT';

function isEditable({ action, isReadOnly, expectsResult }: NativeSelection): boolean {
  return action === ACTION_PROCESS_TEXT && !isReadOnly && expectsResult;
}

export function createAndroidSelectionHost(nativeModule: SelectionModule): SelectionHost {
  return {
    getSelection() {
      const selection = nativeModule.getSelection();
      return { text: selection?.text ?? '', isEditable: selection ? isEditable(selection) : false };
    },
    replaceSelection: (text) => nativeModule.replaceSelection(text),
    closeSheet: () => nativeModule.closeSheet(),
    onBackPress: (listener) => toUnsubscribe(nativeModule.addListener('onBackPress', listener)),
  };
}
