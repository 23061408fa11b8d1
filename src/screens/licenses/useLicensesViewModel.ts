import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/runtime';
import { useShowToast } from '@/contexts/toast';

import { CREDIT_SECTION_IDS, type Credit, type CreditSections } from './credit';

interface LicensesViewModel {
  sections: { title: string; credits: Credit[] }[];
  /** It outlasts `isSheetOpen`, so that the sheet keeps its content while it closes. */
  selectedCredit: Credit | null;
  isSheetOpen: boolean;
  openCredit(credit: Credit): void;
  closeSheet(): void;
  openWebsite(credit: Credit): void;
}

export function useLicensesViewModel(): LicensesViewModel {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useShowToast();
  const [selectedCredit, setSelectedCredit] = useState<Credit | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const creditSections: CreditSections = require('@/generated/licenses.json');

  return {
    sections: CREDIT_SECTION_IDS.map((id) => ({
      title: t(`settings.licenses.sections.${id}`),
      credits: creditSections[id],
    })),
    selectedCredit,
    isSheetOpen,
    openCredit(credit) {
      setSelectedCredit(credit);
      setIsSheetOpen(true);
    },
    closeSheet: () => setIsSheetOpen(false),
    openWebsite({ url }) {
      device.openUrl(url).catch(() => showToast({ message: t('settings.licenses.openFailed') }));
    },
  };
}
