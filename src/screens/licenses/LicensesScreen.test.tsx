import { screen } from 'expo-router/testing-library';

import { pressControl } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

import { dependencies } from '../../../package.json';

async function openCredit(name: RegExp) {
  const runtime = await renderHostApp('/licenses');
  await pressControl(name);
  return runtime;
}

test('lists every production dependency', async () => {
  await renderHostApp('/licenses');

  expect(Object.keys(dependencies).filter((name) => !screen.queryByText(name))).toEqual([]);
});

test('reproduces the notice of IPADIC', async () => {
  await openCredit(/^IPADIC/);

  expect(screen.getByText(/Nara Institute of Science and Technology/)).toBeOnTheScreen();
});

test('opens the website of a credit', async () => {
  const { services } = await openCredit(/^Unicode CLDR/);

  await pressControl('Open website', 'link');

  expect(services.device.openedUrls).toEqual(['https://cldr.unicode.org']);
});
