import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { RuntimeProvider, type RootProps } from '@/contexts/runtime';

const routeContext = require.context('../../app');

export function HostRoot({ runtime }: RootProps): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}
