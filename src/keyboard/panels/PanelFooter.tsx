import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { KeyAction } from '@/domain/layouts/keyAction';

import { PanelKey } from '../keyGrid/PanelKey';
import { useSession, useSessionValue } from '../session/sessionContext';
import { getActiveLayout } from '../session/sessionLanguages';

/** The keys that stay available under the emoji and the phrases. */
export function PanelFooter(): ReactElement {
  const { t } = useTranslation();
  const { keys, navigation } = useSession();
  const layout = useSessionValue(({ runtime, store }) =>
    getActiveLayout(runtime, store.getState()),
  );

  function pressKey(action: KeyAction): void {
    keys.handleKeyDown();
    keys.handleKeyAction(action);
  }

  return (
    <View className="h-12 flex-row px-1" style={{ direction: 'ltr' }}>
      <PanelKey
        label={layout.scriptLabel}
        accessibilityLabel={t('keys.letters')}
        onPress={navigation.closePanel}
      />
      <PanelKey
        className="flex-1"
        accessibilityLabel={t('keys.space')}
        onPress={() => pressKey({ type: 'space' })}
      />
      <PanelKey
        repeats
        icon="backspace-outline"
        accessibilityLabel={t('keys.backspace')}
        onPress={() => pressKey({ type: 'backspace' })}
      />
    </View>
  );
}
