import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { IconName } from '@/components/Icon';
import type { NoticeProps } from '@/components/Notice';
import { getModelsRoute } from '@/domain/models/modelsRoute';
import type { TranslationFailure } from '@/domain/translation/translationError';
import { useTranslationMessages } from '@/hooks/useTranslationMessages';

import type { BannerType } from '../session/keyboardState';
import { useKeyboardState, useSession } from '../session/sessionContext';

const BANNER_ICONS: Record<Exclude<BannerType, 'pasteTooLong'>, IconName> = {
  clipboardEmpty: 'clipboard-outline',
  clipboardFailed: 'clipboard-outline',
  noSpeech: 'ear-outline',
  permissionNeeded: 'mic-outline',
  permissionDenied: 'mic-off-outline',
  recognizerUnavailable: 'mic-off-outline',
};

/** The problem to show in place of the translation, with the action that solves it. */
export function useBanner(): NoticeProps | null {
  const { t } = useTranslation();
  const { runtime, translation, translationTask, voice } = useSession();
  const { inputMethod, recognizer } = runtime.services;
  const { describeFailure } = useTranslationMessages();
  const { banner } = useKeyboardState();
  const failure = useStore(translationTask.store, (state) =>
    state.status === 'error' ? state.failure : null,
  );

  function createFailureBanner(cause: TranslationFailure): NoticeProps {
    const texts = describeFailure(cause);
    switch (cause.code) {
      case 'modelMissing': {
        const action = {
          label: t('common.download'),
          onPress: () => inputMethod.openAppRoute(getModelsRoute(cause.languages)),
        };
        return { ...texts, icon: 'cloud-download-outline', action };
      }
      case 'detectUndetermined': {
        const action = {
          label: t('keyboard.box.choose'),
          onPress: translation.askForMessageLanguage,
        };
        return { ...texts, icon: 'help-circle-outline', action };
      }
      case 'textTooLong':
        return { ...texts, icon: 'alert-circle-outline' };
      default: {
        const action = { label: t('common.retry'), onPress: translation.translateBox };
        return { ...texts, icon: 'alert-circle-outline', action };
      }
    }
  }

  function getBannerAction(type: BannerType): NoticeProps['action'] {
    switch (type) {
      case 'noSpeech':
        return { label: t('common.retry'), onPress: voice.toggleDictation };
      case 'permissionNeeded':
        return {
          label: t(`keyboard.banners.${type}.action`),
          onPress: () => recognizer.requestPermission(),
        };
      case 'permissionDenied':
        return {
          label: t(`keyboard.banners.${type}.action`),
          onPress: () => inputMethod.openAppSettings(),
        };
      case 'recognizerUnavailable':
        return {
          label: t(`keyboard.banners.${type}.action`),
          onPress: () => inputMethod.openAppRoute('/voice'),
        };
      default:
        return undefined;
    }
  }

  if (banner === null) return failure && createFailureBanner(failure);
  if (banner === 'pasteTooLong') return createFailureBanner({ code: 'textTooLong' });
  return {
    icon: BANNER_ICONS[banner],
    title: t(`keyboard.banners.${banner}.title`),
    detail: t(`keyboard.banners.${banner}.detail`),
    action: getBannerAction(banner),
  };
}
