import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { Notice } from '@/components/Notice';

import { useBanner } from '../banner/useBanner';
import { useKeyboardState, useSession } from '../session/sessionContext';
import { PreviewText } from './PreviewText';
import { useResultViewModel, type ResultViewModel } from './useResultViewModel';

function useMainAction({
  outcome,
  hasLanguages,
  canTranslate,
  isPending,
}: ResultViewModel): ButtonProps {
  const { t } = useTranslation();
  const { message, navigation, translation } = useSession();
  const { mode } = useKeyboardState();

  if (mode === 'receive') {
    return { label: t('keyboard.actions.stopEditing'), onPress: navigation.stopEditing };
  }
  if (!hasLanguages) {
    return { label: t('keyboard.box.choose'), onPress: translation.translateBox };
  }
  if (mode === 'live' || outcome) {
    return {
      label: t('keyboard.actions.insert'),
      icon: 'arrow-up',
      disabled: !canTranslate,
      onPress: () => void message.insertTranslation(),
    };
  }
  return {
    label: t('keyboard.actions.translate'),
    icon: 'language',
    disabled: !canTranslate,
    isLoading: isPending,
    onPress: translation.translateBox,
  };
}

/** The translation and its action, or else a banner. */
export function PreviewRow(): ReactElement {
  const result = useResultViewModel();
  const mainAction = useMainAction(result);
  const banner = useBanner();

  if (banner) return <Notice {...banner} className="flex-1" />;
  return (
    <>
      {result.outcome ? (
        <PreviewText {...result} outcome={result.outcome} />
      ) : (
        <AppText color="muted" numberOfLines={2} className="flex-1">
          {result.placeholder}
        </AppText>
      )}
      <Button testID="main-action" size="small" {...mainAction} />
    </>
  );
}
