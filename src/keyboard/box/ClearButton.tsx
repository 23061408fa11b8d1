import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { useSession } from '../session/sessionContext';

export function ClearButton({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { message } = useSession();
  return (
    <IconButton
      icon="close-circle"
      iconSize={20}
      color="muted"
      label={t('keyboard.box.clear')}
      disabled={isDisabled}
      onPress={message.clearBox}
    />
  );
}
