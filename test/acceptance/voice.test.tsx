import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/advanceTime';
import { pressControl, SHEET_MOUNT_DELAY_MS } from '../support/pressControl';
import { renderKeyboard } from '../support/renderKeyboard';

test('check 8: with the microphone denied, the mic shows the permission banner', async () => {
  const { recognizer, crashReporter } = await renderKeyboard();
  recognizer.permission = 'denied';

  await pressControl('Dictate');

  expect(screen.getByRole('button', { name: 'Grant permission' })).toBeOnTheScreen();
  expect(crashReporter.errors).toEqual([]);
});

test('check 8: the link of the permission banner opens the app settings', async () => {
  const { recognizer, inputMethod } = await renderKeyboard();
  recognizer.permission = 'denied';
  await pressControl('Dictate');

  await pressControl('Grant permission');

  expect(inputMethod.appSettingsOpenCount).toBe(1);
});

test('check 9: a free recording stops at 15 s and its text is translated', async () => {
  const { recognizer } = await renderKeyboard({ settings: { voiceMaxSeconds: 120 } });
  recognizer.scriptedText = 'one more word '.repeat(30);
  await pressControl('Dictate');

  await advanceTime(14_900 - SHEET_MOUNT_DELAY_MS);
  expect(recognizer.isListening).toBe(true);
  await advanceTime(100);

  expect(recognizer.isListening).toBe(false);
  expect(screen.getByTestId('preview-text')).toHaveTextContent(/^\[es\] one more word/);
});
