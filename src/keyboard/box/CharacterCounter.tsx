import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';

export function CharacterCounter({ length }: { length: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      testID="character-counter"
      variant="caption"
      color={length > MAX_MESSAGE_LENGTH ? 'danger' : 'muted'}
      className="ms-2"
    >
      {t('common.characterCount', { length, maxLength: MAX_MESSAGE_LENGTH })}
    </AppText>
  );
}
