import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_APPEARANCE } from './sheetAppearance';

const LIST_SNAP_POINTS = ['92%'];

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet by a swipe, the backdrop or Back. */
  onClose(): void;
  /** If true, the sheet is tall and `children` holds a `BottomSheetFlatList`. */
  hasList?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet of the host app. Text fields in it must be `BottomSheetTextInput`. */
export function Sheet({ isOpen, onClose, hasList = false, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    modal?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => {
      backSubscription.remove();
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [isOpen]);

  return (
    <BottomSheetModal
      {...SHEET_APPEARANCE}
      ref={modalRef}
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={!hasList}
      snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
      onDismiss={isOpen ? onClose : undefined}
    >
      {hasList ? (
        <View className="flex-1 px-5" style={{ paddingBottom: insets.bottom }}>
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="px-5 pt-1" style={{ paddingBottom: insets.bottom + 16 }}>
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}
