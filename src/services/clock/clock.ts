import type { Subscribe } from '../subscription';

export interface Clock {
  getNow(): Date;
  /** Fires when the time may have jumped, such as when the app returns to the foreground. */
  onTimeChange: Subscribe;
}
