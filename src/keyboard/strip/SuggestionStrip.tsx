import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';

import { STRIP_HEIGHT } from '../keyboardMetrics';
import { CandidateRow } from './CandidateRow';
import { StripButton } from './StripButton';
import { useStripViewModel } from './useStripViewModel';

/** The best word stands in the middle, where the thumb finds it. */
const WORD_ORDER = [1, 0, 2];

function StripContent(): ReactElement | ReactElement[] | null {
  const { t } = useTranslation();
  const strip = useStripViewModel();

  if (strip.hasCandidates) return <CandidateRow />;
  if (strip.offersOriginal) {
    return (
      <>
        <StripButton
          isEmphasized
          color="link"
          label={t('keyboard.strip.insertOriginal')}
          onPress={strip.insertOriginal}
        />
        <StripButton hasDivider label={t('keyboard.strip.dismiss')} onPress={strip.dismissBanner} />
      </>
    );
  }
  if (strip.words.length > 0) {
    return WORD_ORDER.map((wordIndex, slotIndex) => (
      <StripButton
        key={wordIndex}
        label={strip.words[wordIndex]}
        hasDivider={slotIndex > 0}
        isEmphasized={wordIndex === 0}
        color={wordIndex === 0 && strip.willAutocorrect ? 'link' : undefined}
        onPress={strip.pickSuggestion}
      />
    ));
  }
  if (strip.remainingLiveCount === null) return null;
  return (
    <AppText variant="secondary" numberOfLines={1} className="flex-1 text-center">
      {t('keyboard.strip.liveUsesLeft', { count: strip.remainingLiveCount })}
    </AppText>
  );
}

export function SuggestionStrip(): ReactElement {
  return (
    <View
      testID="suggestion-strip"
      className="flex-row items-center"
      style={{ height: STRIP_HEIGHT }}
    >
      <StripContent />
    </View>
  );
}
