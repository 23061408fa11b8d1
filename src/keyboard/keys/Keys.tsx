import type { ReactElement } from 'react';

import { KeyGrid } from '../keyGrid/KeyGrid';
import { useKeysViewModel } from './useKeysViewModel';

/** The key grid, connected to the session. */
export function Keys(): ReactElement {
  return <KeyGrid {...useKeysViewModel()} />;
}
