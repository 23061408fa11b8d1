import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { NoticeProps } from '@/components/Notice';
import { selectDefaultLanguages } from '@/contexts/runtimeSelectors';
import { getMissingLanguages, getModelReadiness } from '@/domain/models/languageModel';
import { getModelsRoute } from '@/domain/models/modelsRoute';
import { getPairLanguageCodes } from '@/domain/pairs/languagePair';
import { useKeyboardSetup } from '@/hooks/useKeyboardSetup';
import { useModels } from '@/hooks/useModels';
import { useProLimits } from '@/hooks/useProLimits';
import { useRuntimeValue } from '@/hooks/useRuntimeValue';
import { useTranslationMessages } from '@/hooks/useTranslationMessages';

function useKeyboardNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const { isEnabled, isSelected, openKeyboardSettings, openKeyboardPicker } = useKeyboardSetup();
  if (isSelected) return null;

  const problem = isEnabled ? 'notSelected' : 'disabled';
  return {
    icon: 'alert-circle-outline',
    title: t(`home.notices.${problem}.title`),
    detail: t(`home.notices.${problem}.detail`),
    action: isEnabled
      ? { label: t('setup.select.action'), onPress: openKeyboardPicker }
      : { label: t('setup.enable.action'), onPress: openKeyboardSettings },
  };
}

function useVerificationNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const { needsVerification } = useProLimits();
  if (!needsVerification) return null;

  return {
    icon: 'cloud-offline-outline',
    title: t('upgrade.status.unverified.title'),
    detail: t('upgrade.status.unverified.detail'),
  };
}

function useModelNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const { describeFailure } = useTranslationMessages();
  const { status, models } = useModels();
  const keyboardLanguages = useRuntimeValue(selectDefaultLanguages);
  if (!keyboardLanguages || status !== 'ready') return null;
  const languages = getMissingLanguages(models, getPairLanguageCodes(keyboardLanguages));
  if (languages.length === 0) return null;

  const icon = 'cloud-download-outline';
  const { title, detail } = describeFailure({ code: 'modelMissing', languages });
  if (getModelReadiness(models, languages) === 'downloading') {
    return { icon, iconColor: 'link', title: t('home.notices.downloading'), detail };
  }
  return {
    icon,
    title,
    detail,
    action: {
      label: t('common.download'),
      onPress: () => router.navigate(getModelsRoute(languages)),
    },
  };
}

/** Everything that currently keeps the keyboard or Pro from working, most urgent first. */
export function useHomeNotices(): NoticeProps[] {
  const notices = [useKeyboardNotice(), useModelNotice(), useVerificationNotice()];
  return notices.filter((notice) => notice !== null);
}
