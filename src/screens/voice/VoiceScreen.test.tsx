import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { pressControl } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

test('shows the fixed timing and no slider while Pro has lapsed', async () => {
  await renderHostApp('/voice', {
    purchaseState: 'expired',
    settings: { voiceMaxSeconds: 90, voiceSilenceMs: 3000 },
  });

  expect(screen.getByText('15 s')).toBeOnTheScreen();
  expect(screen.getByText('1.5 s')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Longest recording')).toBeNull();
});

test.each([
  ['Longest recording', 15, 120],
  ['Pause before stopping', 500, 5000],
])('slider "%s" ranges from %d to %d for Pro', async (label, minimumValue, maximumValue) => {
  await renderHostApp('/voice', { purchaseState: 'active' });

  expect(screen.getByLabelText(label).props).toMatchObject({ minimumValue, maximumValue });
});

test.each([
  ['Longest recording', 90, { voiceMaxSeconds: 90 }],
  ['Pause before stopping', 2999.9999, { voiceSilenceMs: 3000 }],
])('slider "%s" at %d saves %j', async (label, value, expectedSettings) => {
  const { stores } = await renderHostApp('/voice', { purchaseState: 'active' });

  fireEvent(screen.getByLabelText(label), 'valueChange', value);

  expect(stores.settings.getState()).toMatchObject(expectedSettings);
});

test('shows a message if the write fails', async () => {
  const { services } = await renderHostApp('/voice', { purchaseState: 'active' });
  services.storage.isFailing = true;

  fireEvent(screen.getByLabelText('Longest recording'), 'valueChange', 90);

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
});

test('a free user can allow the online recognizer', async () => {
  const { stores } = await renderHostApp('/voice');

  await pressControl(/^Allow online recognition/, 'switch');

  expect(stores.settings.getState().allowsOnlineRecognizer).toBe(true);
});
