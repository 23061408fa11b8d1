import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/styles/colors';

import type { TimingSetting } from './useVoiceViewModel';

interface TimingRowProps {
  setting: TimingSetting;
  isAdjustable: boolean;
  onChange(value: number): void;
}

export function TimingRow({ setting, isAdjustable, onChange }: TimingRowProps): ReactElement {
  const { t } = useTranslation();
  const { key, min, max, step, unitsPerSecond, value } = setting;
  const title = t(`voice.${key}.title`);

  function formatDuration(duration: number): string {
    return t('voice.seconds', { seconds: duration / unitsPerSecond });
  }

  return (
    <View className="py-1">
      <ListRow
        title={title}
        subtitle={t(`voice.${key}.hint`)}
        trailing={
          <View className="min-w-[52px] flex-row items-center justify-end gap-1.5">
            <AppText variant="strong" color={isAdjustable ? 'link' : 'muted'}>
              {formatDuration(value)}
            </AppText>
            {!isAdjustable && <Icon name="lock-closed" size={15} color="muted" />}
          </View>
        }
      />
      {isAdjustable && (
        <View className="flex-row items-center gap-2 px-4">
          <AppText variant="caption">{formatDuration(min)}</AppText>
          <Slider
            accessibilityLabel={title}
            accessibilityValue={{ text: formatDuration(value) }}
            minimumValue={min}
            maximumValue={max}
            step={step}
            value={value}
            // A screen reader's adjustment has no sliding phase, so each step is saved.
            onValueChange={onChange}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.muted}
            thumbTintColor={colors.foreground}
            style={{ flex: 1, height: 44 }}
          />
          <AppText variant="caption">{formatDuration(max)}</AppText>
        </View>
      )}
    </View>
  );
}
