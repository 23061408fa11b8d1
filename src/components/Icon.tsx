import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/contexts/theme';
import type { ColorToken } from '@/styles/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons that point along the reading direction. */
const DIRECTIONAL_ICON_PATTERN = /-(back|forward)(-outline)?$/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'foreground' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const { i18n } = useTranslation();
  const isMirrored = DIRECTIONAL_ICON_PATTERN.test(name) && i18n.dir() === 'rtl';
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored ? MIRRORED_STYLE : undefined}
    />
  );
}
