import { countLiveActivation, getRemainingLiveCount } from './liveQuota';
import type { ProLimits } from './proLimits';

const FREE_LIMITS = { maxLiveCountPerDay: 20 } as ProLimits;
const PRO_LIMITS = { maxLiveCountPerDay: Infinity } as ProLimits;
const START_OF_DAY = new Date(2027, 2, 1, 0, 0, 0, 0);
const END_OF_DAY = new Date(2027, 2, 1, 23, 59, 59, 999);
const START_OF_NEXT_DAY = new Date(2027, 2, 2);

function createQuota(usedCount: number) {
  return { date: '2027-03-01', usedCount };
}

test.each([START_OF_DAY, END_OF_DAY])('subtracts usedCount during the local date (%#)', (now) => {
  expect(getRemainingLiveCount(createQuota(3), FREE_LIMITS, now)).toBe(17);
});

test('resets the remaining count at local midnight', () => {
  expect(getRemainingLiveCount(createQuota(20), FREE_LIMITS, START_OF_NEXT_DAY)).toBe(20);
});

test('never returns a negative count', () => {
  expect(getRemainingLiveCount(createQuota(25), FREE_LIMITS, END_OF_DAY)).toBe(0);
});

test('is unlimited for Pro', () => {
  expect(getRemainingLiveCount(createQuota(20), PRO_LIMITS, END_OF_DAY)).toBe(Infinity);
});

test('an activation increments usedCount', () => {
  expect(countLiveActivation(createQuota(3), END_OF_DAY)).toEqual(createQuota(4));
});

test('the first activation of a local date starts a new count', () => {
  expect(countLiveActivation(createQuota(20), START_OF_NEXT_DAY)).toEqual({
    date: '2027-03-02',
    usedCount: 1,
  });
});
