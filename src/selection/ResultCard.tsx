import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DirectionalText } from '@/components/DirectionalText';
import { Icon } from '@/components/Icon';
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
        <View key={warning} className="flex-row items-center gap-1.5">
          <Icon name="warning-outline" size={15} color="warning" />
          <AppText variant="secondary" color="warning" className="flex-1">
            {warning}
          </AppText>
        </View>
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
