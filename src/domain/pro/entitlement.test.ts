import { createEntitlement, type Entitlement, type PurchaseState } from './entitlement';

const NOW = new Date('2027-03-01T12:00:00Z');

function applyStoreAnswer(previousState: PurchaseState, state: PurchaseState) {
  const status = { state, productId: null, purchaseToken: null };
  const previous: Entitlement = { ...status, state: previousState, isPro: false, verifiedAt: null };
  return createEntitlement(status, previous, NOW);
}

test('an active purchase is Pro, verified at the time of the answer', () => {
  expect(applyStoreAnswer('none', 'active')).toMatchObject({
    isPro: true,
    verifiedAt: '2027-03-01T12:00:00.000Z',
  });
});

test('a pending purchase is not Pro', () => {
  expect(applyStoreAnswer('none', 'pending')).toMatchObject({ state: 'pending', isPro: false });
});

test.each([
  ['active', 'expired'],
  ['expired', 'expired'],
  ['pending', 'none'],
  ['none', 'none'],
] as const)('an absent purchase changes state %s to %s', (previousState, expectedState) => {
  expect(applyStoreAnswer(previousState, 'none').state).toBe(expectedState);
});
