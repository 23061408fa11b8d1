import { advanceTime } from '@test/support/advanceTime';

import { createFakeRuntime } from '../../dev/scenario';
import { selectProLimits } from './runtimeSelectors';

beforeEach(() => jest.useFakeTimers());

describe('buyPro', () => {
  test('unlocks Pro and stores the purchase token', async () => {
    const { entitlementManager, stores } = createFakeRuntime();

    await entitlementManager.buyPro();

    expect(stores.entitlement.getState()).toMatchObject({
      isPro: true,
      purchaseToken: 'fake-purchase-token',
    });
  });

  test('keeps Pro locked while the purchase is pending', async () => {
    const runtime = createFakeRuntime();
    runtime.services.billing.purchaseOutcome = 'pending';

    expect(await runtime.entitlementManager.buyPro()).toBe('pending');
    expect(selectProLimits(runtime).isPro).toBe(false);
  });

  test('rejects offline without starting a purchase', async () => {
    const { entitlementManager, services } = createFakeRuntime({ networkState: 'offline' });

    await expect(entitlementManager.buyPro()).rejects.toMatchObject({ code: 'offline' });
    expect(services.billing.state).toBe('none');
  });

  test('unlocks Pro even if the write fails', async () => {
    const runtime = createFakeRuntime();
    runtime.services.storage.isFailing = true;

    await runtime.entitlementManager.buyPro();

    expect(selectProLimits(runtime).isPro).toBe(true);
  });
});

describe('store updates', () => {
  test('unlock Pro when a pending purchase completes', async () => {
    const runtime = createFakeRuntime({ purchaseState: 'pending' });

    runtime.services.billing.setState('active');
    await advanceTime();

    expect(selectProLimits(runtime).isPro).toBe(true);
  });

  test('do not revoke Pro offline', async () => {
    const runtime = createFakeRuntime({ purchaseState: 'active', networkState: 'offline' });

    runtime.services.billing.setState('none');
    await advanceTime();

    expect(selectProLimits(runtime).isPro).toBe(true);
  });
});

describe('verifyEntitlement', () => {
  test('advances verifiedAt online', async () => {
    const runtime = createFakeRuntime({ purchaseState: 'active' });
    runtime.services.clock.advanceDays(8);

    await runtime.entitlementManager.verifyEntitlement();

    expect(selectProLimits(runtime).isPro).toBe(true);
  });

  test('does not advance verifiedAt offline', async () => {
    const runtime = createFakeRuntime({ purchaseState: 'active', networkState: 'offline' });
    runtime.services.clock.advanceDays(8);

    await runtime.entitlementManager.verifyEntitlement();

    expect(selectProLimits(runtime).needsVerification).toBe(true);
  });

  test('keeps the last entitlement while the store is unavailable', async () => {
    const runtime = createFakeRuntime({ purchaseState: 'active' });
    runtime.services.billing.isAvailable = false;
    runtime.services.clock.advanceDays(7);

    await runtime.entitlementManager.verifyEntitlement();

    expect(selectProLimits(runtime).isPro).toBe(true);
  });

  test('expires a subscription that the store no longer lists', async () => {
    const { entitlementManager, services, stores } = createFakeRuntime({ purchaseState: 'active' });
    services.billing.state = 'none';

    await entitlementManager.verifyEntitlement();

    expect(stores.entitlement.getState().state).toBe('expired');
  });
});

describe('verifyStaleEntitlement', () => {
  test.each([
    { purchaseState: 'active', dayCount: 0, expectedQueryCount: 0 },
    { purchaseState: 'active', dayCount: 1, expectedQueryCount: 1 },
    { purchaseState: 'active', dayCount: -1, expectedQueryCount: 1 },
    { purchaseState: 'none', dayCount: 1, expectedQueryCount: 0 },
  ] as const)(
    'makes $expectedQueryCount queries for state $purchaseState after $dayCount days',
    async ({ purchaseState, dayCount, expectedQueryCount }) => {
      const { entitlementManager, services } = createFakeRuntime({ purchaseState });
      const restoreSpy = jest.spyOn(services.billing, 'restore');
      services.clock.advanceDays(dayCount);

      await entitlementManager.verifyStaleEntitlement();

      expect(restoreSpy).toHaveBeenCalledTimes(expectedQueryCount);
    },
  );
});
