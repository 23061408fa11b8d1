import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './advanceTime';

/** A sheet mounts in the animation frame after the render that opens it. */
export const SHEET_MOUNT_DELAY_MS = 50;

export async function waitForSheet() {
  await advanceTime(SHEET_MOUNT_DELAY_MS);
}

/** Presses the control with the accessible `name`, and runs the promises and the sheet that follow. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await waitForSheet();
}
