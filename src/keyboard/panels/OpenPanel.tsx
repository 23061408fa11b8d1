import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BoxRow } from '../box/BoxRow';
import { EmojiPanel } from '../emoji/EmojiPanel';
import { LanguagePicker } from '../pairs/LanguagePicker';
import { PairMenu } from '../pairs/PairMenu';
import { PhrasesPanel } from '../phrases/PhrasesPanel';
import type { KeyboardPanel } from '../session/keyboardState';
import { useKeyboardState, useSession, useSessionValue } from '../session/sessionContext';
import { getPairLanguages } from '../session/sessionLanguages';
import { PanelFooter } from './PanelFooter';

export function OpenPanel({ panel }: { panel: KeyboardPanel }): ReactElement | null {
  const { runtime, store, message, navigation } = useSession();
  const { mode } = useKeyboardState();
  const languages = useSessionValue(() => getPairLanguages(runtime, store.getState()));

  switch (panel.type) {
    case 'emoji':
      return (
        <>
          {mode !== 'direct' && (
            <View className="mx-1.5 flex-row items-center rounded-2xl bg-card ps-3">
              <BoxRow maxLineCount={1} />
            </View>
          )}
          <EmojiPanel
            onPickEmoji={message.insertEmoji}
            onOpenSearch={navigation.startEditing}
            footer={<PanelFooter />}
          />
        </>
      );
    case 'phrases':
      return (
        <PhrasesPanel
          languages={languages}
          onInsertText={message.insertPhrase}
          onOpenRoute={(route) => runtime.services.inputMethod.openAppRoute(route)}
          footer={<PanelFooter />}
        />
      );
    case 'pairs':
      return <PairMenu />;
    case 'candidates':
      return null;
    default:
      return <LanguagePicker key={panel.type} panel={panel} />;
  }
}
