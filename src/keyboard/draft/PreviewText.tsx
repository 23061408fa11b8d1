import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { DirectionalText } from '@/components/DirectionalText';
import { Icon } from '@/components/Icon';
import type { TranslationOutcome } from '@/domain/translation/translationTask';

import { useKeyboardState, useSession } from '../session/sessionContext';
import type { ResultViewModel } from './useResultViewModel';
import { WarningLine } from './WarningLine';

/** Three lines of the translation, and one of the back-translation. */
const MAX_HEIGHT = 3 * 22 + 18;
const LANDSCAPE_MAX_HEIGHT = 24;

function BackTranslation({ translatedText }: { translatedText: string }): ReactElement | null {
  const { t } = useTranslation();
  const state = useStore(useSession().backTranslationTask.store);
  if (state.status !== 'success' || state.request.text !== translatedText) return null;

  const { text } = state.outcome;
  return (
    <View
      accessible
      testID="back-translation"
      aria-label={t('keyboard.box.backTranslation', { text })}
      className="flex-row gap-1"
    >
      <View className="pt-0.5">
        <Icon name="return-up-back" size={13} color="muted" />
      </View>
      <View className="shrink">
        <DirectionalText variant="secondary">{text}</DirectionalText>
      </View>
    </View>
  );
}

export function PreviewText({
  outcome,
  isStale,
  warning,
  attribution,
}: ResultViewModel & { outcome: TranslationOutcome }): ReactElement {
  const { isLandscape } = useKeyboardState().input;
  return (
    <View className="flex-1 py-[3px]">
      <ScrollView
        style={{ maxHeight: isLandscape ? LANDSCAPE_MAX_HEIGHT : MAX_HEIGHT }}
        keyboardShouldPersistTaps="always"
      >
        <DirectionalText
          testID="preview-text"
          variant="result"
          color={isStale ? 'muted' : 'foreground'}
        >
          {outcome.text}
        </DirectionalText>
        {warning === null && <BackTranslation translatedText={outcome.text} />}
      </ScrollView>
      {warning !== null && <WarningLine warning={warning} />}
      <AppText variant="caption" numberOfLines={1}>
        {attribution}
      </AppText>
    </View>
  );
}
