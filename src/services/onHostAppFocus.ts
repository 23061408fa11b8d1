import { AppState } from 'react-native';

import type { Subscribe } from './subscription';
import { toUnsubscribe } from './toUnsubscribe';

/** Only `MainActivity` reports its window focus, so the other two roots do not fire this. */
export const onHostAppFocus: Subscribe = (listener) =>
  toUnsubscribe(AppState.addEventListener('focus', () => listener()));
