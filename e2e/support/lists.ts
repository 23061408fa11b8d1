import type { Locator, Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { expect } from './preview';

export const SAMPLE_PHRASES = [
  { text: 'Good morning!', category: 'Greetings' },
  { text: 'Thank you so much!', category: 'Greetings' },
  { text: 'I am on my way', category: 'Travel' },
  { text: 'How much is it?', category: 'Travel' },
  { text: 'Where can we meet?', category: 'Travel' },
  { text: 'I will call you back soon', category: 'Work' },
];

export const THREE_PAIRS = {
  purchaseState: 'active',
  pairs: [
    ['en', 'es'],
    ['en', 'ja'],
    ['auto', 'en'],
  ],
} satisfies PreviewOptions;

export function createPhrases(phraseCount: number) {
  return Array.from({ length: phraseCount }, (_, index) => ({
    text: `See you at gate ${index}`,
    category: `Trip ${Math.floor(index / 50)}`,
  }));
}

/** The sheet that was opened last. */
export function getTopSheet(page: Page) {
  return page.getByTestId('app-content').getByRole('dialog').last();
}

/** Includes sheets that are still in their exit animation. */
export async function expectSheetCount(page: Page, sheetCount: number) {
  const sheets = page.getByTestId('app-content').getByRole('dialog', { includeHidden: true });
  await expect(sheets).toHaveCount(sheetCount);
}

export async function clickSheetButton(page: Page, name: string | RegExp) {
  await getTopSheet(page).getByRole('button', { name, exact: true }).click();
}

export async function chooseLanguage(page: Page, field: 'from' | 'to', name: string) {
  await clickSheetButton(page, new RegExp(`^Translate ${field}:`));
  await getTopSheet(page).getByRole('textbox').fill(name);
  await getTopSheet(page).getByRole('radio', { name }).click();
  await expectSheetCount(page, 1);
}

const DRAG_START_DELAY_MS = 300;

/** Leaves the mouse button down. */
export async function dragVertically(page: Page, handle: Locator, distance: number) {
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(DRAG_START_DELAY_MS);
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 25 });
}
