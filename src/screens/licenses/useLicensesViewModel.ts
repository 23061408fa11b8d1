import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/runtime';
import { useShowToast } from '@/contexts/toast';

import { CREDIT_SECTION_IDS, type Credit, type CreditSections } from './credit';

interface LicensesViewModel {
  sections: { title: string; credits: Credit[] }[];
  selectedCredit: Credit | null;
  openCredit(credit: Credit): void;
  closeSheet(): void;
  openWebsite(credit: Credit): void;
}

export function useLicensesViewModel(): LicensesViewModel {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useShowToast();
  const [selectedCredit, setSelectedCredit] = useState<Credit | null>(null);
  const creditSections: CreditSections = require('@/generated/licenses.json');

  return {
    sections: CREDIT_SECTION_IDS.map((id) => ({
      title: t(`settings.licenses.sections.${id}`),
      credits: creditSections[id],
    })),
    selectedCredit,
    openCredit: setSelectedCredit,
    closeSheet: () => setSelectedCredit(null),
    openWebsite({ url }) {
      setSelectedCredit(null);
      device.openUrl(url).catch(() => showToast({ message: t('settings.licenses.openFailed') }));
    },
  };
}
