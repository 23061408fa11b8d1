import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native-gesture-handler';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Prompt, type PromptProps } from '@/components/Prompt';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { SelectionProblem, SelectionViewModel } from './useSelectionViewModel';

interface ProblemViewProps {
  problem: SelectionProblem;
  viewModel: SelectionViewModel;
}

export function ProblemView({ problem, viewModel }: ProblemViewProps): ReactElement {
  const { t } = useTranslation();
  const closeAction = { label: t('common.close'), onPress: viewModel.closeSheet };
  const promptsByProblem: Record<SelectionProblem, PromptProps & { icon: IconName }> = {
    empty: {
      icon: 'document-text-outline',
      title: t('selection.empty.title'),
      message: t('selection.empty.message'),
      primaryAction: closeAction,
    },
    tooLong: {
      icon: 'cut-outline',
      title: t('translation.textTooLong.title'),
      message: t('selection.tooLong.message', { limit: MAX_MESSAGE_LENGTH }),
      primaryAction: closeAction,
    },
    noLanguages: {
      icon: 'language-outline',
      title: t('selection.noLanguages.title'),
      message: t('selection.noLanguages.message'),
      primaryAction: {
        label: t('selection.noLanguages.action'),
        onPress: () => viewModel.openPicker('target'),
      },
      secondaryAction: closeAction,
    },
  };
  const { icon, ...promptProps } = promptsByProblem[problem];
  useAnnouncement(promptProps.title);

  return (
    <ScrollView>
      <Prompt className="pt-2" illustration={<IconTile isLarge icon={icon} />} {...promptProps} />
    </ScrollView>
  );
}
