import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import type { ColorToken } from '@/styles/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { background: 'bg-primary', color: 'onPrimary' },
  secondary: { background: 'bg-tint', color: 'link' },
  text: { background: '', color: 'link' },
  danger: { background: 'bg-danger', color: 'background' },
  dangerText: { background: '', color: 'danger' },
} satisfies Record<string, { background: string; color: ColorToken }>;

const SIZES = {
  large: { shape: 'min-h-[50px] gap-2 rounded-xl px-3 py-2', text: 'strong', iconSize: 19 },
  small: { shape: 'min-h-[34px] gap-1.5 rounded-full px-3.5 py-1', text: 'label', iconSize: 16 },
} as const;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** `small` is a pill. Its touch target is still 44 dp high. */
  size?: keyof typeof SIZES;
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  disabled,
  className = '',
  ...pressableProps
}: ButtonProps): ReactElement {
  const { shape, text, iconSize } = SIZES[size];
  const { background, color } = disabled
    ? { background: VARIANTS[variant].background && 'bg-border', color: 'muted' as const }
    : VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={`min-h-11 justify-center active:opacity-70 ${className}`}
      {...pressableProps}
    >
      <View className={`flex-row items-center justify-center ${shape} ${background}`}>
        {isLoading && <Spinner size={iconSize} color={color} />}
        {!isLoading && icon && <Icon name={icon} size={iconSize} color={color} />}
        <AppText variant={text} color={color} className="shrink text-center">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
