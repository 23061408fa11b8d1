import type {
  MicrophonePermission,
  RecognitionOptions,
  Recognizer,
  RecognizerEvent,
} from '@/services/recognizer/recognizer';
import { createEmitter } from '@test/fakes/emitter';

const WORD_INTERVAL_MS = 400;

export class FakeRecognizer implements Recognizer {
  permission: MicrophonePermission = 'granted';
  isAvailable = true;
  /** Emitted word by word as growing partial results. */
  scriptedText = 'I will bring the tickets and meet you at the station';
  isListening = false;
  lastOptions: RecognitionOptions | null = null;

  private timers: ReturnType<typeof setTimeout>[] = [];
  private readonly events = createEmitter<RecognizerEvent>();
  readonly onEvent = this.events.subscribe;
  readonly emitEvent = this.events.emit;

  /** `onPrompt` hides the keyboard, as the system's prompt does. */
  constructor(private readonly onPrompt: () => void = () => undefined) {}

  getPermissionStatus(): MicrophonePermission {
    return this.permission;
  }

  requestPermission(): void {
    this.onPrompt();
    this.permission = 'granted';
  }

  /** Ignores both limits, as real recognizers do. */
  start(_maxSeconds: number, _silenceMs: number, options: RecognitionOptions): void {
    this.stop();
    this.lastOptions = options;
    if (this.permission !== 'granted' || !this.isAvailable) {
      this.scheduleEvent(0, {
        type: 'error',
        code: this.isAvailable ? 'permissionDenied' : 'unavailable',
      });
      return;
    }

    this.isListening = true;
    const words = this.scriptedText.split(' ').filter(Boolean);
    words.forEach((word, index) => {
      const delayMs = (index + 1) * WORD_INTERVAL_MS;
      this.scheduleEvent(delayMs, { type: 'level', level: Math.min(1, word.length / 7) });
      this.scheduleEvent(delayMs, { type: 'partial', text: words.slice(0, index + 1).join(' ') });
    });
  }

  stop(): void {
    this.isListening = false;
    this.timers.forEach(clearTimeout);
    this.timers = [];
  }

  private scheduleEvent(delayMs: number, event: RecognizerEvent): void {
    this.timers.push(setTimeout(() => this.emitEvent(event), delayMs));
  }
}
