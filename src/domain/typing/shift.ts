import type { ShiftState } from '../layouts/keyAction';
import type { CapsMode } from './field';

export interface Shift {
  /** What auto-capitalization asks for at the cursor. */
  capsMode: CapsMode;
  /** What the user chose with the Shift key. It outranks `capsMode`. */
  manualShift: ShiftState | null;
}

export function getShiftState({ capsMode, manualShift }: Shift): ShiftState {
  return manualShift ?? (capsMode === 'none' ? 'off' : 'on');
}

export function toggleShift(shift: Shift): Shift {
  if (getShiftState(shift) === 'off') return { ...shift, manualShift: 'on' };
  return { ...shift, manualShift: shift.capsMode === 'none' ? null : 'off' };
}

/** A typed key uses Shift up. Caps Lock and a field that takes only capitals remain. */
export function releaseShift({ capsMode, manualShift }: Shift): Shift {
  return {
    capsMode: capsMode === 'characters' ? capsMode : 'none',
    manualShift: manualShift === 'locked' ? manualShift : null,
  };
}

/** True after a tap on Shift, as opposed to auto-capitalization or Caps Lock. */
export function isShiftTapped({ manualShift }: Shift): boolean {
  return manualShift === 'on' || manualShift === 'off';
}
