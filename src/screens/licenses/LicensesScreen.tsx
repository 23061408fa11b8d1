import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { Sheet } from '@/components/Sheet';
import { SheetHeader } from '@/components/SheetHeader';

import { useLicensesViewModel } from './useLicensesViewModel';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const { sections, selectedCredit, openCredit, closeSheet, openWebsite } = useLicensesViewModel();

  return (
    <Screen title={t('settings.licenses.title')}>
      <View className="-mt-3">
        {sections.map(({ title, credits }) => (
          <View key={title}>
            <SectionTitle>{title}</SectionTitle>
            <Card>
              {credits.map((credit) => (
                <LinkRow
                  key={credit.name}
                  title={credit.name}
                  subtitle={credit.license}
                  onPress={() => openCredit(credit)}
                />
              ))}
            </Card>
          </View>
        ))}
      </View>

      {selectedCredit && (
        <Sheet isOpen onClose={closeSheet}>
          <SheetHeader title={selectedCredit.name} onClose={closeSheet} />
          <AppText variant="secondary">{selectedCredit.notice}</AppText>
          <Button
            role="link"
            variant="secondary"
            icon="open-outline"
            label={t('settings.licenses.openWebsite')}
            className="mt-4"
            onPress={() => openWebsite(selectedCredit)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
