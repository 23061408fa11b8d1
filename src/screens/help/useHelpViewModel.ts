import { useTranslation } from 'react-i18next';

import type { Explanation, ExplanationSection } from '@/components/ExplanationSections';
import { useTranslationMessages } from '@/hooks/useTranslationMessages';

const TOPIC_ICONS = {
  compose: 'create-outline',
  live: 'flash-outline',
  languages: 'swap-horizontal',
  paste: 'clipboard-outline',
  selection: 'text-outline',
  share: 'share-social-outline',
} as const;

type Topic = keyof typeof TOPIC_ICONS;

interface HelpViewModel {
  sections: ExplanationSection[];
  /** The engine's terms require it in the help. */
  attribution: string;
}

export function useHelpViewModel(): HelpViewModel {
  const { t } = useTranslation();

  function describeTopics(topics: Topic[]): Explanation[] {
    return topics.map((topic) => ({
      icon: TOPIC_ICONS[topic],
      title: t(`settings.help.${topic}.title`),
      detail: t(`settings.help.${topic}.detail`),
    }));
  }

  return {
    sections: [
      {
        title: t('settings.help.sections.write'),
        explanations: describeTopics(['compose', 'live', 'languages']),
      },
      {
        title: t('settings.help.sections.read'),
        explanations: describeTopics(['paste', 'selection', 'share']),
      },
    ],
    attribution: useTranslationMessages().attribution,
  };
}
