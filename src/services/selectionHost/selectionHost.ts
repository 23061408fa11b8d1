import type { Subscribe } from '../subscription';

export interface Selection {
  /** `''` if the share held no text. It can be of any size. */
  text: string;
  isEditable: boolean;
}

/** The system window that shows the Selection sheet over another app. */
export interface SelectionHost {
  getSelection(): Selection;
  /** Returns `text` to the field that the selection came from, and closes the sheet. */
  replaceSelection(text: string): void;
  closeSheet(): void;
  onBackPress: Subscribe;
}
