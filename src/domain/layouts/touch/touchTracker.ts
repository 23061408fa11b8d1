import { createStore, type StoreApi } from 'zustand/vanilla';

import { getKeyAction, getKeyId, getTextAction, type Key, type KeyRows } from '../key';
import { getNextPage, type KeyAction, type KeyPage } from '../keyAction';
import { createPopup, findCellIndex, type AlternatesPopup } from './alternatesPopup';
import { findKey, getKeyBounds, type GridSize, type Point } from './gridGeometry';

export const LONG_PRESS_MS = 350;
export const DOUBLE_TAP_MS = 300;
export const REPEAT_DELAY_MS = 400;
export const REPEAT_INTERVAL_MS = 50;

// Distances are in dp.
/** A fast typist's finger drifts, so a shorter movement neither changes the key nor drags. */
export const SLIDE_THRESHOLD = 24;
export const CURSOR_STEP_DISTANCE = 10;
const POPUP_SLIDE_THRESHOLD = 8;

export interface Pointer extends Point {
  id: number;
  timestampMs: number;
}

export interface TrackerOptions {
  getKeyRows(page: KeyPage): KeyRows;
  page: KeyPage;
  size: GridSize;
  onKeyDown(): void;
  onKeyAction(action: KeyAction): void;
}

/** What the grid displays for the current press. */
export interface PressFeedback {
  pressedKey: Key | null;
  popup: AlternatesPopup | null;
}

interface Press {
  pointerId: number;
  key: Key;
  /** `emitted` is a key that acts on pointer-down. `slide` follows a drag or a popup's selection. */
  phase: 'tap' | 'slide' | 'emitted';
  /** The point from which the next slide or cursor step is measured. */
  anchor: Point;
  popup: AlternatesPopup | null;
}

/**
 * Turns pointer events into key actions. A new pointer commits the previous press (rollover), so
 * at most one press is active and actions keep the order of the pointer-down events. An action is
 * always emitted before `feedback` changes.
 */
export class TouchTracker {
  readonly feedback: StoreApi<PressFeedback> = createStore<PressFeedback>(() => ({
    pressedKey: null,
    popup: null,
  }));

  private press: Press | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastShiftTapMs = -Infinity;

  constructor(private options: TrackerOptions) {}

  setOptions(options: TrackerOptions): void {
    this.options = options;
  }

  startPointer(pointer: Pointer): void {
    this.commitPress();
    const key = this.findKeyAt(pointer);
    if (key) {
      this.options.onKeyDown();
      this.startPress(key, pointer);
    }
    this.publishFeedback();
  }

  movePointer(pointer: Pointer): void {
    const { press } = this;
    if (press?.pointerId !== pointer.id || press.phase === 'emitted') return;

    if (press.popup) this.slideInPopup(press, press.popup, pointer);
    else if (getKeyId(press.key) === 'space') this.dragCursor(press, pointer);
    else this.slideToKey(press, pointer);
  }

  endPointer(pointerId: number): void {
    if (this.press?.pointerId !== pointerId) return;
    this.commitPress();
    this.publishFeedback();
  }

  /** Ends the press without an action, and clears its timer. */
  cancelPress(): void {
    clearTimeout(this.timer);
    this.press = null;
    this.lastShiftTapMs = -Infinity;
    this.publishFeedback();
  }

  /** Emits the action of a key that a screen reader activated. */
  activateKey(action: KeyAction): void {
    this.options.onKeyDown();
    this.emitAction(action);
  }

  private findKeyAt(point: Point): Key | undefined {
    const { getKeyRows, page, size } = this.options;
    return findKey(getKeyRows(page), size, point);
  }

  private emitAction(action: KeyAction): void {
    // The next pointer can land before the new page has rendered.
    this.options = { ...this.options, page: getNextPage(this.options.page, action) };
    this.options.onKeyAction(action);
  }

