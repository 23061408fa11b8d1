import { startKeyboardSession } from '@test/support/startKeyboardSession';

import type { Scenario } from '../../../dev/scenario';

/** Typing is written once, so every case runs in the host field and in the box. */
describe.each(['direct', 'compose'] as const)('typing in %s mode', (messageFieldMode) => {
  async function startTyping({ settings, ...scenario }: Scenario = {}) {
    const keyboard = await startKeyboardSession({
      ...scenario,
      settings: { ...settings, messageFieldMode },
    });
    const getText = () =>
      messageFieldMode === 'direct' ? keyboard.inputMethod.getFieldText() : keyboard.getDraft();
    return { ...keyboard, getText, getStrip: () => keyboard.session.typing.store.getState() };
  }

  async function getTypedText(keys: string, scenario?: Scenario) {
    const keyboard = await startTyping(scenario);
    await keyboard.typeKeys(keys);
    return keyboard.getText();
  }

  test.each([
    ['capitalizes each sentence', 'hi. how are you? fine', 'Hi. How are you? Fine'],
    ['applies Shift to one letter', 'hi ⇧ana', 'Hi Ana'],
    ['lets Shift cancel an automatic capital', '⇧hello', 'hello'],
    ['keeps Caps Lock until Shift is pressed', '⇪big deal ⇧now', 'BIG DEAL now'],
    ['capitalizes again after deleting everything', 'a⌫b', 'B'],
    ['types a period for a double space', 'hello  there', 'Hello. There'],
    ['types no period after punctuation', 'hello,  there', 'Hello,  there'],
    ['inserts at the cursor after it moves', 'cat←←o', 'Coat'],
    ['stops the cursor at the end', 'cat→→s', 'Cats'],
    ['deletes a keycap emoji whole', '1️⃣⌫', ''],
    ['deletes flags one at a time', '👋🏿🇺🇸🇮🇳⌫⌫', '👋🏿'],
    ['corrects a word at a space', 'see teh ', 'See the '],
    ['corrects a word at punctuation', 'see teh!', 'See the!'],
    ['restores an apostrophe', 'we dont ', "We don't "],
    ['undoes a correction at Backspace', 'see teh ⌫', 'See teh'],
    ['keeps a word whose correction was undone', 'see teh ⌫ ', 'See teh '],
    ['ends the sentence at a double space after a correction', 'see teh  ', 'See the. '],
    ['leaves a mention alone', 'hi @teh ', 'Hi @teh '],
    ['leaves a hashtag alone', 'hi #teh ', 'Hi #teh '],
    ['leaves a link alone', 'see teh.com/teh ', 'See teh.com/teh '],
    ['leaves an e-mail address alone', 'to teh@teh.org ', 'To teh@teh.org '],
    ['leaves letters after a digit alone', 'on 4teh ', 'On 4teh '],
    ['leaves a capitalized name alone', 'hi ⇧teh ', 'Hi Teh '],
  ])('%s', async (_name, keys, expectedText) => {
    expect(await getTypedText(keys)).toBe(expectedText);
  });

  test.each([
    ['deletes one jamo of a syllable', 'ko', 'ㄱㅡㄹ⌫', '그'],
    ['commits a syllable before punctuation', 'ko', 'ㅇㅏㄴㄴㅕㅇ.', '안녕.'],
    ['composes Telex', 'vi', 'vieetj nam', 'Việt nam'],
    ['picks the first candidate at a space', 'zh', 'nihao ', '你好'],
    ['converts pinyin before punctuation', 'zh', 'xiexie。', '谢谢。'],
    ['keeps the letters of pinyin at the action key', 'zh', 'ok⏎', 'ok'],
    ['types capitals as they are between pinyin', 'zh', 'nihao⇪ok⇧xiexie ', '你好OK谢谢'],
    ['types capitals as they are between kana', 'ja', 'hai⇧o⇧k', 'はいOK'],
    ['composes Telex under Caps Lock', 'vi', '⇪vieetj', 'VIỆT'],
    ['keeps kana before punctuation', 'ja', 'hon。', 'ほん。'],
  ] as const)('%s', async (_name, sourceLang, keys, expectedText) => {
    expect(await getTypedText(keys, { pairs: [[sourceLang, 'en']] })).toBe(expectedText);
  });

  test('does not capitalize when the setting is off', async () => {
    expect(await getTypedText('hi', { settings: { hasAutoCapitalization: false } })).toBe('hi');
  });

  test('does not correct when the setting is off', async () => {
    expect(await getTypedText('see teh ', { settings: { hasAutocorrect: false } })).toBe(
      'See teh ',
    );
  });

  test('offers no words when the setting is off', async () => {
    const keyboard = await startTyping({ settings: { hasSuggestions: false } });
    await keyboard.typeKeys('hel');

    expect(keyboard.getStrip().words).toEqual([]);
  });

  test('offers the typed word beside a pending correction', async () => {
    const keyboard = await startTyping();
    await keyboard.typeKeys('see teh');

    expect(keyboard.getStrip().words.slice(0, 2)).toEqual(['the', 'teh']);
  });

  test('replaces the word with a picked suggestion and a space', async () => {
    const keyboard = await startTyping();
    await keyboard.typeKeys('good morn');
    keyboard.session.typing.pickSuggestion('morning');

    expect(keyboard.getText()).toBe('Good morning ');
  });

  test('attaches punctuation to a picked suggestion', async () => {
    const keyboard = await startTyping();
    await keyboard.typeKeys('good morn');
    keyboard.session.typing.pickSuggestion('morning');
    await keyboard.typeKeys('!');

    expect(keyboard.getText()).toBe('Good morning! ');
  });

  test('suggests for the whole word after Backspace returns to it', async () => {
    const keyboard = await startTyping();
    await keyboard.typeKeys('good more ⌫⌫nin');

    expect(keyboard.getStrip().words[0]).toBe('morning');
  });

  test('commits the text before it computes suggestions', async () => {
    const keyboard = await startTyping();
    keyboard.session.keys.handleKeyAction({ type: 'text', text: 'h', shiftedText: 'H' });

    expect([keyboard.getText(), keyboard.getStrip().words]).toEqual(['H', []]);
  });

  test('keeps composing the keys that a candidate does not consume', async () => {
    const keyboard = await startTyping({ pairs: [['zh', 'en']] });
    await keyboard.typeKeys('nihao');
    keyboard.session.typing.pickCandidate({ text: '你', remainingInput: 'hao' });
    await keyboard.typeKeys(' ');

    expect(keyboard.getText()).toBe('你好');
  });

  test('types Latin letters without the composer after the Latin key', async () => {
    const keyboard = await startTyping({ pairs: [['vi', 'en']] });
    keyboard.session.keys.handleKeyAction({ type: 'toggleLatin' });
    await keyboard.typeKeys('seen');

    expect(keyboard.getText()).toBe('Seen');
  });
});

test('a suggestion inside the box does not double the space after the word', async () => {
  const { session, typeKeys, getDraft } = await startKeyboardSession();
  await typeKeys('good morn all←←←←');
  session.typing.pickSuggestion('morning');

  expect(getDraft()).toBe('Good morning all');
});
