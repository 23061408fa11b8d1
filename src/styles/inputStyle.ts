import type { TextStyle } from 'react-native';

import type { Palette } from './colors';

/** A style object, because `BottomSheetTextInput` ignores `className`. */
export function createInputStyle(colors: Palette): TextStyle {
  return {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 0,
    fontSize: 15,
    color: colors.foreground,
    outlineWidth: 0,
    outlineStyle: 'solid',
  };
}
