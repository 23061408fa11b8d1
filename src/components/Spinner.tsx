import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useTheme } from '@/contexts/theme';
import type { ColorToken } from '@/styles/colors';

interface SpinnerProps extends ActivityIndicatorProps {
  color?: ColorToken;
}

export function Spinner({ color = 'accent', ...indicatorProps }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} {...indicatorProps} />
  );
}
