import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { advanceTime } from '@test/support/advanceTime';
import { pressControl } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

import { createFakeRuntime } from '../../../dev/scenario';

function getBuyButton() {
  return screen.getByRole('button', { name: /^Buy/ });
}

test('shows a loading state until the store answers', async () => {
  const runtime = createFakeRuntime();
  runtime.services.billing.delayMs = 1000;
  await renderHostApp('/upgrade', runtime);
  expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeDisabled();

  await advanceTime(1000);

  expect(getBuyButton()).toBeEnabled();
});

test.each([
  ['P1M', 'Buy · 3,49 € a month'],
  ['P3M', 'Buy · 3,49 € every 3 months'],
  ['P1Y', 'Buy · 3,49 € a year'],
  ['P1Y6M', 'Buy · 3,49 €'],
])('formats billingPeriod %s as "%s"', async (billingPeriod, expectedLabel) => {
  const runtime = createFakeRuntime();
  const product = {
    ...(await runtime.services.billing.getProduct()),
    formattedPrice: '3,49 €',
    billingPeriod,
  };
  runtime.services.billing.getProduct = async () => product;

  await renderHostApp('/upgrade', runtime);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['active', 'Pro is active'],
  ['pending', 'Payment pending'],
  ['cancelled', 'Purchase cancelled'],
] as const)('purchase outcome %s shows "%s"', async (outcome, expectedTitle) => {
  const { services } = await renderHostApp('/upgrade');
  services.billing.purchaseOutcome = outcome;

  await pressControl(/^Buy/);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('offers no second purchase while one is pending', async () => {
  await renderHostApp('/upgrade', { purchaseState: 'pending' });

  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('becomes active when a pending purchase completes', async () => {
  const { services } = await renderHostApp('/upgrade', { purchaseState: 'pending' });

  await act(async () => services.billing.setState('active'));

  expect(screen.getByText('Pro is active')).toBeOnTheScreen();
});

test('disables both actions during a purchase', async () => {
  const { services } = await renderHostApp('/upgrade');
  services.billing.delayMs = 1000;

  await pressControl(/^Buy/);

  expect(getBuyButton()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('offers a new purchase after expiry', async () => {
  await renderHostApp('/upgrade', { purchaseState: 'expired' });

  expect(screen.getByText('Pro has expired')).toBeOnTheScreen();
  expect(getBuyButton()).toBeEnabled();
});

test.each([
  ['active', 'Pro is active'],
  ['none', 'Nothing to restore'],
  ['expired', 'Nothing to restore'],
] as const)('Restore with store state %s shows "%s"', async (state, expectedTitle) => {
  const { services } = await renderHostApp('/upgrade');
  services.billing.state = state;

  await pressControl('Restore');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('disables Buy offline, with the reason', async () => {
  await renderHostApp('/upgrade', { networkState: 'offline' });

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(getBuyButton()).toBeDisabled();
});

test('a purchase fails with a message if the connection was lost without an event', async () => {
  const { services } = await renderHostApp('/upgrade');
  services.network.state = 'offline';

  await pressControl(/^Buy/);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('removes the offline message on reconnection', async () => {
  const { services } = await renderHostApp('/upgrade');
  services.network.state = 'offline';
  await pressControl(/^Buy/);

  await act(async () => services.network.setState('unmetered'));

  expect(screen.queryByText('No connection')).toBeNull();
});

test('Retry loads the price after the store was unavailable', async () => {
  const runtime = createFakeRuntime();
  runtime.services.billing.isAvailable = false;
  await renderHostApp('/upgrade', runtime);
  expect(screen.getByText('Store unavailable')).toBeOnTheScreen();

  runtime.services.billing.isAvailable = true;
  await pressControl('Retry');

  expect(screen.getByText('Buy · $2.99 a month')).toBeOnTheScreen();
});

test('asks to connect after 7 days offline', async () => {
  const { services } = await renderHostApp('/upgrade', {
    purchaseState: 'active',
    networkState: 'offline',
  });

  await act(async () => services.clock.advanceDays(8));

  expect(screen.getByText('Connect to verify Pro')).toBeOnTheScreen();
});

test('opens the store page of the subscription', async () => {
  const { services } = await renderHostApp('/upgrade', { purchaseState: 'active' });

  await pressControl('Manage subscription', 'link');

  expect(services.device.openedUrls).toEqual([(await services.billing.getProduct()).managementUrl]);
});

test('shows a message if the store page does not open', async () => {
  const { services } = await renderHostApp('/upgrade', { purchaseState: 'active' });
  services.device.openUrl = () => Promise.reject(new Error('No activity'));

  await pressControl('Manage subscription', 'link');

  expect(screen.getByText(/Couldn’t open Google Play/)).toBeOnTheScreen();
});
