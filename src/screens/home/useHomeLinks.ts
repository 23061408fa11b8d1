import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { IconName } from '@/components/Icon';
import { useRuntime } from '@/contexts/runtime';
import { selectKeyboardTheme } from '@/contexts/runtimeSelectors';
import { getDownloadedLanguages } from '@/domain/models/languageModel';
import { getVoiceTiming } from '@/domain/pro/proLimits';
import { useModels } from '@/hooks/useModels';
import { useProLimits } from '@/hooks/useProLimits';
import { useRuntimeValue } from '@/hooks/useRuntimeValue';
import { useSettings } from '@/hooks/useSettings';

export interface HomeLink {
  href: Href;
  icon: IconName;
  title: string;
  summary: string;
}

export function useHomeLinks(): HomeLink[] {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const pairCount = useStore(stores.pairs, (pairs) => pairs.length);
  const phraseCount = useStore(stores.phrases, (phrases) => phrases.length);
  const modelCount = getDownloadedLanguages(useModels().models).length;
  const theme = useRuntimeValue(selectKeyboardTheme);
  const { voiceMaxSeconds } = getVoiceTiming(useSettings(), useProLimits());

  return [
    {
      href: '/pairs',
      icon: 'swap-horizontal',
      title: t('home.links.pairs'),
      summary: t('home.links.savedPairCount', { count: pairCount }),
    },
    {
      href: '/models',
      icon: 'cloud-download-outline',
      title: t('home.links.models'),
      summary: t('home.links.modelCount', { count: modelCount }),
    },
    {
      href: '/phrases',
      icon: 'chatbox-ellipses-outline',
      title: t('home.links.phrases'),
      summary: t('home.links.savedPhraseCount', { count: phraseCount }),
    },
    {
      href: '/themes',
      icon: 'color-palette-outline',
      title: t('home.links.themes'),
      summary: t(`themes.names.${theme.id}`),
    },
    {
      href: '/voice',
      icon: 'mic-outline',
      title: t('home.links.voice'),
      summary: t('home.links.voiceLimit', { seconds: voiceMaxSeconds }),
    },
    {
      href: '/privacy',
      icon: 'shield-checkmark-outline',
      title: t('home.links.privacy'),
      summary: t('home.links.privacySummary'),
    },
  ];
}
