import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { ColorToken } from '@/styles/colors';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

export interface NoticeProps {
  icon: IconName;
  iconColor?: ColorToken;
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void; disabled?: boolean };
  className?: string;
}

/** An inline message with an optional action. Screen readers announce it when it appears. */
export function Notice({
  icon,
  iconColor = 'warning',
  title,
  detail,
  action,
  className = 'min-h-[58px] rounded-2xl bg-card px-4 py-2',
}: NoticeProps): ReactElement {
  const isStacked = useHasLargeText();
  useAnnouncement(detail ? `${title}. ${detail}` : title);
  return (
    <View className={`flex-row items-center gap-2.5 ${className}`}>
      <Icon name={icon} color={iconColor} />
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
        {action && isStacked && (
          <Button variant="secondary" size="small" className="mt-1 self-start" {...action} />
        )}
      </View>
      {action && !isStacked && (
        <Button variant="secondary" size="small" className="max-w-[45%]" {...action} />
      )}
    </View>
  );
}
