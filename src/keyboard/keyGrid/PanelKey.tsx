import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '@/components/Icon';
import { REPEAT_DELAY_MS, REPEAT_INTERVAL_MS } from '@/domain/layouts/touch/touchTracker';

import { KeyFace } from './KeyFace';

interface PanelKeyProps {
  /** A key with neither `label` nor `icon` is drawn as a space bar. */
  label?: string;
  icon?: IconName;
  accessibilityLabel: string;
  onPress(): void;
  /** If true, `onPress` repeats while the key is held. */
  repeats?: boolean;
  className?: string;
}

/** A key outside the grid, for the row under a panel. */
export function PanelKey({
  label,
  icon,
  accessibilityLabel,
  onPress,
  repeats = false,
  className = '',
}: PanelKeyProps): ReactElement {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatPress = useEffectEvent(() => onPress());

  useEffect(() => {
    if (!isRepeating) return undefined;
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);

  const startRepeat = (): void => {
    onPress();
    setIsRepeating(true);
  };

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      className={`min-h-11 min-w-14 self-stretch px-0.5 py-1 ${className}`}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onPress()}
      onLongPress={repeats ? startRepeat : undefined}
      onPressOut={() => setIsRepeating(false)}
    >
      {({ pressed }) => (
        <KeyFace
          variant={label || icon ? 'function' : 'letter'}
          isPressed={pressed}
          label={label}
          icon={icon}
        />
      )}
    </Pressable>
  );
}
