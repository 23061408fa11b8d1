import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplanationSections } from '@/components/ExplanationSections';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';

import { useHelpViewModel } from './useHelpViewModel';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const { sections, attribution } = useHelpViewModel();

  return (
    <Screen title={t('settings.help.title')} subtitle={attribution}>
      <ExplanationSections sections={sections} />
      <Footnote>{t('settings.help.accuracy')}</Footnote>
    </Screen>
  );
}
