import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_APPEARANCE } from '@/components/sheetAppearance';

import { LanguagePicker } from './LanguagePicker';
import { ProblemView } from './ProblemView';
import { TranslationView } from './TranslationView';
import { useSelectionViewModel } from './useSelectionViewModel';

const PICKER_SNAP_POINTS = ['92%'];
/** The handle, and a strip of backdrop that stays visible above the tallest sheet. */
const TOP_CLEARANCE = 56;

export function SelectionSheet(): ReactElement {
  const viewModel = useSelectionViewModel();
  const { pickerSide, problem } = viewModel;
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top - TOP_CLEARANCE;
  const insetPadding = {
    paddingLeft: insets.left + 20,
    paddingRight: insets.right + 20,
    paddingBottom: insets.bottom + (pickerSide ? 0 : 20),
  };

  return (
    <BottomSheet
      {...SHEET_APPEARANCE}
      topInset={insets.top}
      enableDynamicSizing={!pickerSide}
      snapPoints={pickerSide ? PICKER_SNAP_POINTS : undefined}
      onClose={viewModel.closeSheet}
    >
      {pickerSide ? (
        <View className="flex-1" style={insetPadding}>
          <LanguagePicker key={pickerSide} side={pickerSide} viewModel={viewModel} />
        </View>
      ) : (
        <BottomSheetView>
          <View style={[insetPadding, { maxHeight }]}>
            {problem ? (
              <ProblemView problem={problem} viewModel={viewModel} />
            ) : (
              <TranslationView viewModel={viewModel} />
            )}
          </View>
        </BottomSheetView>
      )}
    </BottomSheet>
  );
}
