import { useLayoutEffect, useState, type ReactElement } from 'react';

import { MaxFontScaleContext } from '@/components/AppText';
import { CrashBoundary } from '@/components/CrashBoundary';
import { RuntimeProvider, useRuntime, type RootProps } from '@/contexts/runtime';
import { useTranslationTask } from '@/hooks/useTranslationTask';

import { PlainKeysFallback, SwitchKeyboardFallback } from './CrashFallbacks';
import { KeyboardFrame } from './KeyboardFrame';
import { KeyboardView } from './KeyboardView';
import { createKeyboardSession } from './session/keyboardSession';
import { SessionContext, useKeyboardState, useSession } from './session/sessionContext';

/** The keyboard's heights are fixed, so its text can grow only this much. */
const MAX_FONT_SCALE = 1.2;

/** A failure in a panel leaves the plain keys, and a failure in those leaves the globe key. */
function GuardedKeyboard(): ReactElement {
  const { navigation } = useSession();
  const resetKeys = [useKeyboardState().input.sessionId];
  return (
    <CrashBoundary FallbackComponent={SwitchKeyboardFallback} resetKeys={resetKeys}>
      <CrashBoundary
        FallbackComponent={PlainKeysFallback}
        resetKeys={resetKeys}
        onCrash={navigation.returnToDirectTyping}
      >
        <KeyboardView />
      </CrashBoundary>
    </CrashBoundary>
  );
}

function ConnectedKeyboard(): ReactElement {
  const runtime = useRuntime();
  const translationTask = useTranslationTask();
  const backTranslationTask = useTranslationTask();
  const [session] = useState(() =>
    createKeyboardSession(runtime, { translationTask, backTranslationTask }),
  );

  // A layout effect, so that the first frame already shows the mode of the focused field.
  useLayoutEffect(() => session.connectSession(), [session]);

  return (
    <SessionContext value={session}>
      <GuardedKeyboard />
    </SessionContext>
  );
}

export function KeyboardRoot({ runtime }: RootProps): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <KeyboardFrame>
          <CrashBoundary FallbackComponent={SwitchKeyboardFallback}>
            <ConnectedKeyboard />
          </CrashBoundary>
        </KeyboardFrame>
      </MaxFontScaleContext>
    </RuntimeProvider>
  );
}
