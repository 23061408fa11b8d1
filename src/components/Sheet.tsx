import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useSheetStack } from '@/contexts/sheetStack';

import { SHEET_APPEARANCE } from './sheetAppearance';

/** Below 1 also because the library does not move a sheet to the very top after a rotation. */
const MAX_HEIGHT_RATIO = 0.92;
const LIST_SNAP_POINTS = [`${MAX_HEIGHT_RATIO * 100}%`];

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet by a swipe, the backdrop or Back. */
  onClose(): void;
  /** Called when the entry animation ends. Focusing a field earlier displaces the sheet. */
  onOpened?(): void;
  /** If true, the sheet is tall and `children` holds a `BottomSheetFlatList`. */
  hasList?: boolean;
  children: ReactNode;
}

interface SheetContentProps extends Pick<SheetProps, 'hasList' | 'children'> {
  sheetId: string;
}

function SheetContent({ sheetId, hasList, children }: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  // False under another sheet and during the exit animation.
  const isTopSheet = useStore(useSheetStack(), (sheetIds) => sheetIds.at(-1) === sheetId);
  const content = (
    <View
      role="dialog"
      aria-hidden={!isTopSheet}
      // A second tap during the exit animation would repeat the action that closed the sheet.
      className={`w-full max-w-[560px] self-center px-5 pt-1 ${hasList ? 'flex-1' : ''} ${isTopSheet ? '' : 'pointer-events-none'}`}
      style={{ paddingBottom: insets.bottom + 16 }}
    >
      {children}
    </View>
  );
  if (hasList) return content;
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
  );
}

/** Mounted once for each opening, because a modal that is dismissed twice never presents again. */
function PresentedSheet({
  onClose,
  onOpened,
  hasList,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const availableHeight = useWindowDimensions().height - insets.top;
  const sheetStack = useSheetStack();
  const sheetId = useId();
  const closeSheet = useEffectEvent(() => onClose());

  useEffect(() => {
    const modal = modalRef.current;
    sheetStack.setState((sheetIds) => [...sheetIds, sheetId], true);
    modal?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => {
      sheetStack.setState((sheetIds) => sheetIds.filter((id) => id !== sheetId), true);
      backSubscription.remove();
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [sheetStack, sheetId]);

  /** The modal also reports a dismissal that the owner requested, after the animation. */
  function handleDismiss(): void {
    if (sheetStack.getState().includes(sheetId)) onClose();
  }

  return (
    <BottomSheetModal
      {...SHEET_APPEARANCE}
      ref={modalRef}
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={!hasList}
      maxDynamicContentSize={availableHeight * MAX_HEIGHT_RATIO}
      snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
      onChange={(index) => index === 0 && onOpened?.()}
      onDismiss={handleDismiss}
    >
      <SheetContent sheetId={sheetId} hasList={hasList}>
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}

/**
 * A modal bottom sheet of the host app. It is hidden while another screen covers its own. Text
 * fields in it must be `BottomSheetTextInput`. A stacked sheet is a sibling, not a child.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  return isOpen && isScreenFocused ? <PresentedSheet {...sheetProps} /> : null;
}
