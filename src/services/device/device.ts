import type { Subscribe } from '../subscription';

export interface Device {
  readonly appVersion: string;
  /** The phone's languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** The newest Unicode Emoji version that the system font draws, such as 15.1. */
  getEmojiVersion(): number;
  openUrl(url: string): Promise<void>;
  /** Fires when the user returns to the host app, but not for the keyboard in another app. */
  onHostAppFocus: Subscribe;
}
