import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** The reason for a refusal, placed under the field or above the button that it concerns. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <View className="flex-row gap-1.5 px-1 pt-2">
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText variant="secondary" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
