import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { advanceTime } from '@test/support/advanceTime';
import { pressControl } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeRuntime } from '../../../dev/scenario';

describe.each(['/upgrade', '/voice', '/models'])('deep link %s', (route) => {
  test('opens before setup is finished', async () => {
    await renderHostApp(route, { isFreshInstall: true });

    expect(screen).toHavePathname(route);
  });

  test.each([
    [false, '/'],
    [true, '/setup'],
  ])('with isFreshInstall %s, Back leads to %s', async (isFreshInstall, expectedPathname) => {
    await renderHostApp(route, { isFreshInstall });

    act(() => router.back());
    await advanceTime();

    expect(screen).toHavePathname(expectedPathname);
  });
});

test('an unknown route leads to Home', async () => {
  await renderHostApp('/missing');

  await pressControl('Go to Home');

  expect(screen).toHavePathname('/');
});

test('the bottom bar opens Settings', async () => {
  await renderHostApp('/');

  await pressControl('Settings', 'tab');

  expect(screen).toHavePathname('/settings');
});

test('verifies the entitlement at start', async () => {
  const runtime = createFakeRuntime();
  runtime.services.billing.state = 'active';

  await renderHostApp('/', runtime);

  expect(runtime.stores.entitlement.getState().isPro).toBe(true);
});

test('verifies the entitlement on return to the host app', async () => {
  const { services, stores } = await renderHostApp('/', { purchaseState: 'active' });
  services.billing.state = 'none';

  await act(async () => services.device.focusHostApp());

  expect(stores.entitlement.getState().state).toBe('expired');
});

test('verifies the entitlement on reconnection', async () => {
  const { services, stores } = await renderHostApp('/', { networkState: 'offline' });
  services.billing.state = 'active';

  await act(async () => services.network.setState('metered'));

  expect(stores.entitlement.getState().isPro).toBe(true);
});

test.each([
  ['the keyboard shows in another app', ({ clock }: FakeServices) => clock.advanceDays(0)],
  ['Wi-Fi changes to mobile data', ({ network }: FakeServices) => network.setState('metered')],
])('does not query the store when %s', async (_, emitEvent) => {
  const { services } = await renderHostApp('/');
  const restoreSpy = jest.spyOn(services.billing, 'restore');

  await act(async () => emitEvent(services));

  expect(restoreSpy).not.toHaveBeenCalled();
});

test('refreshes the models on return to the host app', async () => {
  const { services, modelManager } = await renderHostApp('/');
  services.translator.downloadedLanguages.add('fr');

  await act(async () => services.device.focusHostApp());

  expect(modelManager.getState().models.fr.state).toBe('downloaded');
});
