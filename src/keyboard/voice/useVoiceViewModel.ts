import { useStore } from 'zustand';

import { countGraphemes } from '@/domain/text/graphemes';
import { useLanguageNames } from '@/hooks/useLanguageNames';

import { useKeyboardState, useSession } from '../session/sessionContext';
import { getMessageBox } from '../session/sessionCore';
import { getInputLanguage } from '../session/sessionLanguages';
import { joinSegments } from './dictation';

export interface VoiceViewModel {
  /** The box's text and the completed segments. */
  settledText: string;
  /** What the recognizer may still revise, with the space before it. */
  partialText: string;
  graphemeCount: number;
  level: number;
  remainingSeconds: number;
  languageName: string;
  isLandscape: boolean;
  stopDictation(): void;
}

export function useVoiceViewModel(): VoiceViewModel {
  const session = useSession();
  const state = useKeyboardState();
  const { getLanguageName } = useLanguageNames();
  const { dictation } = session.voice;
  const { finalText, partialText, level, remainingSeconds } = useStore(dictation.store);

  const languageCode = getInputLanguage(session.runtime, state);
  const settledText = joinSegments(
    [getMessageBox(session).getText().trimEnd(), finalText],
    languageCode,
  );
  const wholeText = joinSegments([settledText, partialText], languageCode);

  return {
    settledText,
    partialText: wholeText.slice(settledText.length),
    graphemeCount: countGraphemes(wholeText),
    level,
    remainingSeconds,
    languageName: getLanguageName(languageCode),
    isLandscape: state.input.isLandscape,
    stopDictation: dictation.stopDictation,
  };
}
