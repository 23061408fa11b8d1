import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { SourceLanguage } from '@/constants/languages';
import { getMissingLanguages } from '@/domain/models/languageModel';
import { getPairLanguageCodes } from '@/domain/pairs/languagePair';
import { useLanguageNames } from '@/hooks/useLanguageNames';
import { useModels } from '@/hooks/useModels';

import { useSession, useSessionValue } from '../session/sessionContext';

function LanguageMark({ language }: { language: SourceLanguage }): ReactElement {
  if (language === 'auto') return <Icon name="sparkles" size={13} color="link" />;
  return (
    <AppText variant="tab" color="link">
      {language.toUpperCase()}
    </AppText>
  );
}

export function PairChip(): ReactElement {
  const { t } = useTranslation();
  const { navigation, languages: languageActions } = useSession();
  const { getPairLabel } = useLanguageNames();
  const { status, models } = useModels();
  const languages = useSessionValue(languageActions.getShownLanguages);
  const isModelMissing =
    languages !== null &&
    status === 'ready' &&
    getMissingLanguages(models, getPairLanguageCodes(languages)).length > 0;
  const labelKey = isModelMissing ? 'keyboard.topBar.pairWithMissingModel' : 'keyboard.topBar.pair';

  return (
    <Pressable
      role="button"
      testID="pair-chip"
      aria-label={
        languages
          ? t(labelKey, { pair: getPairLabel(languages) })
          : t('keyboard.pairs.chooseLanguages')
      }
      className="h-11 justify-center active:opacity-70"
      onPress={() => navigation.togglePanel('pairs')}
      onLongPress={languageActions.swapDirection}
    >
      <View className="h-[34px] min-w-[60px] flex-row items-center justify-center gap-0.5 rounded-full bg-tint px-2">
        {languages ? (
          <>
            <LanguageMark language={languages.sourceLang} />
            <Icon name="arrow-forward" size={11} color="link" />
            <LanguageMark language={languages.targetLang} />
          </>
        ) : (
          <Icon name="language" size={17} color="link" />
        )}
        {isModelMissing && (
          <View className="absolute end-0 top-0 h-2.5 w-2.5 rounded-full bg-warning" />
        )}
      </View>
    </Pressable>
  );
}
