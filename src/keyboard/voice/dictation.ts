import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LanguageCode } from '@/constants/languages';
import { getWordSeparator } from '@/domain/text/wordSpacing';
import type {
  RecognitionOptions,
  Recognizer,
  RecognizerErrorCode,
  RecognizerEvent,
} from '@/services/recognizer/recognizer';
import type { Unsubscribe } from '@/services/subscription';

/** Keeps a recognizer that ends at once without a result from restarting in a busy loop. */
export const MIN_RESTART_INTERVAL_MS = 300;

export interface DictationOptions extends RecognitionOptions {
  maxSeconds: number;
  silenceMs: number;
}

export interface DictationState {
  isListening: boolean;
  /** The completed segments, joined. */
  finalText: string;
  /** The current segment, which the recognizer may still revise. */
  partialText: string;
  remainingSeconds: number;
  /** The input volume from 0 to 1. */
  level: number;
}

export interface DictationCallbacks {
  /** Called once for each recording. `text` is `''` if nothing was heard. */
  onFinish(text: string): void;
  /** Follows `onFinish` if there was text before the error, and replaces it otherwise. */
  onError(code: RecognizerErrorCode): void;
}

export interface Dictation {
  store: StoreApi<DictationState>;
  /** Has no effect while a recording is in progress. */
  startDictation(options: DictationOptions): void;
  stopDictation(): void;
  /** Releases the microphone and drops the text, without a callback. */
  cancelDictation(): void;
}

type TimerId = ReturnType<typeof setTimeout>;

interface Recording {
  options: DictationOptions;
  unsubscribe: Unsubscribe;
  segmentStartMs: number;
  countdownTimer: ReturnType<typeof setInterval>;
  limitTimer: TimerId;
  silenceTimer?: TimerId;
  restartTimer?: TimerId;
}

const IDLE_STATE: DictationState = {
  isListening: false,
  finalText: '',
  partialText: '',
  remainingSeconds: 0,
  level: 0,
};

export function joinSegments(segments: string[], languageCode: LanguageCode): string {
  return segments.filter((segment) => segment !== '').join(getWordSeparator(languageCode));
}

/** Runs the duration and silence timers itself, because recognizers ignore theirs. */
export function createDictation(recognizer: Recognizer, callbacks: DictationCallbacks): Dictation {
  const store = createStore<DictationState>(() => IDLE_STATE);
  let activeRecording: Recording | null = null;

  function getTranscript({ options }: Recording): string {
    const { finalText, partialText } = store.getState();
    return joinSegments([finalText, partialText], options.languageCode);
  }

  function startSegment(recording: Recording): void {
    const { maxSeconds, silenceMs, languageCode, allowsOnlineRecognizer } = recording.options;
    recording.segmentStartMs = Date.now();
    recognizer.start(maxSeconds, silenceMs, { languageCode, allowsOnlineRecognizer });
  }

  /** Recognizers repeat results and send empty ones during a pause; neither counts as speech. */
  function updateSegment(recording: Recording, text: string): void {
    const partialText = text.trim();
    if (partialText === '' || partialText === store.getState().partialText) return;

    clearTimeout(recording.silenceTimer);
    recording.silenceTimer = setTimeout(stopDictation, recording.options.silenceMs);
    store.setState({ partialText });
  }

  function completeSegment(recording: Recording): void {
    const hasSpeech = store.getState().partialText !== '';
    const isTooShort = Date.now() - recording.segmentStartMs < MIN_RESTART_INTERVAL_MS;
    store.setState({ finalText: getTranscript(recording), partialText: '', level: 0 });

    clearTimeout(recording.restartTimer);
    if (isTooShort && !hasSpeech) {
      recording.restartTimer = setTimeout(() => startSegment(recording), MIN_RESTART_INTERVAL_MS);
    } else {
      startSegment(recording);
    }
  }

  function failRecording(recording: Recording, code: RecognizerErrorCode): void {
    if (getTranscript(recording) === '') cancelDictation();
    else stopDictation();
    callbacks.onError(code);
  }

  function handleEvent(event: RecognizerEvent): void {
    const recording = activeRecording;
    if (!recording) return;

    switch (event.type) {
      case 'level':
        return store.setState({ level: event.level });
      case 'partial':
        return updateSegment(recording, event.text);
      case 'final':
        updateSegment(recording, event.text);
        return completeSegment(recording);
      case 'error':
        return failRecording(recording, event.code);
    }
  }

  function decrementCountdown(): void {
    store.setState(({ remainingSeconds }) => ({ remainingSeconds: remainingSeconds - 1 }));
  }

  function startDictation(options: DictationOptions): void {
    if (activeRecording) return;

    activeRecording = {
      options,
      unsubscribe: recognizer.onEvent(handleEvent),
      segmentStartMs: Date.now(),
      limitTimer: setTimeout(stopDictation, options.maxSeconds * 1000),
      countdownTimer: setInterval(decrementCountdown, 1000),
    };
    store.setState({ isListening: true, remainingSeconds: options.maxSeconds });
    startSegment(activeRecording);
  }

  function stopDictation(): void {
    if (!activeRecording) return;

    const transcript = getTranscript(activeRecording);
    cancelDictation();
    callbacks.onFinish(transcript);
  }

  function cancelDictation(): void {
    if (!activeRecording) return;

    const { unsubscribe, countdownTimer, limitTimer, silenceTimer, restartTimer } = activeRecording;
    activeRecording = null;
    unsubscribe();
    clearInterval(countdownTimer);
    for (const timer of [limitTimer, silenceTimer, restartTimer]) clearTimeout(timer);
    recognizer.stop();
    store.setState(IDLE_STATE);
  }

  return { store, startDictation, stopDictation, cancelDictation };
}
