import type { LanguageCode, SourceLanguage } from '@/constants/languages';
import type { PairLanguages } from '@/domain/pairs/languagePair';
import type { DetectionFailureReason } from '@/domain/translation/translationError';
import type { InputSession } from '@/services/inputMethod/inputMethod';
import type { MicrophonePermission } from '@/services/recognizer/recognizer';

/** In `direct`, no tab is selected and keys type into the host field. */
export type KeyboardMode = 'direct' | 'compose' | 'receive' | 'live';

export type LanguagePanel =
  | { type: 'sourceLanguage' }
  | { type: 'targetLanguage'; sourceLang: SourceLanguage }
  /** Asks for the language of the current message only, because identification failed. */
  | { type: 'messageLanguage'; reason: DetectionFailureReason; targetLang: LanguageCode };

/** A panel covers the mode that it opened from, at the same height. */
export type KeyboardPanel =
  | { type: 'emoji' }
  | { type: 'phrases' }
  | { type: 'pairs' }
  | { type: 'candidates' }
  | LanguagePanel;

/** The problems that are not a translation's own failure. */
export type BannerType =
  | 'clipboardEmpty'
  | 'clipboardFailed'
  | 'pasteTooLong'
  | 'noSpeech'
  | 'permissionNeeded'
  | 'permissionDenied'
  | 'recognizerUnavailable';

/** It holds no message text: that is in the boxes and the translation tasks. */
export interface KeyboardState {
  input: InputSession;
  mode: KeyboardMode;
  /** True if Live was selected with the day's quota used up. */
  isLiveBlocked: boolean;
  panel: KeyboardPanel | null;
  /** True while keys type a search query for the panel, or edit the received text. */
  isEditing: boolean;
  usesLatinLayout: boolean;
  banner: BannerType | null;
  microphonePermission: MicrophonePermission;
  /** Chosen from the pair chip. It outlasts the session, until the active pair changes. */
  chosenLanguages: PairLanguages | null;
  /** Fixes the direction of the current message, in place of identification. */
  messageLanguages: PairLanguages | null;
}

/** Stands in until Android reports the first field. Its edits are dropped. */
const NO_INPUT: InputSession = {
  sessionId: -1,
  fieldType: 'text',
  editorAction: 'done',
  allowsSuggestions: false,
  isRestart: false,
  isLandscape: false,
  selectionStart: -1,
  selectionEnd: -1,
};

/** What every change of mode or field resets. */
export const CLOSED_VIEWS = {
  isLiveBlocked: false,
  panel: null,
  isEditing: false,
  banner: null,
} satisfies Partial<KeyboardState>;

export const INITIAL_KEYBOARD_STATE: KeyboardState = {
  ...CLOSED_VIEWS,
  input: NO_INPUT,
  mode: 'direct',
  usesLatinLayout: false,
  microphonePermission: 'undetermined',
  chosenLanguages: null,
  messageLanguages: null,
};

/** The language on the other side of the pair, which `panel` must not offer. */
export function getExcludedLanguage(panel: KeyboardPanel): SourceLanguage | undefined {
  if (panel.type === 'targetLanguage') return panel.sourceLang;
  return panel.type === 'messageLanguage' ? panel.targetLang : undefined;
}
