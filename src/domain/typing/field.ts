/**
 * `message` is a multi-line field or one with a send action. `raw` takes key events only, as a
 * terminal does, so it cannot hold composing text.
 */
export type FieldType =
  | 'message'
  | 'text'
  | 'email'
  | 'url'
  | 'raw'
  | 'password'
  | 'numberPassword'
  | 'number'
  | 'phone'
  | 'date';

export type EditorAction = 'newline' | 'send' | 'search' | 'go' | 'next' | 'previous' | 'done';

/** Why the field expects a capital at the cursor, if it does. */
export type CapsMode = 'none' | 'sentence' | 'word' | 'characters';

const PASSWORD_FIELD_TYPES: readonly FieldType[] = ['password', 'numberPassword'];
const NUMERIC_FIELD_TYPES: readonly FieldType[] = ['number', 'phone', 'date'];

export function isPasswordField(fieldType: FieldType): boolean {
  return PASSWORD_FIELD_TYPES.includes(fieldType);
}

/** A sensitive field gets no translation, voice, phrases or suggestions. */
export function isSensitiveField(fieldType: FieldType): boolean {
  return isPasswordField(fieldType) || NUMERIC_FIELD_TYPES.includes(fieldType);
}

/** A field for running text, as opposed to an address, a secret or a number. */
export function isProseField(fieldType: FieldType): boolean {
  return fieldType === 'message' || fieldType === 'text';
}
