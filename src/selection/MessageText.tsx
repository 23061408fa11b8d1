import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { RIGHT_TO_LEFT_LANGUAGES, type LanguageCode } from '@/constants/languages';

interface MessageTextProps extends AppTextProps {
  /** Without it, the text follows the direction of the UI. */
  language: LanguageCode | undefined;
}

/** Android aligns text by its container's direction, which otherwise is the UI language's. */
export function MessageText({ language, ...textProps }: MessageTextProps): ReactElement {
  const direction = language && (RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr');
  return (
    <View style={{ direction }}>
      <AppText {...textProps} />
    </View>
  );
}
