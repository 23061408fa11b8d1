import type { LanguageCode } from '@/constants/languages';

import type { Subscribe } from '../subscription';

export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export type RecognizerErrorCode = 'unavailable' | 'permissionDenied';

export interface RecognitionOptions {
  languageCode: LanguageCode;
  /** If false, only an on-device recognizer is used. */
  allowsOnlineRecognizer: boolean;
}

/** One `start` recognizes one segment, which ends with one `final` or one `error` event. */
export type RecognizerEvent =
  /** `text` is the whole segment so far. */
  | { type: 'partial'; text: string }
  /** `text` is `''` if the segment ended without a result; the caller may start another. */
  | { type: 'final'; text: string }
  | { type: 'error'; code: RecognizerErrorCode }
  /** `level` is the input volume from 0 to 1. */
  | { type: 'level'; level: number };

export interface Recognizer {
  getPermissionStatus(): MicrophonePermission;
  /** Shows the system prompt, which hides the keyboard. */
  requestPermission(): void;
  /** Recognizers may ignore `maxSeconds` and `silenceMs`, so the caller runs its own timers. */
  start(maxSeconds: number, silenceMs: number, options: RecognitionOptions): void;
  /** Releases the microphone at once. No event follows. */
  stop(): void;
  onEvent: Subscribe<RecognizerEvent>;
}
