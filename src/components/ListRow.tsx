import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import type { ColorToken } from '@/styles/colors';

import { AppText } from './AppText';

export interface ListRowProps extends Omit<PressableProps, 'children'> {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  subtitleColor?: ColorToken;
  leading?: ReactNode;
  /** Must not be a control if the row has `onPress`: screen readers read the row as one. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor,
  leading,
  trailing,
  className = '',
  ...pressableProps
}: ListRowProps): ReactElement {
  const rowClasses = `min-h-[58px] flex-row items-center gap-3 px-4 ${className}`;
  const content = (
    <>
      {leading}
      <View className="flex-1 items-start py-2">
        <AppText variant="strong" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!pressableProps.onPress) return <View className={rowClasses}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      className={`${rowClasses} active:bg-border ${pressableProps.disabled ? 'opacity-50' : ''}`}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}
