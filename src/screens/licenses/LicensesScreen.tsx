import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { LinkRow } from '@/components/LinkRow';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { Sheet } from '@/components/Sheet';

import { useLicensesViewModel } from './useLicensesViewModel';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const { sections, selectedCredit, isSheetOpen, openCredit, closeSheet, openWebsite } =
    useLicensesViewModel();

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

      <Sheet isOpen={isSheetOpen} onClose={closeSheet}>
        {selectedCredit && (
          <View className="gap-2">
            <View className="flex-row items-center">
              <AppText role="heading" variant="heading" className="flex-1">
                {selectedCredit.name}
              </AppText>
              <IconButton
                icon="close"
                color="muted"
                label={t('common.close')}
                className="-me-2"
                onPress={closeSheet}
              />
            </View>
            <AppText variant="secondary">{selectedCredit.notice}</AppText>
            <Button
              role="link"
              variant="secondary"
              icon="open-outline"
              label={t('settings.licenses.openWebsite')}
              className="mt-2"
              onPress={() => openWebsite(selectedCredit)}
            />
          </View>
        )}
      </Sheet>
    </Screen>
  );
}
