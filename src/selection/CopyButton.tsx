import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { useServices } from '@/contexts/runtime';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const FEEDBACK_DURATION_MS = 2000;
const ICONS = {
  copy: 'copy-outline',
  copied: 'checkmark',
  copyFailed: 'alert-circle-outline',
} as const;

interface CopyButtonProps extends Pick<ButtonProps, 'variant'> {
  /** The button is disabled without it. */
  text: string | undefined;
}

export function CopyButton({ text, variant }: CopyButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const [status, setStatus] = useState<keyof typeof ICONS>('copy');
  const label = t(`selection.${status}`);
  useAnnouncement(status === 'copy' ? null : label);

  useEffect(() => {
    if (status === 'copy') return;
    const timer = setTimeout(() => setStatus('copy'), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function copyText(): void {
    if (text === undefined) return;
    clipboard.writeText(text).then(
      () => setStatus('copied'),
      () => setStatus('copyFailed'),
    );
  }

  return (
    <Button
      className="flex-1"
      variant={variant}
      icon={ICONS[status]}
      label={label}
      disabled={text === undefined}
      onPress={copyText}
    />
  );
}
