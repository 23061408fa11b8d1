import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { subscribeToRuntime } from '@/contexts/runtimeSelectors';
import type { Unsubscribe } from '@/services/subscription';

import type { KeyboardSession } from './keyboardSession';
import type { KeyboardState } from './keyboardState';

export const SessionContext = createContext<KeyboardSession | null>(null);

export function useSession(): KeyboardSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called outside a SessionContext');
  return session;
}

export function useKeyboardState(): KeyboardState {
  return useStore(useSession().store);
}

type SubscribeToSession = (session: KeyboardSession, listener: () => void) => Unsubscribe[];

/** None of these changes at an ordinary keystroke. */
const subscribeToState: SubscribeToSession = (session, listener) => [
  session.store.subscribe(listener),
  session.translationTask.store.subscribe(listener),
  subscribeToRuntime(session.runtime, listener),
];

const subscribeToTyping: SubscribeToSession = (session, listener) => [
  ...subscribeToState(session, listener),
  session.typing.store.subscribe(listener),
  session.targets.draftBox.store.subscribe(listener),
];

function useSubscribedValue<Value>(
  subscribeToSession: SubscribeToSession,
  selectValue: (session: KeyboardSession) => Value,
): Value {
  const session = useSession();
  const selectStableValue = useShallow(selectValue);
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = subscribeToSession(session, listener);
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [session, subscribeToSession],
  );
  return useSyncExternalStore(subscribe, () => selectStableValue(session));
}

/** Reads a value that derives from the keyboard state, the translation and the settings. */
export function useSessionValue<Value>(selectValue: (session: KeyboardSession) => Value): Value {
  return useSubscribedValue(subscribeToState, selectValue);
}

/** As `useSessionValue`, but `selectValue` also runs at each keystroke, so it must be cheap. */
export function useTypingValue<Value>(selectValue: (session: KeyboardSession) => Value): Value {
  return useSubscribedValue(subscribeToTyping, selectValue);
}
