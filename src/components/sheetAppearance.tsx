import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/styles/colors';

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

/** The look and behavior that every bottom sheet shares. */
export const SHEET_APPEARANCE = {
  backdropComponent: SheetBackdrop,
  backgroundStyle: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handleIndicatorStyle: { backgroundColor: colors.border, width: 36 },
  enablePanDownToClose: true,
  keyboardBehavior: 'interactive',
  keyboardBlurBehavior: 'restore',
  // An accessible container would hide the sheet's controls from screen readers.
  accessible: false,
} satisfies Partial<BottomSheetProps>;
