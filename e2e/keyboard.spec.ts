import { getFieldText, getKeyboard, pressButton, pressTab, typeText } from './support/keyboard';
import { expect, openPreview, test } from './support/preview';

test('key taps, Translate and Insert put the translation in the chat field', async ({ page }) => {
  await openPreview(page, { networkState: 'offline' });

  await typeText(page, 'good morning');
  await pressButton(page, 'Translate');
  await pressButton(page, 'Insert');

  await expect(page.getByTestId('chat-field')).toHaveText('[es] Good morning');
});

test('the "Model missing" banner opens the Models screen at its language', async ({ page }) => {
  await openPreview(page, { downloadedLanguages: [] });
  await typeText(page, 'hi');
  await pressButton(page, 'Translate');

  await pressButton(page, 'Download');

  await expect(page.getByRole('button', { name: /Download Spanish/ })).toBeInViewport();
});

test('a tap on a suggestion completes the word in the field', async ({ page }) => {
  await openPreview(page, { settings: { messageFieldMode: 'direct' } });
  await typeText(page, 'good mornin');

  await pressButton(page, 'morning');

  expect(await getFieldText(page)).toBe('Good morning ');
});

test('a tap on a word of the box moves the caret to its end', async ({ page }) => {
  await openPreview(page);
  await typeText(page, 'cat runs');

  await page.getByTestId('box-text').getByText('Cat', { exact: true }).click();
  await typeText(page, 's');

  await expect(page.getByTestId('box-text')).toHaveText('Cats runs');
});

test('the keyboard has three heights', async ({ page }) => {
  await openPreview(page);
  await expect(getKeyboard(page)).toHaveCSS('height', '392px');

  await pressTab(page, 'Compose');
  await expect(getKeyboard(page)).toHaveCSS('height', '286px');

  await page.evaluate(() =>
    window.sotto.services.inputMethod.focusField({ fieldType: 'password' }),
  );
  await expect(getKeyboard(page)).toHaveCSS('height', '238px');
});

test('a preview, a panel and Receive keep the height of Compose', async ({ page }) => {
  await openPreview(page);
  await typeText(page, 'hi');

  for (const label of ['Translate', 'Emoji', 'Search', 'Back', 'Phrases', 'Dictate']) {
    await getKeyboard(page).getByRole('button', { name: label }).first().click();
    await expect(getKeyboard(page)).toHaveCSS('height', '392px');
  }
  await pressTab(page, 'Receive');
  await expect(getKeyboard(page)).toHaveCSS('height', '392px');
});