  private publishFeedback(): void {
    const { press } = this;
    this.feedback.setState({ pressedKey: press?.key ?? null, popup: press?.popup ?? null });
  }

  private startTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private startPress(key: Key, pointer: Pointer): void {
    const press: Press = { pointerId: pointer.id, key, phase: 'tap', anchor: pointer, popup: null };
    const isDoubleTap = pointer.timestampMs - this.lastShiftTapMs <= DOUBLE_TAP_MS;
    this.press = press;
    this.lastShiftTapMs = -Infinity;

    switch (getKeyId(key)) {
      case 'backspace':
        press.phase = 'emitted';
        this.repeatBackspace(REPEAT_DELAY_MS);
        break;
      case 'shift':
        press.phase = 'emitted';
        if (!isDoubleTap) {
          this.lastShiftTapMs = pointer.timestampMs;
          this.startTimer(() => this.activateKey({ type: 'capsLock' }), LONG_PRESS_MS);
        }
        this.emitAction({ type: isDoubleTap ? 'capsLock' : 'shift' });
        break;
      default:
        this.startTimer(() => this.openPopup(press), LONG_PRESS_MS);
    }
  }

  private commitPress(): void {
    const { press } = this;
    clearTimeout(this.timer);
    this.press = null;

    const alternate = press?.popup?.cells[press.popup.selectedIndex];
    if (alternate) this.emitAction(getTextAction(alternate));
    else if (press?.phase === 'tap') this.emitAction(getKeyAction(press.key));
  }

  private repeatBackspace(nextDelayMs: number): void {
    // The timer starts first, so that a listener that cancels the press also stops the repeat.
    this.startTimer(() => this.repeatBackspace(REPEAT_INTERVAL_MS), nextDelayMs);
    this.emitAction({ type: 'backspace' });
  }

  private openPopup(press: Press): void {
    const { key } = press;
    if (key.type !== 'text' || key.alternates.length === 0) return;

    const { getKeyRows, page, size, onKeyDown } = this.options;
    press.popup = createPopup(key, getKeyBounds(key, getKeyRows(page).length, size), size.width);
    onKeyDown();
    this.publishFeedback();
  }

  private slideInPopup(press: Press, popup: AlternatesPopup, point: Point): void {
    if (Math.abs(point.x - press.anchor.x) >= POPUP_SLIDE_THRESHOLD) press.phase = 'slide';
    if (press.phase === 'tap') return;

    const selectedIndex = findCellIndex(popup, point.x);
    if (selectedIndex === popup.selectedIndex) return;
    press.popup = { ...popup, selectedIndex };
    this.publishFeedback();
  }

  private dragCursor(press: Press, point: Point): void {
    const distance = point.x - press.anchor.x;
    if (press.phase === 'tap') {
      if (Math.abs(distance) < SLIDE_THRESHOLD) return;
      // The threshold counts as the first step.
      const offset = Math.sign(distance) * (SLIDE_THRESHOLD - CURSOR_STEP_DISTANCE);
      press.phase = 'slide';
      press.anchor = { x: press.anchor.x + offset, y: point.y };
    }

    const stepCount = Math.trunc((point.x - press.anchor.x) / CURSOR_STEP_DISTANCE);
    if (stepCount === 0) return;
    press.anchor = { x: press.anchor.x + stepCount * CURSOR_STEP_DISTANCE, y: point.y };
    this.emitAction({ type: 'moveCursor', stepCount });
  }

  /** Lets the user correct a press. A slide never reaches a function key, such as Send. */
  private slideToKey(press: Press, point: Point): void {
    if (Math.hypot(point.x - press.anchor.x, point.y - press.anchor.y) < SLIDE_THRESHOLD) return;
    const key = this.findKeyAt(point);
    if (key?.type !== 'text' || key === press.key) return;

    press.key = key;
    press.anchor = point;
    this.startTimer(() => this.openPopup(press), LONG_PRESS_MS);
    this.publishFeedback();
  }
}
