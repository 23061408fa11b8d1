import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { onHostAppFocus } from '../onHostAppFocus';
import type { Device } from './device';
import { getEmojiVersionForApiLevel } from './emojiVersion';

export const androidDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getEmojiVersion: () => getEmojiVersionForApiLevel(Number(Platform.Version)),
  async openUrl(url) {
    await openURL(url);
  },
  onHostAppFocus,
};
