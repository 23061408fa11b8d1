export interface Clipboard {
  /** Resolves to `''` if the clipboard holds no text. Call it only for a tap on Paste. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}
