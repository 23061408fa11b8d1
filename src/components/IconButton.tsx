import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import type { ColorToken } from '@/styles/colors';

import { Icon, type IconName } from './Icon';

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorToken;
  iconSize?: number;
  /** Draws the round purple button of a screen's main action. */
  isFilled?: boolean;
  /** Narrower than 44 dp, for the keyboard's bars. */
  isNarrow?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'foreground',
  iconSize = 22,
  isFilled = false,
  isNarrow = false,
  disabled,
  className = '',
  ...pressableProps
}: IconButtonProps): ReactElement {
  const widthClass = isNarrow ? 'w-[32px]' : 'w-11';
  const stateClass = disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={`h-11 items-center justify-center rounded-full active:opacity-60 ${widthClass} ${isFilled ? 'bg-primary' : ''} ${stateClass} ${className}`}
      {...pressableProps}
    >
      <Icon name={icon} size={iconSize} color={isFilled ? 'onPrimary' : color} />
    </Pressable>
  );
}
