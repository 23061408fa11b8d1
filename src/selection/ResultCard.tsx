import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DirectionalText } from '@/components/DirectionalText';
import { Icon } from '@/components/Icon';
import { WarningLine } from '@/components/WarningLine';
import { exceedsLength } from '@/domain/text/graphemes';
import type { TranslationOutcome } from '@/domain/translation/translationTask';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslationMessages } from '@/hooks/useTranslationMessages';

/** A longer result reads better at body size. */
const MAX_LARGE_RESULT_LENGTH = 140;

export function ResultCard({ outcome }: { outcome: TranslationOutcome }): ReactElement {
  const { t } = useTranslation();
  const { attribution, describeWarning } = useTranslationMessages();
  const text = outcome.text.trim();
  const warnings = outcome.warnings.map(describeWarning);
  useAnnouncement([t('selection.resultAnnouncement', { text }), ...warnings].join('\n'));

  return (
    <View className="gap-2 rounded-2xl bg-tint px-4 py-3.5">
      {warnings.map((warning) => (
        <WarningLine key={warning} warning={warning} />
      ))}
      <DirectionalText
        selectable
        variant={exceedsLength(text, MAX_LARGE_RESULT_LENGTH) ? 'message' : 'largeResult'}
      >
        {text}
      </DirectionalText>
      <View className="flex-row items-center gap-1.5">
        <Icon name="shield-checkmark-outline" size={13} color="link" />
        <AppText variant="caption" color="link" className="flex-1">
          {t('selection.attribution', { attribution })}
        </AppText>
      </View>
    </View>
  );
}
