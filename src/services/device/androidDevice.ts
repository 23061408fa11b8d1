import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { onHostAppFocus } from '../onHostAppFocus';
import { loadExpoLinking } from '../loadExpoLinking';
import type { Device } from './device';
import { getEmojiVersionForApiLevel } from './emojiVersion';

export const androidDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getEmojiVersion: () => getEmojiVersionForApiLevel(Number(Platform.Version)),
  async openUrl(url) {
    await loadExpoLinking().openURL(url);
  },
  onHostAppFocus,
};
