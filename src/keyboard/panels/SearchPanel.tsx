import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';

import { BoxText } from '../box/BoxText';
import { EmojiSearchResults } from '../emoji/EmojiSearchResults';
import { selectKeyboardMetrics, TOP_BAR_HEIGHT } from '../keyboardMetrics';
import { LanguageSearchResults } from '../pairs/LanguageSearchResults';
import type { KeyboardPanel } from '../session/keyboardState';
import { useSession, useSessionValue } from '../session/sessionContext';
import { getInputLanguage } from '../session/sessionLanguages';
import { SuggestionStrip } from '../strip/SuggestionStrip';

function SearchResults({ panel }: { panel: KeyboardPanel }): ReactElement {
  const { runtime, store, targets, typing, message } = useSession();
  const query = useStore(targets.queryBox.store, (state) => state.text);
  const hasCandidates = useStore(typing.store, (state) => state.candidates.length > 0);
  const languageCode = useSessionValue(() => getInputLanguage(runtime, store.getState()));

  if (hasCandidates) return <SuggestionStrip />;
  if (panel.type !== 'emoji') return <LanguageSearchResults panel={panel} query={query} />;
  return (
    <EmojiSearchResults
      query={query}
      languageCode={languageCode}
      onPickEmoji={message.insertEmoji}
    />
  );
}

/** A query and its results, in all the room above the keys. */
export function SearchPanel({ panel }: { panel: KeyboardPanel }): ReactElement {
  const { t } = useTranslation();
  const { targets, navigation } = useSession();
  const { bodyHeight, gridHeight, isLandscape } = useSessionValue(selectKeyboardMetrics);
  const label = t(panel.type === 'emoji' ? 'keyboard.searchEmoji' : 'keyboard.pairs.search');

  return (
    <View
      className={`pt-0.5 ${isLandscape ? 'flex-row' : ''}`}
      style={{ height: TOP_BAR_HEIGHT + bodyHeight - gridHeight }}
    >
      <View className={`h-11 flex-row items-center pe-1.5 ${isLandscape ? 'w-2/5' : ''}`}>
        <IconButton
          icon="arrow-back"
          color="muted"
          label={t('common.back')}
          onPress={navigation.stopEditing}
        />
        <View className="h-9 flex-1 flex-row items-center gap-2 rounded-full bg-card px-3">
          <Icon name="search-outline" size={16} color="muted" />
          <View className="flex-1">
            <BoxText box={targets.queryBox} label={label} placeholder={label} maxLineCount={1} />
          </View>
        </View>
      </View>
      <View className="flex-1">
        <SearchResults panel={panel} />
      </View>
    </View>
  );
}
