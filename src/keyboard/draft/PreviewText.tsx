import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { DirectionalText } from '@/components/DirectionalText';
import { Icon } from '@/components/Icon';
import { WarningLine } from '@/components/WarningLine';
import { getTextDirection } from '@/domain/text/textDirection';
import type { TranslationOutcome } from '@/domain/translation/translationTask';

import { MESSAGE_LINE_HEIGHT } from '../keyboardMetrics';
import { useKeyboardState, useSession } from '../session/sessionContext';
import type { ResultViewModel } from './useResultViewModel';

const SECONDARY_LINE_HEIGHT = 18;

interface BackTranslationProps {
  translatedText: string;
  maxLineCount: number;
}

function BackTranslation({
  translatedText,
  maxLineCount,
}: BackTranslationProps): ReactElement | null {
  const { t } = useTranslation();
  const state = useStore(useSession().backTranslationTask.store);
  if (state.status !== 'success' || state.request.text !== translatedText) return null;

  const { text } = state.outcome;
  return (
    <View className="shrink flex-row gap-1" style={{ direction: getTextDirection(text) }}>
      <View className="pt-0.5">
        <Icon name="return-up-back" size={13} color="muted" />
      </View>
      <ScrollView
        style={{ maxHeight: maxLineCount * SECONDARY_LINE_HEIGHT }}
        keyboardShouldPersistTaps="always"
      >
        <AppText
          testID="back-translation"
          variant="secondary"
          aria-label={t('keyboard.box.backTranslation', { text })}
        >
          {text}
        </AppText>
      </ScrollView>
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
    <View className={`flex-1 ${isLandscape ? '' : 'py-[3px]'}`}>
      <ScrollView
        style={{ maxHeight: MESSAGE_LINE_HEIGHT * (isLandscape ? 1 : 3) }}
        keyboardShouldPersistTaps="always"
      >
        <DirectionalText
          testID="preview-text"
          variant="result"
          color={isStale ? 'muted' : 'foreground'}
        >
          {outcome.text}
        </DirectionalText>
      </ScrollView>
      <View className={isLandscape ? 'h-[18px] flex-row items-center gap-2 overflow-hidden' : ''}>
        {warning === null ? (
          <BackTranslation translatedText={outcome.text} maxLineCount={isLandscape ? 1 : 2} />
        ) : (
          <WarningLine warning={warning} />
        )}
        <AppText variant="caption" numberOfLines={1} className="shrink-0">
          {attribution}
        </AppText>
      </View>
    </View>
  );
}
