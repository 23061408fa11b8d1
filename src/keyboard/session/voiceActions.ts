import { selectProLimits } from '@/contexts/runtimeSelectors';
import { getVoiceTiming } from '@/domain/pro/proLimits';

import { createDictation, type Dictation } from '../voice/dictation';
import { CLOSED_VIEWS } from './keyboardState';
import type { MessageActions } from './messageActions';
import { getMessageBox, type SessionCore } from './sessionCore';
import { getInputLanguage } from './sessionLanguages';
import type { TranslationActions } from './translationActions';

export interface VoiceActions {
  dictation: Dictation;
  /** Starts or stops listening, or leads the user to the microphone permission. */
  toggleDictation(): void;
}

export function createVoiceActions(
  core: SessionCore,
  translation: TranslationActions,
  message: MessageActions,
): VoiceActions {
  const { runtime, store } = core;
  const { recognizer } = runtime.services;

  const dictation = createDictation(recognizer, {
    onFinish(text) {
      if (text === '') return store.setState({ banner: 'noSpeech' });
      message.appendDictation(text);
      translation.translateBox();
    },
    onError(code) {
      store.setState({
        banner: code === 'unavailable' ? 'recognizerUnavailable' : 'permissionDenied',
        microphonePermission: recognizer.getPermissionStatus(),
      });
    },
  });

  function startDictation(): void {
    const settings = runtime.stores.settings.getState();
    const { voiceMaxSeconds, voiceSilenceMs } = getVoiceTiming(settings, selectProLimits(runtime));
    dictation.startDictation({
      maxSeconds: voiceMaxSeconds,
      silenceMs: voiceSilenceMs,
      languageCode: getInputLanguage(runtime, store.getState()),
      allowsOnlineRecognizer: settings.allowsOnlineRecognizer,
    });
  }

  function toggleDictation(): void {
    if (dictation.store.getState().isListening) return dictation.stopDictation();

    const microphonePermission = recognizer.getPermissionStatus();
    const { mode, isLiveBlocked } = store.getState();
    core.typing.finishWord();
    store.setState({
      ...CLOSED_VIEWS,
      microphonePermission,
      mode: mode === 'direct' || isLiveBlocked ? 'compose' : mode,
    });

    if (microphonePermission === 'granted') return startDictation();
    if (microphonePermission === 'denied') return store.setState({ banner: 'permissionDenied' });
    // The system's prompt hides the keyboard, which would clear the text.
    if (getMessageBox(core).getText() !== '') return store.setState({ banner: 'permissionNeeded' });
    recognizer.requestPermission();
  }

  return { dictation, toggleDictation };
}
