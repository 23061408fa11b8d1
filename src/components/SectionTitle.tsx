import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="muted" className="px-1 pb-2 pt-4">
      {children}
    </AppText>
  );
}
