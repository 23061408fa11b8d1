export { KeyboardSettingsScreen as default } from '@/screens/keyboardSettings/KeyboardSettingsScreen';
