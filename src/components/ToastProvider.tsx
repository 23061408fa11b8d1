import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type Toast } from '@/contexts/toast';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Button } from './Button';

const TOAST_DURATION_MS = 5000;

interface ToastProviderProps {
  /** In dp, added to the gap below the message. */
  bottomOffset?: number;
  children: ReactNode;
}

/** Shows one short message at a time over `children`. */
export function ToastProvider({ bottomOffset = 0, children }: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          className="absolute inset-x-5 min-h-[52px] flex-row items-center rounded-xl bg-border pe-1 ps-4"
          style={{ bottom: insets.bottom + bottomOffset + 16 }}
        >
          <AppText className="flex-1 py-3 pe-3">{toast.message}</AppText>
          {toast.action && (
            <Button variant="text" size="small" label={toast.action.label} onPress={runAction} />
          )}
        </View>
      )}
    </ToastContext>
  );
}
