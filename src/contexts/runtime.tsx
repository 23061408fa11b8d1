import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Services } from '@/services/services';

import type { Runtime } from './createRuntime';

const RuntimeContext = createContext<Runtime | null>(null);

/** The props of each React root. */
export interface RootProps {
  runtime: Runtime;
}

export function RuntimeProvider({
  runtime,
  children,
}: RootProps & { children: ReactNode }): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside a RuntimeProvider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
