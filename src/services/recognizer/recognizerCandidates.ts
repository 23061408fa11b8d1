import type { LanguageCode } from '@/constants/languages';
import { parseLanguageTag } from '@/domain/languages/languageCodes';

import type { RecognitionOptions } from './recognizer';

export interface RecognizerCandidate {
  languageTag: string;
  isOnDevice: boolean;
}

/** Languages that speech services list under another code. */
const SPEECH_LANGUAGE_TAGS: Partial<Record<LanguageCode, string>> = { no: 'nb', tl: 'fil' };

/** Returns the configurations to try in order: on-device first, and the phone's region first. */
export function getRecognizerCandidates(
  { languageCode, allowsOnlineRecognizer }: RecognitionOptions,
  phoneLanguageTags: string[],
): RecognizerCandidate[] {
  const languageTags = new Set([
    ...phoneLanguageTags.filter((languageTag) => parseLanguageTag(languageTag) === languageCode),
    SPEECH_LANGUAGE_TAGS[languageCode] ?? languageCode,
  ]);
  return (allowsOnlineRecognizer ? [true, false] : [true]).flatMap((isOnDevice) =>
    [...languageTags].map((languageTag) => ({ languageTag, isOnDevice })),
  );
}
