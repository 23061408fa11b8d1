import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/contexts/runtime';

import { IconTile } from './IconTile';
import { Prompt } from './Prompt';

function FullScreenFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-background p-8">
      <Prompt
        illustration={<IconTile isLarge icon="alert-circle-outline" />}
        title={t('common.errorTitle')}
        message={t('common.errorMessage')}
        primaryAction={{ label: t('common.tryAgain'), onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}

interface CrashBoundaryProps {
  FallbackComponent?: (props: FallbackProps) => ReactNode;
  /** The boundary renders `children` again when one of these changes. */
  resetKeys?: unknown[];
  onCrash?(): void;
  children: ReactNode;
}

/** Reports a render error and shows a fallback. An uncaught one would end all three roots. */
export function CrashBoundary({
  FallbackComponent = FullScreenFallback,
  onCrash,
  ...boundaryProps
}: CrashBoundaryProps): ReactElement {
  const { crashReporter } = useServices();

  function handleError(error: unknown): void {
    crashReporter.notify(error);
    onCrash?.();
  }

  return (
    <ErrorBoundary FallbackComponent={FallbackComponent} onError={handleError} {...boundaryProps} />
  );
}
