import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

async function openPairForm() {
  await renderHostApp('/pairs');
  await pressControl('Edit English to Spanish');
}

test('screen readers skip the screen under an open sheet', async () => {
  await openPairForm();

  expect(screen.queryByRole('button', { name: 'Add pair' })).toBeNull();
});

test('screen readers reach the screen again when the sheet closes', async () => {
  await openPairForm();

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Add pair' })).toBeOnTheScreen();
});

test('screen readers skip a sheet under another sheet', async () => {
  await openPairForm();

  await pressControl('Delete pair');

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
