import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectActivePair } from '@/contexts/runtimeSelectors';
import { moveRow } from '@test/support/moveRow';
import { pressControl, waitForSheet } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';
import { PRO_WITH_THREE_PAIRS } from '@test/support/threePairsScenario';

import type { FakeRuntime } from '../../../dev/scenario';

function getPairCodes({ stores }: FakeRuntime) {
  return stores.pairs.getState().map((pair) => `${pair.sourceLang}-${pair.targetLang}`);
}

async function chooseLanguage(field: 'from' | 'to', name: string) {
  await pressControl(new RegExp(`^Translate ${field}:`));
  fireEvent.changeText(screen.getByLabelText('Search 59 languages'), name);
  await pressControl(new RegExp(`^${name},`), 'radio');
}

async function addPair(target: string) {
  await pressControl('Add pair');
  await chooseLanguage('to', target);
  await pressControl('Save');
}

test('an empty list asks for a pair', async () => {
  await renderHostApp('/pairs', { pairs: [] });

  expect(screen.getByText('No saved pairs; add one')).toBeOnTheScreen();
});

test('the first pair is proposed from the downloaded model', async () => {
  const runtime = await renderHostApp('/pairs', { pairs: [] });

  await pressControl('Choose languages');
  await pressControl('Save');

  expect(getPairCodes(runtime)).toEqual(['en-es']);
});

test.each([
  ['active', 'New pair'],
  ['none', 'More pairs with Pro'],
] as const)('with purchase state %s, ?add=1 opens "%s"', async (purchaseState, title) => {
  await renderHostApp('/pairs?add=1', { purchaseState });

  await waitForSheet();
  await waitForSheet();

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('the source can be edited to Auto-detect', async () => {
  const runtime = await renderHostApp('/pairs');

  await pressControl('Edit English to Spanish');
  await pressControl(/^Translate from:/);
  await pressControl(/^Auto-detect/, 'radio');
  await pressControl('Save');

  expect(getPairCodes(runtime)).toEqual(['auto-es']);
});

test('Swap reverses the pair', async () => {
  const runtime = await renderHostApp('/pairs');

  await pressControl('Edit English to Spanish');
  await pressControl('Swap languages');
  await pressControl('Save');

  expect(getPairCodes(runtime)).toEqual(['es-en']);
});

test.each([
  ['English', 'Choose two different languages.'],
  ['French', 'You already have this pair.'],
])('the target %s is refused and kept in the form', async (target, message) => {
  const runtime = await renderHostApp('/pairs', PRO_WITH_THREE_PAIRS);

  await addPair(target);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Translate to: ${target}`)).toBeOnTheScreen();
  expect(getPairCodes(runtime)).toHaveLength(3);
});

test('a failed write shows a message and keeps the input', async () => {
  const { services } = await renderHostApp('/pairs', PRO_WITH_THREE_PAIRS);
  services.storage.isFailing = true;

  await addPair('Polish');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Translate to: Polish')).toBeOnTheScreen();
});

test('saving a pair offers its missing model', async () => {
  const { services } = await renderHostApp('/pairs', PRO_WITH_THREE_PAIRS);

  await addPair('Polish');
  await pressControl('Download');

  expect(services.translator.downloadedLanguages).toContain('pl');
});

test('offline, the offer of a missing model is disabled', async () => {
  await renderHostApp('/pairs', { downloadedLanguages: [], networkState: 'offline' });

  await pressControl(/^English to Spanish/, 'radio');

  expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
});

test('a form that was open when Pro expired saves no extra pair', async () => {
  const runtime = await renderHostApp('/pairs', PRO_WITH_THREE_PAIRS);
  await pressControl('Add pair');
  await chooseLanguage('to', 'Polish');

  await act(async () => runtime.services.billing.setState('expired'));
  await pressControl('Save');

  expect(getPairCodes(runtime)).toHaveLength(3);
});

test('a tap activates a pair', async () => {
  const runtime = await renderHostApp('/pairs', PRO_WITH_THREE_PAIRS);

  await pressControl(/^English to German/, 'radio');

  expect(selectActivePair(runtime)?.targetLang).toBe('de');
});

test('deleting the active pair activates the first one', async () => {
  const runtime = await renderHostApp('/pairs', {
    ...PRO_WITH_THREE_PAIRS,
    settings: { activePairId: 'pair-2' },
  });

  await pressControl('Edit English to German');
  await pressControl('Delete pair');
  await pressControl('Delete');

  expect(selectActivePair(runtime)?.targetLang).toBe('es');
});

test('an accessibility action reorders the pairs and keeps the active one', async () => {
  const runtime = await renderHostApp('/pairs', PRO_WITH_THREE_PAIRS);

  await moveRow('Reorder English to Spanish', 'moveDown');

  expect(getPairCodes(runtime)).toEqual(['en-fr', 'en-es', 'en-de']);
  expect(selectActivePair(runtime)?.targetLang).toBe('es');
});

test('an extra pair can be deleted while Pro has lapsed', async () => {
  const runtime = await renderHostApp('/pairs', {
    ...PRO_WITH_THREE_PAIRS,
    purchaseState: 'expired',
  });

  await pressControl('Delete English to French');
  await pressControl('Delete');

  expect(getPairCodes(runtime)).toEqual(['en-es', 'en-de']);
});
