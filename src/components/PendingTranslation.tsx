import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Stands in for one line of translated text. `className` sets the height of that line. */
export function PendingTranslation({ className }: { className: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t('phrases.translating')}
      className={`justify-center ${className}`}
    >
      <View className="h-2.5 w-1/2 rounded-full bg-border" />
    </View>
  );
}
