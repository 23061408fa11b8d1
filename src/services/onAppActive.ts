import { AppState } from 'react-native';

import type { Subscribe } from './subscription';
import { toUnsubscribe } from './toUnsubscribe';

/** Fires when the host app, the keyboard or the Selection sheet comes to the foreground. */
export const onAppActive: Subscribe = (listener) =>
  toUnsubscribe(
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
  );
