import { createSentenceCache, MAX_CACHED_SENTENCE_COUNT } from './sentenceCache';

const createRequest = (index) => ({ text: `${index}`, sourceLang: 'en', targetLang: 'es' });

test('evicts the least recently used entry when it is full', () => {
  const cache = createSentenceCache();
  for (let index = 0; index < MAX_CACHED_SENTENCE_COUNT; index += 1) {
    cache.setTranslation(createRequest(index), 'cached');
  }

  cache.getTranslation(createRequest(0));
  cache.setTranslation(createRequest(MAX_CACHED_SENTENCE_COUNT), 'cached');

  expect(cache.getTranslation(createRequest(0))).toBe('cached');
  expect(cache.getTranslation(createRequest(1))).toBeUndefined();
});
