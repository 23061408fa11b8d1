import type { Scenario } from '../../dev/scenario';
import type { Panel, Tab } from './keyboardDriver';

const FREE_LIVE_COUNT = 20;
const FREE_VOICE_SECONDS = 15;
const PRO_VOICE_SECONDS = 40;

/** The second pair is active, so that a lapse of Pro changes the target language. */
export const MODEL_SCENARIO = {
  pairs: [
    ['en', 'es'],
    ['en', 'fr'],
  ],
  downloadedLanguages: ['es', 'fr'],
  phrases: [{ text: 'see you', category: '' }],
  usedLiveCount: 17,
  settings: {
    activePairId: 'pair-1',
    voiceMaxSeconds: PRO_VOICE_SECONDS,
    hasAutoCapitalization: false,
    hasAutocorrect: false,
  },
} satisfies Scenario;

type Box = 'draft' | 'receivedText';
type ModelFieldType = 'message' | 'text' | 'password';

/** The keyboard as the product's rules describe it. It shares no code with `src/`. */
export class KeyboardModel {
  /** Null while the keyboard is hidden. */
  fieldType: ModelFieldType | null = 'message';
  textBeforeCursor = '';
  textAfterCursor = '';

  mode: Tab | 'direct' = 'compose';
  messageFieldMode: 'compose' | 'direct' = 'compose';
  panel: Panel | null = null;
  boxes = { draft: '', receivedText: '' };
  /** The draft for which the user last pressed the action key. No other may be inserted. */
  requestedDraft: string | null = null;
  recording: { box: Box; transcript: string; deadlineMs: number } | null = null;

  isPro = false;
  isSwapped = false;
  isLiveBlocked = false;
  usedLiveCount = MODEL_SCENARIO.usedLiveCount;
  pasteCount = 0;

  get hasTopBar(): boolean {
    return this.fieldType === 'message' || this.fieldType === 'text';
  }

  get isUncovered(): boolean {
    return this.fieldType !== null && !this.panel && !this.recording && !this.isLiveBlocked;
  }

  get hasKeys(): boolean {
    return this.isUncovered && this.mode !== 'receive';
  }

  get activeBox(): Box {
    return this.mode === 'receive' ? 'receivedText' : 'draft';
  }

  get targetLang(): string {
    if (this.isSwapped) return 'en';
    return this.isPro ? 'fr' : 'es';
  }

  /** The text that keys append to. */
  get typedText(): string {
    return this.mode === 'direct' ? this.textBeforeCursor : this.boxes.draft;
  }

  set typedText(text: string) {
    if (this.mode === 'direct') this.textBeforeCursor = text;
    else this.boxes.draft = text;
  }

  setFieldText(text: string, cursor = text.length): void {
    this.textBeforeCursor = text.slice(0, cursor);
    this.textAfterCursor = text.slice(cursor);
  }

  startField(fieldType: ModelFieldType | null): void {
    this.fieldType = fieldType;
    this.mode = fieldType === 'message' ? this.messageFieldMode : 'direct';
    this.boxes = { draft: '', receivedText: '' };
    this.panel = null;
    this.requestedDraft = null;
    this.recording = null;
    this.isLiveBlocked = false;
  }

  selectMode(mode: Tab | 'direct'): void {
    this.mode = mode;
    this.panel = null;
    this.isLiveBlocked = mode === 'live';
    this.activateLive();
    if (this.fieldType === 'message' && (mode === 'compose' || mode === 'direct')) {
      this.messageFieldMode = mode;
    }
  }

  /** Lets a selected Live start if the quota allows it. */
  activateLive(): void {
    if (!this.isLiveBlocked || (!this.isPro && this.usedLiveCount === FREE_LIVE_COUNT)) return;
    this.isLiveBlocked = false;
    if (!this.isPro) this.usedLiveCount += 1;
  }

  pressTab(tab: Tab): void {
    if (tab !== this.mode) this.selectMode(tab);
    else if (this.panel) this.panel = null;
    else if (!this.recording) this.selectMode('direct');
  }

  togglePanel(panel: Panel): void {
    if (this.isLiveBlocked) this.selectMode('compose');
    this.panel = this.panel === panel ? null : panel;
  }

  pressMicrophone(isAllowed: boolean): void {
    if (this.recording) return;
    if (this.mode === 'direct' || this.isLiveBlocked) this.mode = 'compose';
    this.isLiveBlocked = false;
    this.panel = null;
    const deadlineMs = Date.now() + 1000 * (this.isPro ? PRO_VOICE_SECONDS : FREE_VOICE_SECONDS);
    if (isAllowed) this.recording = { box: this.activeBox, transcript: '', deadlineMs };
  }

  finishRecording(): void {
    const { box, transcript } = this.recording;
    const separator = transcript !== '' && /\S$/.test(this.boxes[box]) ? ' ' : '';
    this.boxes[box] += separator + transcript;
    this.recording = null;
  }
}
