/** From `android.text.InputType`. */
export const INPUT_TYPE = {
  null: 0,
  classMask: 0xf,
  classText: 0x1,
  classNumber: 0x2,
  classPhone: 0x3,
  classDateTime: 0x4,
  variationMask: 0xff0,
  numberPassword: 0x10,
  textUri: 0x10,
  textEmail: 0x20,
  textPassword: 0x80,
  textVisiblePassword: 0x90,
  textWebEmail: 0xd0,
  textWebPassword: 0xe0,
  capCharacters: 0x1000,
  capWords: 0x2000,
  capSentences: 0x4000,
  multiLine: 0x20000,
  noSuggestions: 0x80000,
} as const;

/** From `android.view.inputmethod.EditorInfo`. */
export const IME_OPTIONS = {
  actionMask: 0xff,
  actionGo: 2,
  actionSearch: 3,
  actionSend: 4,
  actionNext: 5,
  actionDone: 6,
  actionPrevious: 7,
  noEnterAction: 0x40000000,
} as const;

/** From `android.view.KeyEvent`. */
export const KEY_CODE = { left: 21, right: 22, enter: 66, backspace: 67 } as const;
