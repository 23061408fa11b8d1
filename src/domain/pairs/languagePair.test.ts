import type { ProLimits } from '../pro/proLimits';
import { getActivePair, getFallbackLanguages, swapLanguages } from './languagePair';

const PAIRS = (['es', 'fr'] as const).map((targetLang, position) => {
  return { id: targetLang, sourceLang: 'en' as const, targetLang, position, createdAt: '' };
});

test.each([
  ['the selected pair', 'fr', Infinity, 'fr'],
  ['the first pair if the selected one is gone', 'de', Infinity, 'es'],
  ['the first pair if the selected one is past the limit', 'fr', 1, 'es'],
])('getActivePair returns %s', (_, activePairId, maxPairCount, expectedId) => {
  expect(getActivePair(PAIRS, activePairId, { maxPairCount } as ProLimits)?.id).toBe(expectedId);
});

test('the fallback target is the first downloaded language other than the phone’s', () => {
  expect(getFallbackLanguages('de', ['de', 'en'])).toEqual({ sourceLang: 'de', targetLang: 'en' });
});

test('there is no fallback with only the phone’s language', () => {
  expect(getFallbackLanguages('en', ['en'])).toBeNull();
});

test.each([
  ['en', undefined, { sourceLang: 'es', targetLang: 'en' }],
  ['auto', 'fr', { sourceLang: 'es', targetLang: 'fr' }],
  ['auto', undefined, null],
  ['auto', 'es', null],
] as const)('swaps the source %s identified as %s', (sourceLang, identified, expected) => {
  expect(swapLanguages({ sourceLang, targetLang: 'es' }, identified)).toEqual(expected);
});
