import { render } from '@testing-library/react-native';

import { SelectionRoot } from '@/selection/SelectionRoot';
import type { Selection } from '@/services/selectionHost/selectionHost';

import type { FakeRuntime } from '../../dev/scenario';
import { advanceTime } from './advanceTime';

/** Opens the real Selection root over the fake notes app. Requires Jest's fake timers. */
export async function renderSelection(runtime: FakeRuntime, selection: Selection) {
  runtime.services.selectionHost.openSheet(selection);
  render(<SelectionRoot runtime={runtime} />);
  await advanceTime();
  return runtime.services;
}
