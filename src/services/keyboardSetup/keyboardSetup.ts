import type { Subscribe } from '../subscription';

export interface KeyboardStatus {
  isEnabled: boolean;
  isSelected: boolean;
}

export interface KeyboardSetup {
  getStatus(): KeyboardStatus;
  /** Fires when the status may have changed: on return from settings and when the picker closes. */
  onStatusChange: Subscribe;
  openKeyboardSettings(): Promise<void>;
  openKeyboardPicker(): void;
}
