import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ExplanationSections } from '@/components/ExplanationSections';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PromptSheet } from '@/components/PromptSheet';
import { Screen } from '@/components/Screen';

import { usePrivacyViewModel } from './usePrivacyViewModel';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const privacy = usePrivacyViewModel();

  return (
    <Screen title={t('privacy.title')} subtitle={t('privacy.subtitle')}>
      <ExplanationSections sections={privacy.sections} />
      <Card className="mt-5">
        <ListRow
          title={t('privacy.clear.action')}
          titleColor="danger"
          leading={<IconTile icon="trash-outline" color="danger" />}
          onPress={privacy.requestClear}
        />
      </Card>
      <PromptSheet
        isOpen={privacy.isConfirmingClear}
        onClose={privacy.cancelClear}
        icon="trash-outline"
        title={t('privacy.clear.title')}
        message={t('privacy.clear.message')}
        action={{
          variant: 'danger',
          label: t('privacy.clear.confirm'),
          onPress: privacy.confirmClear,
        }}
      />
    </Screen>
  );
}
