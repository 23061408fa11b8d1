import type { Clipboard } from './clipboard';

/** Loaded at first use, so that the keyboard starts without it. */
function loadExpoClipboard(): typeof import('expo-clipboard') {
  return require('expo-clipboard');
}

export const expoClipboard: Clipboard = {
  readText: () => loadExpoClipboard().getStringAsync(),
  async writeText(text) {
    await loadExpoClipboard().setStringAsync(text);
  },
};
