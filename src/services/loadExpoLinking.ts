/** Loaded at first use, so that the keyboard starts without it. */
export function loadExpoLinking(): typeof import('expo-linking') {
  return require('expo-linking');
}
