import type { LanguageCode } from '@/constants/languages';

export type DetectionFailureReason =
  'undetermined' | 'lowConfidence' | 'unsupported' | 'romanized' | 'sameAsTarget';

export type TranslationFailure =
  | { code: 'modelMissing'; languages: LanguageCode[] }
  | { code: 'detectUndetermined'; reason: DetectionFailureReason }
  | { code: 'downloadFailed'; language: LanguageCode }
  | { code: 'textTooLong' }
  | { code: 'engineFailed' };

/** Has no `cause`, because an engine's own error can quote the message text. */
export class TranslationError extends Error {
  readonly code: TranslationFailure['code'];

  constructor(readonly failure: TranslationFailure) {
    super(`Translation failed with ${JSON.stringify(failure)}`);
    this.name = 'TranslationError';
    this.code = failure.code;
  }
}

export function getTranslationFailure(error: unknown): TranslationFailure {
  return error instanceof TranslationError ? error.failure : { code: 'engineFailed' };
}
