import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/styles/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type IconTileProps = ({ icon: IconName } | { text: string }) & {
  color?: ColorToken;
  isLarge?: boolean;
  /** Marks the selected one of several tiles. */
  isFilled?: boolean;
};

/** A tinted square with an icon or a short text. */
export function IconTile({
  isFilled = false,
  color = isFilled ? 'onPrimary' : 'link',
  isLarge = false,
  ...content
}: IconTileProps): ReactElement {
  const shapeClasses = isLarge ? 'h-14 w-14 rounded-2xl' : 'h-[38px] w-[38px] rounded-xl';
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${isFilled ? 'bg-primary' : 'bg-tint'} ${shapeClasses}`}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={isLarge ? 26 : 19} color={color} />
      ) : (
        <AppText variant="label" color={color} allowFontScaling={false}>
          {content.text}
        </AppText>
      )}
    </View>
  );
}
