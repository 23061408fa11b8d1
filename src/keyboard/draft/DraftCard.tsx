import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BoxText } from '../box/BoxText';
import { CharacterCounter } from '../box/CharacterCounter';
import { ClearButton } from '../box/ClearButton';
import { useKeyboardState, useSessionValue } from '../session/sessionContext';
import { getMessageBox } from '../session/sessionCore';
import { PreviewRow } from './PreviewRow';
import { TwoRowCard } from './TwoRowCard';

function BoxRow(): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useKeyboardState().input;
  const box = useSessionValue(getMessageBox);
  const graphemeCount = useStore(box.store, (state) => state.graphemeCount);

  return (
    <>
      <View className="flex-1 py-[9px]">
        <BoxText
          box={box}
          label={t('keyboard.box.label')}
          placeholder={t('keyboard.box.placeholder')}
          maxLineCount={isLandscape ? 1 : 3}
        />
      </View>
      <CharacterCounter length={graphemeCount} />
      <ClearButton isDisabled={graphemeCount === 0} />
    </>
  );
}

/** The box of the current mode, with its translation. */
export function DraftCard(): ReactElement {
  return <TwoRowCard boxRow={<BoxRow />} previewRow={<PreviewRow />} />;
}
