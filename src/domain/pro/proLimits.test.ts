import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from './entitlement';
import { getProLimits, getVoiceTiming } from './proLimits';

const VERIFIED_AT = '2027-03-01T12:00:00.000Z';
const SEVEN_DAYS_MS = 7 * millisecondsInDay;
const FREE_LIMITS = {
  isPro: false,
  needsVerification: false,
  maxPairCount: 1,
  maxLiveCountPerDay: 20,
  hasAllThemes: false,
  canAdjustVoice: false,
  translatesPhrases: false,
};
const UNVERIFIED_LIMITS = { ...FREE_LIMITS, needsVerification: true };

function getLimitsAtAge(ageMs: number, changes: Partial<Entitlement> = {}) {
  const entitlement: Entitlement = {
    isPro: true,
    state: 'active',
    productId: 'sotto_pro',
    purchaseToken: 'token',
    verifiedAt: VERIFIED_AT,
    ...changes,
  };
  return getProLimits(entitlement, new Date(Date.parse(VERIFIED_AT) + ageMs));
}

test('an active subscription removes every limit', () => {
  expect(getLimitsAtAge(0)).toEqual({
    isPro: true,
    needsVerification: false,
    maxPairCount: Infinity,
    maxLiveCountPerDay: Infinity,
    hasAllThemes: true,
    canAdjustVoice: true,
    translatesPhrases: true,
  });
});

test.each(['none', 'pending', 'expired'] as const)('state %s has the free limits', (state) => {
  expect(getLimitsAtAge(0, { state })).toEqual(FREE_LIMITS);
});

test('keeps Pro exactly 7 days after verifiedAt', () => {
  expect(getLimitsAtAge(SEVEN_DAYS_MS).isPro).toBe(true);
});

test('needs verification 1 ms after the 7 days', () => {
  expect(getLimitsAtAge(SEVEN_DAYS_MS + 1)).toEqual(UNVERIFIED_LIMITS);
});

test('needs verification if verifiedAt is in the future', () => {
  expect(getLimitsAtAge(-millisecondsInDay)).toEqual(UNVERIFIED_LIMITS);
});

test('needs verification if verifiedAt is null', () => {
  expect(getLimitsAtAge(0, { verifiedAt: null })).toEqual(UNVERIFIED_LIMITS);
});

describe('getVoiceTiming', () => {
  const preferredTiming = { voiceMaxSeconds: 90, voiceSilenceMs: 3000 };

  test('returns the preferred timing for Pro', () => {
    expect(getVoiceTiming(preferredTiming, getLimitsAtAge(0))).toEqual(preferredTiming);
  });

  test('returns the fixed timing for a free user', () => {
    expect(getVoiceTiming(preferredTiming, FREE_LIMITS)).toEqual({
      voiceMaxSeconds: 15,
      voiceSilenceMs: 1500,
    });
  });
});
