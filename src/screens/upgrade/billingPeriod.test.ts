import { parseBillingPeriod } from './billingPeriod';

test.each([
  ['P3D', 'day', 3],
  ['P1W', 'week', 1],
  ['P12M', 'month', 12],
  ['P1Y', 'year', 1],
])('parses %s', (duration, unit, count) => {
  expect(parseBillingPeriod(duration)).toEqual({ unit, count });
});

test.each(['', 'P0M', 'PT5M', 'P1Y6M'])('returns null for "%s"', (duration) => {
  expect(parseBillingPeriod(duration)).toBeNull();
});
