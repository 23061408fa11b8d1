import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './advanceTime';

/** A sheet mounts in the animation frame after the press. */
const SHEET_MOUNT_DELAY_MS = 50;

export async function waitForSheet() {
  await advanceTime(SHEET_MOUNT_DELAY_MS);
}

/** Presses a control, and runs the promises and the sheet that follow from it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await waitForSheet();
}

export async function moveRow(handleLabel: string, actionName: 'moveUp' | 'moveDown') {
  fireEvent(screen.getByLabelText(handleLabel), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}
