import { validatePairDraft } from './pairDraft';

const SAVED_PAIR = {
  id: 'saved',
  sourceLang: 'en',
  targetLang: 'es',
  position: 0,
  createdAt: '',
} as const;

test.each([
  [null, 'targetMissing'],
  ['en', 'sameLanguage'],
  ['es', 'duplicate'],
] as const)('refuses the target %s as %s', (targetLang, error) => {
  expect(validatePairDraft({ id: null, sourceLang: 'en', targetLang }, [SAVED_PAIR])).toEqual({
    error,
  });
});

test.each([
  ['an unchanged pair', SAVED_PAIR],
  ['the reverse of a saved pair', { id: null, sourceLang: 'es', targetLang: 'en' }],
] as const)('accepts %s', (_, draft) => {
  expect(validatePairDraft(draft, [SAVED_PAIR])).toHaveProperty('languages');
});
