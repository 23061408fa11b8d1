import type { Page } from '@playwright/test';

import { clickKeys } from '../support/keyGrid';
import { captureScreenshot, expect, openPreview, test } from '../support/preview';

const LONG_PRESS_DURATION_MS = 700;

async function toggleEmojiPanel(page: Page) {
  await page.getByLabel('Emoji', { exact: true }).click();
}

async function openEmojiPanel(page: Page, messageFieldMode: 'direct' | 'compose' = 'direct') {
  await openPreview(page, { settings: { messageFieldMode } });
  await toggleEmojiPanel(page);
  await page.getByTestId('emoji-grid').waitFor();
}

test('categories, skin tones and recents', async ({ page }) => {
  await openEmojiPanel(page);
  await captureScreenshot(page, 'emoji-smileys');
  await page.getByLabel('face with tears of joy', { exact: true }).click();

  await page.getByRole('tab', { name: 'Flags' }).click();
  await expect(page.getByLabel('chequered flag')).toBeInViewport();
  await captureScreenshot(page, 'emoji-flags');

  await page.getByRole('tab', { name: 'People' }).click();
  await page.getByLabel('victory hand').click({ delay: LONG_PRESS_DURATION_MS });
  await captureScreenshot(page, 'emoji-skin-tones');
  await page.getByLabel('victory hand, medium-dark skin tone').click();

  await toggleEmojiPanel(page);
  await toggleEmojiPanel(page);
  await captureScreenshot(page, 'emoji-recents');
});

test('search', async ({ page }) => {
  await openEmojiPanel(page);
  await page.getByRole('button', { name: 'Search emoji' }).click();
  await captureScreenshot(page, 'emoji-search-hint');
  await clickKeys(page, ...'love');
  await captureScreenshot(page, 'emoji-search-results');
  await clickKeys(page, ...'zz');
  await captureScreenshot(page, 'emoji-search-no-results');
});

test('Compose at 320 dp', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 740 });
  await openEmojiPanel(page, 'compose');
  await captureScreenshot(page, 'emoji-compose-320');
});

test('landscape', async ({ page }) => {
  await page.setViewportSize({ width: 700, height: 360 });
  await openEmojiPanel(page);
  await page.evaluate(() => window.sotto.services.inputMethod.setOrientation(true));
  await captureScreenshot(page, 'emoji-landscape');
  await page.getByRole('button', { name: 'Search emoji' }).click();
  await clickKeys(page, ...'cat');
  await captureScreenshot(page, 'emoji-landscape-search');
});
