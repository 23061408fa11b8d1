import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

export interface PromptProps {
  /** Usually a large `IconTile`. */
  illustration?: ReactNode;
  title: string;
  message: string;
  primaryAction?: ButtonProps;
  secondaryAction?: ButtonProps;
  className?: string;
}

/** A centered message with up to two actions: an empty state, a question or an upsell. */
export function Prompt({
  illustration,
  title,
  message,
  primaryAction,
  secondaryAction,
  className = '',
}: PromptProps): ReactElement {
  return (
    <View className={`w-full max-w-[420px] self-center ${className}`}>
      {illustration && <View className="mb-3 items-center">{illustration}</View>}
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="mt-2 text-center">
        {message}
      </AppText>
      {primaryAction && <Button className="mt-4" {...primaryAction} />}
      {secondaryAction && <Button variant="text" className="mt-1" {...secondaryAction} />}
    </View>
  );
}
