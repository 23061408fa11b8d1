import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';

import { ThemePreview } from './ThemePreview';
import type { ThemeOption } from './useThemesViewModel';

interface ThemeTileProps extends ThemeOption {
  onPress(): void;
}

export function ThemeTile({ theme, isSelected, isLocked, onPress }: ThemeTileProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`themes.names.${theme.id}`);

  return (
    <Pressable
      role="radio"
      aria-label={isLocked ? t('themes.lockedLabel', { name }) : name}
      aria-checked={isSelected}
      className="active:opacity-70"
      onPress={onPress}
    >
      <View
        className={`-m-1 rounded-[18px] border-2 p-0.5 ${isSelected ? 'border-accent' : 'border-transparent'}`}
      >
        <View className="overflow-hidden rounded-[14px] border border-border">
          <ThemePreview theme={theme} />
        </View>
      </View>
      <View className="mt-1.5 min-h-[22px] flex-row items-center gap-1 px-1">
        <AppText variant="label" className="flex-1">
          {name}
        </AppText>
        {isSelected && <Icon name="checkmark-circle" size={19} color="accent" />}
        {isLocked && <Icon name="lock-closed" size={15} color="muted" />}
      </View>
    </Pressable>
  );
}
