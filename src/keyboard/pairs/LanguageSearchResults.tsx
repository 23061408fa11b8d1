import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLanguageNames } from '@/hooks/useLanguageNames';
import { useLanguageSearch } from '@/hooks/useLanguageSearch';

import { getExcludedLanguage, type KeyboardPanel } from '../session/keyboardState';
import { useSession } from '../session/sessionContext';

const MAX_RESULT_COUNT = 12;

interface LanguageSearchResultsProps {
  panel: KeyboardPanel;
  query: string;
}

export function LanguageSearchResults({ panel, query }: LanguageSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { pickLanguage } = useSession().languages;
  const { getLanguageName } = useLanguageNames();
  const matches = useLanguageSearch(query)
    .filter((language) => language !== getExcludedLanguage(panel))
    .slice(0, MAX_RESULT_COUNT);

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerClassName="flex-row flex-wrap gap-1.5 px-1.5 py-0.5"
    >
      {matches.length === 0 && (
        <AppText variant="secondary" className="flex-1 px-2 text-center">
          {t('common.noLanguageFound')}
        </AppText>
      )}
      {matches.map((language) => (
        <Pressable
          key={language}
          role="button"
          className="h-8 justify-center rounded-full bg-tint px-3.5 active:opacity-70"
          onPress={() => pickLanguage(language)}
        >
          <AppText variant="label" color="link">
            {getLanguageName(language)}
          </AppText>
        </Pressable>
      ))}
    </ScrollView>
  );
}
