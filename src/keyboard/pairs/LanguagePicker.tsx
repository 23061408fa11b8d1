import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { LanguageList } from '@/components/LanguageList';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslationMessages } from '@/hooks/useTranslationMessages';

import { getExcludedLanguage, type LanguagePanel } from '../session/keyboardState';
import { useSession, useSessionValue } from '../session/sessionContext';
import { getPairLanguages } from '../session/sessionLanguages';

export function LanguagePicker({ panel }: { panel: LanguagePanel }): ReactElement {
  const { t } = useTranslation();
  const { runtime, store, navigation, languages: languageActions } = useSession();
  const { describeFailure } = useTranslationMessages();
  const languages = useSessionValue(() => getPairLanguages(runtime, store.getState()));

  const isSource = panel.type === 'sourceLanguage';
  const { title, detail } =
    panel.type === 'messageLanguage'
      ? describeFailure({ code: 'detectUndetermined', reason: panel.reason })
      : {
          title: t(isSource ? 'keyboard.pairs.sourceTitle' : 'keyboard.pairs.targetTitle'),
          detail: null,
        };
  useAnnouncement(detail ? `${title} ${detail}` : title);

  return (
    <View className="flex-1 px-1.5">
      <View className="flex-row items-center ps-3">
        <View className="flex-1">
          <AppText role="heading" variant="strong" numberOfLines={1}>
            {title}
          </AppText>
          {detail !== null && (
            <AppText variant="secondary" numberOfLines={1}>
              {detail}
            </AppText>
          )}
        </View>
        <IconButton
          icon="search-outline"
          iconSize={20}
          color="muted"
          label={t('keyboard.pairs.search')}
          onPress={navigation.startEditing}
        />
        <IconButton
          icon="close"
          color="muted"
          label={t('common.close')}
          onPress={navigation.closePanel}
        />
      </View>
      <LanguageList
        query=""
        selectedLanguage={(isSource ? languages?.sourceLang : languages?.targetLang) ?? null}
        includesAutoDetect={isSource}
        excludedLanguage={getExcludedLanguage(panel)}
        onSelectLanguage={languageActions.pickLanguage}
      />
    </View>
  );
}
