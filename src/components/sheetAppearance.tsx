import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function SheetBackdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

// The library's own background and handle are screen reader stops with English labels.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="pointer-events-none rounded-t-3xl bg-surface" style={style} />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center p-2.5">
      <View className="h-1 w-9 rounded-full bg-border" />
    </View>
  );
}

/** The look and behavior that every bottom sheet shares. */
export const SHEET_APPEARANCE = {
  backdropComponent: SheetBackdrop,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
  enablePanDownToClose: true,
  keyboardBehavior: 'interactive',
  keyboardBlurBehavior: 'restore',
  // An accessible container would hide the sheet's controls from screen readers.
  accessible: false,
} satisfies Partial<BottomSheetProps>;
