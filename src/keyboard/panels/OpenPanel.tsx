import type { ReactElement } from 'react';

import { EmojiPanel } from '../emoji/EmojiPanel';
import { LanguagePicker } from '../pairs/LanguagePicker';
import { PairMenu } from '../pairs/PairMenu';
import { PhrasesPanel } from '../phrases/PhrasesPanel';
import type { KeyboardPanel } from '../session/keyboardState';
import { useSession, useSessionValue } from '../session/sessionContext';
import { getPairLanguages } from '../session/sessionLanguages';
import { PanelFooter } from './PanelFooter';

export function OpenPanel({ panel }: { panel: KeyboardPanel }): ReactElement | null {
  const { runtime, store, message, navigation } = useSession();
  const languages = useSessionValue(() => getPairLanguages(runtime, store.getState()));

  switch (panel.type) {
    case 'emoji':
      return (
        <EmojiPanel
          onPickEmoji={message.insertEmoji}
          onOpenSearch={navigation.startEditing}
          footer={<PanelFooter />}
        />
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
