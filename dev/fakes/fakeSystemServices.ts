import { millisecondsInDay } from 'date-fns/constants';
import { sha256 } from 'js-sha256';

import type { Clipboard } from '@/services/clipboard/clipboard';
import type { Clock } from '@/services/clock/clock';
import type { Crypto } from '@/services/crypto/crypto';
import type { Device } from '@/services/device/device';
import type { KeyboardSetup, KeyboardStatus } from '@/services/keyboardSetup/keyboardSetup';
import type { Network, NetworkState } from '@/services/network/network';
import { createEmitter } from '@test/fakes/emitter';

import { version } from '../../package.json';

export class FakeClipboard implements Clipboard {
  text = '';
  readCount = 0;

  async readText(): Promise<string> {
    this.readCount += 1;
    return this.text;
  }

  async writeText(text: string): Promise<void> {
    this.text = text;
  }
}

export class FakeClock implements Clock {
  private offsetMs = 0;
  private readonly changes = createEmitter();
  readonly onTimeChange = this.changes.subscribe;

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceDays(dayCount: number): void {
    this.offsetMs += dayCount * millisecondsInDay;
    this.changes.emit();
  }
}

export class FakeCrypto implements Crypto {
  private idCount = 0;

  createId(): string {
    this.idCount += 1;
    return `id-${this.idCount}`;
  }

  async computeSha256(text: string): Promise<string> {
    return sha256(text);
  }
}

export class FakeDevice implements Device {
  readonly appVersion = version;
  readonly openedUrls: string[] = [];
  languageTags = ['en-US'];
  emojiVersion = 15;

  private readonly focusEvents = createEmitter();
  readonly onHostAppFocus = this.focusEvents.subscribe;
  readonly focusHostApp = this.focusEvents.emit;

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  getEmojiVersion(): number {
    return this.emojiVersion;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}

export class FakeKeyboardSetup implements KeyboardSetup {
  /** If false, the user leaves the system's settings and picker without choosing Sotto. */
  isUserAccepting = true;

  private status: KeyboardStatus = { isEnabled: false, isSelected: false };
  private readonly changes = createEmitter();
  readonly onStatusChange = this.changes.subscribe;

  getStatus(): KeyboardStatus {
    return { ...this.status };
  }

  setStatus(status: Partial<KeyboardStatus>): void {
    this.status = { ...this.status, ...status };
    this.changes.emit();
  }

  async openKeyboardSettings(): Promise<void> {
    this.setStatus(this.isUserAccepting ? { isEnabled: true } : {});
  }

  openKeyboardPicker(): void {
    this.setStatus(this.isUserAccepting ? { isSelected: this.status.isEnabled } : {});
  }
}

export class FakeNetwork implements Network {
  state: NetworkState = 'unmetered';

  private readonly changes = createEmitter<NetworkState>();
  readonly onStateChange = this.changes.subscribe;

  async fetchState(): Promise<NetworkState> {
    return this.state;
  }

  setState(state: NetworkState): void {
    this.state = state;
    this.changes.emit(state);
  }
}
