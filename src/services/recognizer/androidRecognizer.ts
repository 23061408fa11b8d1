import type { RecognizerModule } from '@modules/recognizer/recognizerModule';

import type { Device } from '../device/device';
import type { MicrophonePermission, Recognizer, RecognizerEvent } from './recognizer';
import { getRecognizerCandidates, type RecognizerCandidate } from './recognizerCandidates';

/** `SpeechRecognizer.ERROR_SPEECH_TIMEOUT` and `ERROR_NO_MATCH`. */
const NO_SPEECH_ERROR_CODES = [6, 7];
/** `ERROR_CLIENT`, `ERROR_RECOGNIZER_BUSY` and `ERROR_SERVER_DISCONNECTED`. */
const TRANSIENT_ERROR_CODES = [5, 8, 11];
const MAX_RETRY_COUNT = 2;

/** The range that recognizers report in practice; Android specifies none. */
const VOLUME_DECIBELS = { min: -2, max: 10 };

interface Segment {
  requestId: number;
  /** The first one is listening; the others are its fallbacks. */
  candidates: RecognizerCandidate[];
  silenceMs: number;
  retryCount: number;
  partialText: string;
}

function toLevel(rmsDecibels: number): number {
  const level = (rmsDecibels - VOLUME_DECIBELS.min) / (VOLUME_DECIBELS.max - VOLUME_DECIBELS.min);
  return Math.min(1, Math.max(0, level));
}

export function createAndroidRecognizer(
  nativeModule: RecognizerModule,
  device: Pick<Device, 'getLanguageTags'>,
): Recognizer {
  const listeners = new Set<(event: RecognizerEvent) => void>();
  let segment: Segment | null = null;
  let lastRequestId = 0;

  function emitEvent(event: RecognizerEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function endSegment(event: RecognizerEvent): void {
    segment = null;
    emitEvent(event);
  }

  function startCandidate(
    candidates: RecognizerCandidate[],
    silenceMs: number,
    retryCount: number,
  ): void {
    const [candidate] = candidates;
    // `ERROR_INSUFFICIENT_PERMISSIONS` can also be about the recognizer's own app, so it is ignored.
    if (!nativeModule.isPermissionGranted()) {
      endSegment({ type: 'error', code: 'permissionDenied' });
    } else if (!candidate) {
      endSegment({ type: 'error', code: 'unavailable' });
    } else {
      const { languageTag, isOnDevice } = candidate;
      lastRequestId += 1;
      segment = { requestId: lastRequestId, candidates, silenceMs, retryCount, partialText: '' };
      nativeModule.startListening(lastRequestId, languageTag, isOnDevice, silenceMs);
    }
  }

  function handleError(failedSegment: Segment, errorCode: number): void {
    const { candidates, silenceMs, retryCount, partialText } = failedSegment;
    const hasNoSpeech = NO_SPEECH_ERROR_CODES.includes(errorCode);
    if (!hasNoSpeech) nativeModule.destroyRecognizer();

    if (hasNoSpeech || partialText !== '') {
      endSegment({ type: 'final', text: partialText });
    } else if (TRANSIENT_ERROR_CODES.includes(errorCode) && retryCount < MAX_RETRY_COUNT) {
      startCandidate(candidates, silenceMs, retryCount + 1);
    } else {
      startCandidate(candidates.slice(1), silenceMs, 0);
    }
  }

  nativeModule.addListener('onPartialResult', ({ requestId, text }) => {
    if (segment?.requestId !== requestId || text === '') return;
    segment.partialText = text;
    emitEvent({ type: 'partial', text });
  });
  nativeModule.addListener('onFinalResult', ({ requestId, text }) => {
    if (segment?.requestId !== requestId) return;
    endSegment({ type: 'final', text: text || segment.partialText });
  });
  nativeModule.addListener('onVolumeChange', ({ requestId, rmsDecibels }) => {
    if (segment?.requestId === requestId) emitEvent({ type: 'level', level: toLevel(rmsDecibels) });
  });
  nativeModule.addListener('onError', ({ requestId, errorCode }) => {
    if (segment?.requestId === requestId) handleError(segment, errorCode);
  });

  return {
    getPermissionStatus(): MicrophonePermission {
      if (nativeModule.isPermissionGranted()) return 'granted';
      return nativeModule.wasPermissionDenied() ? 'denied' : 'undetermined';
    },
    requestPermission: () => nativeModule.requestPermission(),
    // Android has no setting for a maximum duration.
    start(_maxSeconds, silenceMs, options) {
      const candidates = getRecognizerCandidates(options, device.getLanguageTags()).filter(
        ({ isOnDevice }) => nativeModule.isRecognizerAvailable(isOnDevice),
      );
      startCandidate(candidates, silenceMs, 0);
    },
    stop() {
      segment = null;
      nativeModule.destroyRecognizer();
    },
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
