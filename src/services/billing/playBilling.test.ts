import { createNativeModuleStub } from '@test/support/createNativeModuleStub';

import { createPlayBilling } from './playBilling';

const PURCHASE = {
  productIds: ['sotto_pro'],
  purchaseToken: 'token',
  purchaseState: 1,
  isAcknowledged: false,
  isSuspended: false,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 2 };
const OFFERS = [
  { offerId: 'trial', offerToken: 'trial', pricingPhases: [{ formattedPrice: 'Free' }] },
  {
    offerId: null,
    offerToken: 'base',
    pricingPhases: [{ formattedPrice: '2,99 €', billingPeriod: 'P1M' }],
  },
];

const rejectWithCode = (code) => () => Promise.reject(Object.assign(new Error(), { code }));

function createBilling({ purchases = [], flowResult, ...functions } = {}) {
  const nativeModule = createNativeModuleStub({
    queryOffers: async () => OFFERS,
    queryPurchases: async () => purchases,
    acknowledgePurchase: jest.fn(async () => undefined),
    launchPurchase: jest.fn(async () => nativeModule.emit('onPurchasesUpdate', flowResult)),
    ...functions,
  });
  return { nativeModule, billing: createPlayBilling(nativeModule) };
}

describe('getProduct', () => {
  test("returns the base plan's price and period", async () => {
    expect(await createBilling().billing.getProduct()).toMatchObject({
      formattedPrice: '2,99 €',
      billingPeriod: 'P1M',
    });
  });

  test('rejects as unavailable when the store has no base plan', async () => {
    const { billing } = createBilling({ queryOffers: async () => [] });

    await expect(billing.getProduct()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('restore', () => {
  test.each([
    ['none', []],
    ['none', [{ ...PURCHASE, productIds: ['other'] }]],
    ['active', [PURCHASE]],
    ['active', [PENDING_PURCHASE, PURCHASE]],
    ['pending', [PENDING_PURCHASE]],
    ['expired', [{ ...PURCHASE, isSuspended: true }]],
  ])('reports %s for %j', async (expected, purchases) => {
    expect((await createBilling({ purchases }).billing.restore()).state).toBe(expected);
  });

  test.each([
    [1, PURCHASE],
    [0, { ...PURCHASE, isAcknowledged: true }],
    [0, PENDING_PURCHASE],
  ])('acknowledges %d times for %j', async (callCount, purchase) => {
    const { nativeModule, billing } = createBilling({ purchases: [purchase] });

    await billing.restore();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(callCount);
  });

  test('grants Pro although the acknowledgement fails', async () => {
    const { billing } = createBilling({
      purchases: [PURCHASE],
      acknowledgePurchase: rejectWithCode('12'),
    });

    expect((await billing.restore()).state).toBe('active');
  });

  test.each([
    ['12', 'offline'],
    ['3', 'unavailable'],
    ['ERR_REACT_CONTEXT_LOST', 'unavailable'],
  ])('maps the rejection code %s to %s', async (code, expected) => {
    const { billing } = createBilling({ queryPurchases: rejectWithCode(code) });

    await expect(billing.restore()).rejects.toMatchObject({ code: expected });
  });
});

describe('buy', () => {
  test('buys the base plan and acknowledges the purchase', async () => {
    const { nativeModule, billing } = createBilling({
      flowResult: { responseCode: 0, purchases: [PURCHASE] },
    });

    expect(await billing.buy()).toMatchObject({ state: 'active', purchaseToken: 'token' });
    expect(nativeModule.launchPurchase).toHaveBeenCalledWith('sotto_pro', 'base');
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test('rejects as cancelled when the user closes the dialog', async () => {
    const { billing } = createBilling({ flowResult: { responseCode: 1, purchases: [] } });

    await expect(billing.buy()).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('rejects when the dialog cannot open', async () => {
    const { billing } = createBilling({ launchPurchase: rejectWithCode('3') });

    await expect(billing.buy()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('restores a subscription that the user already owns', async () => {
    const { billing } = createBilling({
      purchases: [PURCHASE],
      flowResult: { responseCode: 7, purchases: [] },
    });

    expect((await billing.buy()).state).toBe('active');
  });
});

describe('onUpdate', () => {
  test('reports a pending payment that completes', () => {
    const { nativeModule, billing } = createBilling();
    const listener = jest.fn();
    billing.onUpdate(listener);

    nativeModule.emit('onPurchasesUpdate', { responseCode: 0, purchases: [PURCHASE] });

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ state: 'active' }));
  });

  test('does not revoke Pro for an update that lists no Pro purchase', () => {
    const { nativeModule, billing } = createBilling();
    const listener = jest.fn();
    billing.onUpdate(listener);

    nativeModule.emit('onPurchasesUpdate', { responseCode: 0, purchases: [] });

    expect(listener).not.toHaveBeenCalled();
  });
});
