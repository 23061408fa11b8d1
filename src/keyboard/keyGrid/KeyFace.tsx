import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';

import { Highlight } from './Highlight';
import type { KeyVariant } from './keyAppearance';
import { KeyLabel } from './KeyLabel';

interface KeyFaceProps {
  variant: KeyVariant;
  isPressed: boolean;
  label?: string;
  /** Without it, `label` has the style of a function key's label. */
  fontSize?: number;
  isSpaceBar?: boolean;
  icon?: IconName;
  hint?: string;
}

const BACKGROUND_CLASSES: Record<KeyVariant, string> = {
  letter: 'bg-letter-key',
  function: 'bg-function-key',
  primary: 'bg-primary',
};

const FUNCTION_FONT_SIZE = 13;
const ICON_SIZE = 21;

/** The visible part of a key. It fills its parent, whose padding is the gap between keys. */
export function KeyFace({
  variant,
  isPressed,
  label,
  fontSize,
  isSpaceBar = false,
  icon,
  hint,
}: KeyFaceProps): ReactElement {
  return (
    <View
      className={`flex-1 items-center justify-center rounded-lg ${BACKGROUND_CLASSES[variant]}`}
    >
      {isPressed && <Highlight borderRadius={8} opacity={0.2} />}
      {icon && (
        <Icon
          name={icon}
          size={ICON_SIZE}
          color={variant === 'primary' ? 'onPrimary' : 'foreground'}
        />
      )}
      {isSpaceBar && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          className="select-none px-1 text-[13px] text-muted"
        >
          {label}
        </Text>
      )}
      {!isSpaceBar && label !== undefined && (
        <KeyLabel
          label={label}
          fontSize={fontSize ?? FUNCTION_FONT_SIZE}
          isBold={fontSize === undefined}
        />
      )}
      {hint !== undefined && (
        <Text
          allowFontScaling={false}
          className="absolute right-1 top-0.5 select-none text-[9px] text-muted"
        >
          {hint}
        </Text>
      )}
    </View>
  );
}
