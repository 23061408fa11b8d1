import type { Runtime } from '@/contexts/createRuntime';
import { isPasswordField, isProseField } from '@/domain/typing/field';
import type { TextTarget } from '@/domain/typing/textTarget';
import type { TypingOptions } from '@/domain/typing/typingController';

import type { KeyboardState } from './keyboardState';
import type { TextTargets } from './sessionCore';
import { getActiveLayout } from './sessionLanguages';

function getTypingTarget(
  { mode, panel, isEditing }: KeyboardState,
  targets: TextTargets,
): TextTarget {
  if (panel && isEditing && panel.type !== 'candidates') return targets.queryBox;
  if (mode === 'direct' || panel?.type === 'phrases') return targets.hostField;
  return mode === 'receive' ? targets.receiveBox : targets.draftBox;
}

/** Derives where keys type, and with which aids, from the state and the settings. */
export function getTypingOptions(
  runtime: Runtime,
  state: KeyboardState,
  targets: TextTargets,
): TypingOptions {
  const settings = runtime.stores.settings.getState();
  const { fieldType, allowsSuggestions } = state.input;
  const target = getTypingTarget(state, targets);
  const layout = getActiveLayout(runtime, state);
  const isHostField = target === targets.hostField;
  const isProse = isHostField ? isProseField(fieldType) : target !== targets.queryBox;
  const checksSpelling = isProse && (allowsSuggestions || !isHostField);

  return {
    target,
    layout,
    allowsComposer: !isHostField || !(isPasswordField(fieldType) || fieldType === 'raw'),
    hasSuggestions: checksSpelling && settings.hasSuggestions,
    hasAutocorrect: checksSpelling && settings.hasAutocorrect,
    hasDoubleSpacePeriod: isProse,
    hasAutoCapitalization: isProse && layout.hasLetterCase && settings.hasAutoCapitalization,
  };
}
