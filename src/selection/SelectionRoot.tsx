import type { ReactElement } from 'react';

import { RuntimeProvider, type RootProps } from '@/contexts/runtime';
import { ThemeProvider } from '@/contexts/theme';

export function SelectionRoot({ runtime }: RootProps): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <ThemeProvider className="flex-1" />
    </RuntimeProvider>
  );
}
