import type { LanguageCode } from '@/constants/languages';
import type { Runtime } from '@/contexts/createRuntime';
import { selectDefaultLanguages, selectPhoneLanguage } from '@/contexts/runtimeSelectors';
import type { KeyboardLayout } from '@/domain/layouts/keyboardLayout';
import { getLayout } from '@/domain/layouts/layoutRegistry';
import type { PairLanguages } from '@/domain/pairs/languagePair';
import type { TranslationRequest } from '@/domain/translation/direction';

import type { KeyboardState } from './keyboardState';

/** Null if the user must choose. */
export function getPairLanguages(runtime: Runtime, state: KeyboardState): PairLanguages | null {
  return state.chosenLanguages ?? selectDefaultLanguages(runtime);
}

/** The request that translates `text` in the current mode. Null without languages. */
export function createRequest(
  runtime: Runtime,
  state: KeyboardState,
  text: string,
): TranslationRequest | null {
  const languages = state.messageLanguages ?? getPairLanguages(runtime, state);
  if (!languages) return null;

  const { sourceLang, targetLang } = languages;
  if (state.mode !== 'receive' || state.messageLanguages) {
    return { text, sourceLang, targetLang, direction: 'fixed' };
  }
  return sourceLang === 'auto'
    ? { text, sourceLang, targetLang: selectPhoneLanguage(runtime), direction: 'fixed' }
    : { text, sourceLang, targetLang, direction: 'detectOrReverse' };
}

/** The language that the user types or dictates. */
export function getInputLanguage(runtime: Runtime, state: KeyboardState): LanguageCode {
  const languages = getPairLanguages(runtime, state);
  if (!languages || languages.sourceLang === 'auto') return selectPhoneLanguage(runtime);
  return state.mode === 'receive' ? languages.targetLang : languages.sourceLang;
}

function getPreferredLayout({ stores }: Runtime, languageCode: LanguageCode): KeyboardLayout {
  return getLayout(languageCode, stores.settings.getState().layoutByLang[languageCode]);
}

/** The layout of the input language, whether or not the Latin key has replaced it. */
export function getNativeLayout(runtime: Runtime, state: KeyboardState): KeyboardLayout {
  return getPreferredLayout(runtime, getInputLanguage(runtime, state));
}

export function getActiveLayout(runtime: Runtime, state: KeyboardState): KeyboardLayout {
  const layout = getNativeLayout(runtime, state);
  return state.usesLatinLayout && !layout.isLatin ? getPreferredLayout(runtime, 'en') : layout;
}
