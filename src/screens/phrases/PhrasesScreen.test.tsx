import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';

import { advanceTime } from '@test/support/advanceTime';
import { moveRow } from '@test/support/moveRow';
import { pressControl, waitForSheet } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

import type { FakeRuntime, Scenario } from '../../../dev/scenario';

const PHRASES = [
  { text: 'Good morning', category: 'Greetings' },
  { text: 'I am on my way', category: 'Travel' },
];
const PRO: Scenario = { phrases: PHRASES, purchaseState: 'active' };

function getPhrases({ stores }: FakeRuntime) {
  return stores.phrases.getState().map(({ text, category }) => ({ text, category }));
}

function typeText(label: 'Phrase' | 'Category', text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function addPhrase(text: string, category = '') {
  await pressControl('New phrase');
  typeText('Phrase', text);
  typeText('Category', category);
  await pressControl('Save');
}

test('the empty state adds the starter set', async () => {
  await renderHostApp('/phrases');

  await pressControl('Start with ready phrases');

  expect(screen.getByText('Thank you so much!')).toBeOnTheScreen();
});

test('a new phrase joins the category that differs only in case and spaces', async () => {
  const runtime = await renderHostApp('/phrases', { phrases: PHRASES });

  await addPhrase(' See you \n', '  tRAVEL ');

  expect(getPhrases(runtime).at(-1)).toEqual({ text: 'See you', category: 'Travel' });
});

test.each([
  ['blank', ' \n ', 'Type a phrase first.'],
  ['over-long', 'a'.repeat(501), 'Shorten it to 500 characters or fewer.'],
])('a %s phrase is refused and kept in the field', async (_, text, message) => {
  const runtime = await renderHostApp('/phrases');

  await addPhrase(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phrase')).toHaveDisplayValue(text);
  expect(getPhrases(runtime)).toEqual([]);
});

test('the counter counts graphemes', async () => {
  await renderHostApp('/phrases');
  await pressControl('New phrase');

  typeText('Phrase', '👋🏿🇺🇸e\u0301');

  expect(screen.getByText('3/500')).toBeOnTheScreen();
});

test('a failed write shows a message and keeps the input', async () => {
  const { services } = await renderHostApp('/phrases');
  services.storage.isFailing = true;

  await addPhrase('See you');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phrase')).toHaveDisplayValue('See you');
});

test('Back closes an unchanged form without a question', async () => {
  await renderHostApp('/phrases', { phrases: PHRASES });
  await pressControl('Good morning');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitForSheet();

  expect(screen.queryByText(/Edit phrase|Discard your changes/)).toBeNull();
});

test('Back asks before it discards typed text', async () => {
  await renderHostApp('/phrases');
  await pressControl('New phrase');
  typeText('Phrase', 'See you');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitForSheet();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the form is hidden under another screen and returns with its text', async () => {
  await renderHostApp('/phrases');
  await pressControl('New phrase');
  typeText('Phrase', 'See you');

  act(() => router.push('/models'));
  await waitForSheet();
  expect(screen.queryByLabelText('Phrase')).toBeNull();
  act(() => router.back());
  await waitForSheet();

  expect(screen.getByLabelText('Phrase')).toHaveDisplayValue('See you');
});

test('an edit regenerates the translation and erases the previous texts', async () => {
  const { services } = await renderHostApp('/phrases', PRO);
  await advanceTime();

  await pressControl('[es] Good morning');
  typeText('Phrase', 'Good night');
  await pressControl('Save');

  expect(screen.getByText('[es] Good night')).toBeOnTheScreen();
  expect(services.storage.readDiskContent()).not.toContain('Good morning');
});

test('a confirmed deletion erases the phrase and its translation', async () => {
  const { services } = await renderHostApp('/phrases', PRO);
  await advanceTime();

  await pressControl('[es] Good morning');
  await pressControl('Delete phrase');
  expect(services.storage.readDiskContent()).toContain('[es] Good morning');
  await pressControl('Delete');

  expect(services.storage.readDiskContent()).not.toContain('Good morning');
});

test('a failed deletion returns to the form with a message', async () => {
  const { services } = await renderHostApp('/phrases', { phrases: PHRASES });
  services.storage.isFailing = true;

  await pressControl('Good morning');
  await pressControl('Delete phrase');
  await pressControl('Delete');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test('an accessibility action moves a phrase into the next category', async () => {
  const runtime = await renderHostApp('/phrases', { phrases: PHRASES });

  await moveRow('Reorder Good morning', 'moveDown');

  expect(getPhrases(runtime)[0]).toEqual({ text: 'Good morning', category: 'Travel' });
});

test('Pro without a target language is asked to add a pair', async () => {
  await renderHostApp('/phrases', { ...PRO, pairs: [], downloadedLanguages: [] });

  expect(screen.getByText('No language chosen')).toBeOnTheScreen();
});
