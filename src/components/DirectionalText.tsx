import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTextDirection } from '@/domain/text/textDirection';

import { AppText, type AppTextProps } from './AppText';

interface DirectionalTextProps extends AppTextProps {
  children: string;
}

/**
 * A user's text, aligned by its own script. Android aligns text by its container's direction,
 * which otherwise is the UI language's.
 */
export function DirectionalText(textProps: DirectionalTextProps): ReactElement {
  return (
    <View style={{ direction: getTextDirection(textProps.children) }}>
      <AppText {...textProps} />
    </View>
  );
}
