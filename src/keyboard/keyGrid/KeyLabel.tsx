import { useMemo, type ReactElement } from 'react';
import { Text } from 'react-native';

interface KeyLabelProps {
  label: string;
  fontSize: number;
  className?: string;
}

/**
 * Uses the system font, which covers every script. The negative margins keep a glyph that is wider
 * than its key from being replaced with an ellipsis.
 */
export function KeyLabel({
  label,
  fontSize,
  className = 'text-foreground',
}: KeyLabelProps): ReactElement {
  // Shift changes every label, and a new `style` would make NativeWind resolve its classes again.
  const style = useMemo(() => ({ fontSize }), [fontSize]);
  return (
    <Text
      allowFontScaling={false}
      className={`-mx-4 select-none self-stretch text-center ${className}`}
      style={style}
    >
      {label}
    </Text>
  );
}
