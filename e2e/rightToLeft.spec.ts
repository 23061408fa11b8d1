import type { Locator, Page } from '@playwright/test';

import ar from '../src/locales/ar.json';
import { getKeyboard } from './support/keyboard';
import { expect, openHostApp, openPreview, test } from './support/preview';
import { openNotes, openSheet } from './support/selection';

const ARABIC_PHONE = { languageTag: 'ar' };
const LONG_PRESS_DURATION_MS = 700;

async function getCenterX(locator: Locator) {
  const { x, width } = (await locator.boundingBox())!;
  return x + width / 2;
}

async function expectLeftToRightOrder(locators: Locator[]) {
  const centers = await Promise.all(locators.map(getCenterX));
  expect(centers).toEqual([...new Set(centers)].sort((first, second) => first - second));
}

function getKeyboardButton(page: Page, name: string) {
  return getKeyboard(page).getByRole('button', { name, exact: true });
}

test('the top bar mirrors', async ({ page }) => {
  await openPreview(page, ARABIC_PHONE);

  await expectLeftToRightOrder([
    getKeyboardButton(page, ar.keyboard.topBar.phrases),
    getKeyboard(page).getByRole('tab', { name: ar.keyboard.modes.live }),
    getKeyboard(page).getByRole('tab', { name: ar.keyboard.modes.compose }),
    page.getByTestId('pair-chip'),
  ]);
});

test('the key order does not mirror', async ({ page }) => {
  await openPreview(page, ARABIC_PHONE);

  await expectLeftToRightOrder(
    ['shift', ...'zxcvbnm', 'backspace'].map((keyId) => page.getByTestId(`key-${keyId}`)),
  );
});

test('the keys under the emoji do not mirror', async ({ page }) => {
  await openPreview(page, ARABIC_PHONE);
  await getKeyboardButton(page, ar.keyboard.topBar.emoji).click();
  await page.getByTestId('emoji-grid').waitFor();

  await expectLeftToRightOrder(
    [ar.keys.letters, ar.keys.space, ar.keys.backspace].map((name) =>
      getKeyboardButton(page, name),
    ),
  );
});

test('the skin tones open over the pressed emoji', async ({ page }) => {
  await openPreview(page, ARABIC_PHONE);
  await getKeyboardButton(page, ar.keyboard.topBar.emoji).click();
  await page.getByRole('tab', { name: ar.emoji.sections.people }).click();
  const cell = page.getByTestId('emoji-grid').getByText('👋');
  await cell.click({ delay: LONG_PRESS_DURATION_MS });

  const popup = page.getByText('👋🏿').locator('xpath=ancestor::div[contains(@class,"absolute")][1]');
  const { x, width } = (await popup.boundingBox())!;
  expect(Math.abs((await getCenterX(cell)) - (x + width / 2))).toBeLessThan(width / 2);
});

test('the host app puts Back on the right', async ({ page }) => {
  await openHostApp(page, '/pairs', ARABIC_PHONE);
  const hostApp = page.getByTestId('app-content');

  await expectLeftToRightOrder([
    hostApp.getByRole('button', { name: ar.pairs.add }),
    hostApp.getByRole('button', { name: ar.common.back }),
  ]);
});

test('a translation in Latin letters is aligned to the left', async ({ page }) => {
  await openNotes(page, ARABIC_PHONE);
  await openSheet(page, 'See you at nine');

  const result = page.getByTestId('notes-content').getByText('[es] See you at nine');
  await expect(result).toHaveCSS('text-align', 'left');
});
