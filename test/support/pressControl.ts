import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './advanceTime';

/** Presses the control with the accessible `name`, and runs the promises that it starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
