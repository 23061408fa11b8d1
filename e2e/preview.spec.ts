import type { Page } from '@playwright/test';

import { pressButton, typeText } from './support/keyboard';
import { expect, getAppControl, openPreview, test } from './support/preview';

test.use({ viewport: { width: 1280, height: 800 } });

function getOption(page: Page, name: string) {
  return page.getByTestId('controls-content').getByRole('radio', { name, exact: true });
}

test('the Subscription control unlocks Pro in the host app', async ({ page }) => {
  await openPreview(page);

  await getOption(page, 'active').click();

  await expect(getAppControl(page, 'Pro')).toBeVisible();
});

test('the Subscription control follows a purchase in the host app', async ({ page }) => {
  await openPreview(page, {}, '/upgrade');

  await getAppControl(page, /^Buy/).click();

  await expect(getOption(page, 'active')).toBeChecked();
});

test('the Download link of the keyboard leads to a working translation', async ({ page }) => {
  await openPreview(page, { downloadedLanguages: [] });
  await typeText(page, 'hi');
  await pressButton(page, 'Translate');

  await pressButton(page, 'Download');
  await getAppControl(page, 'Download Spanish').click();
  await page.getByText('Ready offline').waitFor();
  await page.getByTestId('chat-field').click();
  await typeText(page, 'hi');
  await pressButton(page, 'Translate');

  await expect(page.getByTestId('keyboard').getByText('[es] Hi', { exact: true })).toBeVisible();
});
