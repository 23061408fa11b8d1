import { createContext, useContext, useMemo, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useTheme } from '@/contexts/theme';
import type { ColorToken } from '@/styles/colors';

const VARIANT_CLASSES = {
  hero: 'font-display text-[34px] leading-[38px]',
  title: 'font-display text-[30px] leading-[36px]',
  heading: 'font-display text-[21px] leading-[26px]',
  body: 'font-body text-[15px] leading-[21px]',
  strong: 'font-strong text-[15px] leading-[21px]',
  secondary: 'font-body text-[13px] leading-[18px]',
  label: 'font-strong text-[13px] leading-[18px]',
  tab: 'font-strong text-[12px] leading-[16px]',
  caption: 'font-body text-[11px] leading-[14px]',
  // The user's own text is in the system font, which covers every script.
  message: 'text-[16px] leading-[22px]',
  result: 'text-[16px] font-semibold leading-[22px]',
  candidate: 'text-[19px] leading-[26px]',
  largeResult: 'text-[19px] font-semibold leading-[26px]',
};

/** Arabic and Devanagari extend further from the baseline, and Android clips text to its box. */
const TALL_SCRIPT_PATTERN = /[\u0600-\u06ff\u0900-\u097f]/u;
const TALL_SCRIPT_STYLES: Partial<Record<TextVariant, TextStyle>> = {
  hero: { lineHeight: 48 },
  title: { lineHeight: 42 },
  heading: { lineHeight: 30 },
};

/** Limits the system's font scale inside a view of fixed height. 0 means no limit. */
export const MaxFontScaleContext = createContext(0);

export type TextVariant = keyof typeof VARIANT_CLASSES;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `muted` for the secondary and caption variants, otherwise `foreground`. */
  color?: ColorToken;
}

export function AppText({
  variant = 'body',
  color = variant === 'secondary' || variant === 'caption' ? 'muted' : 'foreground',
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const { children } = textProps;
  const isTallScript = typeof children === 'string' && TALL_SCRIPT_PATTERN.test(children);
  // NativeWind resolves all classes again, in a second render, whenever `style` is a new object.
  const textStyle = useMemo(
    () => [{ color: colors[color] }, isTallScript && TALL_SCRIPT_STYLES[variant], style],
    [colors, color, isTallScript, variant, style],
  );
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={textStyle}
      {...textProps}
    />
  );
}
