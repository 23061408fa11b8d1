import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Runtime } from '@/contexts/createRuntime';
import type { TranslationTask } from '@/domain/translation/translationTask';
import { createTextBox, type TextBox } from '@/domain/typing/textBox';
import type { TextTarget } from '@/domain/typing/textTarget';
import { createTypingController, type TypingController } from '@/domain/typing/typingController';

import { createHostField, type HostField } from './hostField';
import { INITIAL_KEYBOARD_STATE, type KeyboardState } from './keyboardState';
import { getTypingOptions } from './typingOptions';

export interface TranslationTasks {
  /** Translates the box of the current mode. */
  translationTask: TranslationTask;
  backTranslationTask: TranslationTask;
}

/** Everything that keys can type into. */
export interface TextTargets {
  /** Replaced at each new field. */
  hostField: HostField;
  /** Compose and Live share it. */
  draftBox: TextBox;
  receiveBox: TextBox;
  queryBox: TextBox;
}

/** The state that the parts of a keyboard session share. */
export interface SessionCore extends TranslationTasks {
  runtime: Runtime;
  store: StoreApi<KeyboardState>;
  targets: TextTargets;
  typing: TypingController;
}

export function createSessionCore(runtime: Runtime, tasks: TranslationTasks): SessionCore {
  const { inputMethod, crashReporter } = runtime.services;
  const store = createStore<KeyboardState>(() => INITIAL_KEYBOARD_STATE);
  const targets: TextTargets = {
    hostField: createHostField(inputMethod, store.getState().input),
    draftBox: createTextBox(),
    receiveBox: createTextBox(),
    queryBox: createTextBox(),
  };
  const typing = createTypingController(
    getTypingOptions(runtime, store.getState(), targets),
    (error) => crashReporter.notify(error),
  );
  return { ...tasks, runtime, store, targets, typing };
}

/** The box whose text the current mode translates. */
export function getMessageBox({ store, targets }: SessionCore): TextBox {
  return store.getState().mode === 'receive' ? targets.receiveBox : targets.draftBox;
}

/** Where an emoji goes, even while keys type a search query. */
export function getContentTarget(core: SessionCore): TextTarget {
  return core.store.getState().mode === 'direct' ? core.targets.hostField : getMessageBox(core);
}
