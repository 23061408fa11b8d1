import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { RuntimeProvider } from '@/contexts/runtime';
import type { PairLanguages } from '@/domain/pairs/languagePair';
import { updatePhrase } from '@/persistence/phraseWrites';
import { advanceTime } from '@test/support/advanceTime';

import { createFakeRuntime, type Scenario } from '../../../dev/scenario';
import { PhrasesPanel } from './PhrasesPanel';

const PHRASES = [
  { text: 'Good morning', category: 'Greetings' },
  { text: 'I am on my way', category: 'Travel' },
];
const PRO: Scenario = { phrases: PHRASES, purchaseState: 'active', downloadedLanguages: ['fr'] };

async function renderPanel(scenario: Scenario, isEngineFailing = false) {
  const runtime = createFakeRuntime(scenario);
  runtime.services.translator.isFailing = isEngineFailing;
  const handlers = { onInsertText: jest.fn(), onOpenRoute: jest.fn() };
  const createPanel = (languages: PairLanguages | null) => (
    <RuntimeProvider runtime={runtime}>
      <PhrasesPanel languages={languages} footer={null} {...handlers} />
    </RuntimeProvider>
  );
  render(createPanel({ sourceLang: 'en', targetLang: 'fr' }));
  await advanceTime();
  return {
    ...runtime,
    ...handlers,
    setLanguages: (languages: PairLanguages | null) => screen.rerender(createPanel(languages)),
  };
}

beforeEach(() => jest.useFakeTimers());

test('on the free plan a tap inserts the phrase untranslated', async () => {
  const { onInsertText, services } = await renderPanel({ ...PRO, purchaseState: 'none' });

  fireEvent.press(screen.getByText('Good morning'));

  expect(onInsertText).toHaveBeenCalledWith('Good morning');
  expect(services.translator.translatedTexts).toEqual([]);
});

test('with Pro a tap inserts the translation', async () => {
  const { onInsertText } = await renderPanel(PRO);

  fireEvent.press(screen.getByText('[fr] Good morning'));

  expect(onInsertText).toHaveBeenCalledWith('[fr] Good morning');
});

test('a chip shows only its category', async () => {
  await renderPanel({ phrases: PHRASES });

  fireEvent.press(screen.getByRole('radio', { name: 'Travel' }));

  expect(screen.queryByText('Good morning')).toBeNull();
  expect(screen.getByText('I am on my way')).toBeOnTheScreen();
});

test('the empty state opens the Phrases screen', async () => {
  const { onOpenRoute } = await renderPanel({});

  fireEvent.press(screen.getByRole('button', { name: 'Add phrases' }));

  expect(onOpenRoute).toHaveBeenCalledWith('/phrases');
});

test('an edited phrase inserts nothing until its new translation arrives', async () => {
  const { stores, services, onInsertText } = await renderPanel(PRO);
  services.translator.delayMs = 100;
  act(() => updatePhrase(stores, { ...stores.phrases.getState()[0], text: 'Good night' }));

  fireEvent.press(screen.getByText('Good night'));
  await advanceTime(100);
  fireEvent.press(screen.getByText('Good night'));

  expect(onInsertText.mock.calls).toEqual([['[fr] Good night']]);
});

test('another target language hides the previous translations at once', async () => {
  const { setLanguages } = await renderPanel(PRO);

  setLanguages({ sourceLang: 'en', targetLang: 'es' });

  expect(screen.queryByText('[fr] Good morning')).toBeNull();
  await advanceTime();
});

test('the translations disappear when Pro expires', async () => {
  const { services } = await renderPanel(PRO);

  await act(async () => services.billing.setState('expired'));

  expect(screen.queryByText('[fr] Good morning')).toBeNull();
});

describe('without the model', () => {
  const scenario = { ...PRO, downloadedLanguages: [] };

  test('a phrase shows the reason and inserts its own text', async () => {
    const { onInsertText } = await renderPanel(scenario);

    fireEvent.press(screen.getAllByText('Not translated: Model missing')[0]);

    expect(onInsertText).toHaveBeenCalledWith('Good morning');
  });

  test('Download opens the Models screen at that language', async () => {
    const { onOpenRoute } = await renderPanel(scenario);

    fireEvent.press(screen.getByRole('button', { name: 'Download' }));

    expect(onOpenRoute).toHaveBeenCalledWith('/models?language=fr');
  });

  test('the phrases are translated when it arrives', async () => {
    const { modelManager } = await renderPanel(scenario);

    await act(async () => modelManager.startDownload('fr'));
    await advanceTime();

    expect(screen.getByText('[fr] Good morning')).toBeOnTheScreen();
  });
});

test('Retry translates after an engine failure', async () => {
  const { services } = await renderPanel(PRO, true);
  services.translator.isFailing = false;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();

  expect(screen.getByText('[fr] Good morning')).toBeOnTheScreen();
});
