import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './advanceTime';

/** Reorders as a screen reader does, because Jest lays nothing out to drag. */
export async function moveRow(handleLabel: string, actionName: 'moveUp' | 'moveDown') {
  fireEvent(screen.getByLabelText(handleLabel), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}
