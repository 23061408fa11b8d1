import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Prompt } from './Prompt';
import { Sheet, type SheetProps } from './Sheet';

interface PromptSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  icon: IconName;
  title: string;
  message: string;
  action: ButtonProps;
  /** "Cancel" by default. */
  dismissLabel?: string;
}

/** A sheet that asks one question. */
export function PromptSheet({
  isOpen,
  onClose,
  icon,
  action,
  dismissLabel,
  ...texts
}: PromptSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Prompt
        {...texts}
        illustration={
          <IconTile isLarge icon={icon} color={action.variant === 'danger' ? 'danger' : 'link'} />
        }
        primaryAction={action}
        secondaryAction={{ label: dismissLabel ?? t('common.cancel'), onPress: onClose }}
      />
    </Sheet>
  );
}
