import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ExplanationSections } from '@/components/ExplanationSections';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';

import { useHelpViewModel } from './useHelpViewModel';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const { sections, attribution } = useHelpViewModel();

  return (
    <Screen title={t('settings.help.title')}>
      <ExplanationSections sections={sections} />
      <Footnote>{t('settings.help.accuracy')}</Footnote>
      <AppText variant="secondary" className="pt-4 text-center">
        {attribution}
      </AppText>
    </Screen>
  );
}
