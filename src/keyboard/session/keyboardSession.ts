import { shallow } from 'zustand/vanilla/shallow';

import type { Runtime } from '@/contexts/createRuntime';
import { selectActivePair, subscribeToRuntime } from '@/contexts/runtimeSelectors';
import type { TextBoxState } from '@/domain/typing/textBox';
import type { Unsubscribe } from '@/services/subscription';

import { createKeyActions, type KeyActions } from './keyActions';
import { createLanguageActions, type LanguageActions } from './languageActions';
import { createMessageActions, type MessageActions } from './messageActions';
import { createNavigationActions, type NavigationActions } from './navigationActions';
import { createSessionCore, type SessionCore, type TranslationTasks } from './sessionCore';
import { createRequest, getInputLanguage } from './sessionLanguages';
import { followInputMethod } from './sessionLifecycle';
import { createTranslationActions, type TranslationActions } from './translationActions';
import { getTypingOptions } from './typingOptions';
import { createVoiceActions, type VoiceActions } from './voiceActions';

/**
 * The keyboard's behavior, outside React: a key takes effect before anything renders, and two keys
 * in one frame see each other's result.
 */
export interface KeyboardSession extends SessionCore {
  keys: KeyActions;
  languages: LanguageActions;
  message: MessageActions;
  navigation: NavigationActions;
  translation: TranslationActions;
  voice: VoiceActions;
  /** Starts following the focused field and the settings. */
  connectSession(): Unsubscribe;
}

/** Calls `onChange` when a field of the value that `getValue` returns has changed. */
function createChangeDetector(getValue: () => object | null, onChange: () => void): () => void {
  let previousValue = getValue();
  return () => {
    const value = getValue();
    if (shallow(value, previousValue)) return;
    previousValue = value;
    onChange();
  };
}

export function createKeyboardSession(runtime: Runtime, tasks: TranslationTasks): KeyboardSession {
  const core = createSessionCore(runtime, tasks);
  const { store, targets, typing } = core;
  const translation = createTranslationActions(core);
  const message = createMessageActions(core, translation);
  const voice = createVoiceActions(core, translation, message);
  const navigation = createNavigationActions(core, voice.dictation);
  const languages = createLanguageActions(core, translation);
  const keys = createKeyActions(core, { translation, message, navigation });

  const detectActivePairChange = createChangeDetector(
    () => {
      const { id, sourceLang, targetLang } = selectActivePair(runtime) ?? {};
      return { id, sourceLang, targetLang };
    },
    () => store.setState({ chosenLanguages: null, messageLanguages: null }),
  );
  const detectRequestChange = createChangeDetector(() => {
    const state = store.getState();
    return {
      mode: state.mode,
      isLiveBlocked: state.isLiveBlocked,
      ...createRequest(runtime, state, ''),
    };
  }, translation.restartTranslation);
  const detectInputLanguageChange = createChangeDetector(
    () => ({ languageCode: getInputLanguage(runtime, store.getState()) }),
    voice.dictation.stopDictation,
  );

  function applyState(): void {
    detectActivePairChange();
    typing.setOptions(getTypingOptions(runtime, store.getState(), targets));
    detectRequestChange();
    detectInputLanguageChange();
  }

  function handleBoxChange({ text }: TextBoxState, previous: TextBoxState): void {
    if (text === previous.text) return;
    const { banner, messageLanguages } = store.getState();
    if (banner) store.setState({ banner: null });
    if (text === '' && messageLanguages) store.setState({ messageLanguages: null });
    translation.handleTextChange();
  }

  function connectSession(): Unsubscribe {
    const subscriptions = [
      store.subscribe(applyState),
      targets.draftBox.store.subscribe(handleBoxChange),
      targets.receiveBox.store.subscribe(handleBoxChange),
    ];
    const stopFollowing = followInputMethod(core, voice.dictation);
    subscriptions.push(
      subscribeToRuntime(runtime, applyState),
      subscribeToRuntime(runtime, navigation.resumeBlockedLive),
      runtime.modelManager.subscribe(translation.retryAfterDownload),
    );
    return () => {
      stopFollowing();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { ...core, keys, languages, message, navigation, translation, voice, connectSession };
}
