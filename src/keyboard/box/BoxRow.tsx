import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BoxText } from './BoxText';
import { CharacterCounter } from './CharacterCounter';
import { ClearButton } from './ClearButton';
import { useSessionValue } from '../session/sessionContext';
import { getMessageBox } from '../session/sessionCore';

/** The box of the current mode, with its counter and Clear. */
export function BoxRow({ maxLineCount }: { maxLineCount: number }): ReactElement {
  const { t } = useTranslation();
  const box = useSessionValue(getMessageBox);
  const graphemeCount = useStore(box.store, (state) => state.graphemeCount);

  return (
    <>
      <View className="flex-1 py-[9px]">
        <BoxText
          box={box}
          label={t('keyboard.box.label')}
          placeholder={t('keyboard.box.placeholder')}
          maxLineCount={maxLineCount}
        />
      </View>
      <CharacterCounter length={graphemeCount} />
      <ClearButton isDisabled={graphemeCount === 0} />
    </>
  );
}
