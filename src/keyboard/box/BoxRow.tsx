import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { TextBox } from '@/domain/typing/textBox';

import { useSessionValue } from '../session/sessionContext';
import { getMessageBox } from '../session/sessionCore';
import { BoxText } from './BoxText';
import { CharacterCounter } from './CharacterCounter';
import { ClearButton } from './ClearButton';

/** Subscribes by itself, so that a keystroke does not render the whole row. */
function BoxCounter({ box }: { box: TextBox }): ReactElement {
  return <CharacterCounter length={useStore(box.store, (state) => state.graphemeCount)} />;
}

/** The box of the current mode, with its counter and Clear. */
export function BoxRow({ maxLineCount }: { maxLineCount: number }): ReactElement {
  const { t } = useTranslation();
  const box = useSessionValue(getMessageBox);
  const isEmpty = useStore(box.store, (state) => state.text === '');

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
      <BoxCounter box={box} />
      <ClearButton isDisabled={isEmpty} />
    </>
  );
}
