import type { ReactElement } from 'react';

import { BoxRow } from '../box/BoxRow';
import { useKeyboardState } from '../session/sessionContext';
import { PreviewRow } from './PreviewRow';
import { TwoRowCard } from './TwoRowCard';

/** The box of the current mode, with its translation. */
export function DraftCard(): ReactElement {
  const { isLandscape } = useKeyboardState().input;
  return (
    <TwoRowCard
      boxRow={<BoxRow maxLineCount={isLandscape ? 1 : 3} />}
      previewRow={<PreviewRow />}
    />
  );
}
