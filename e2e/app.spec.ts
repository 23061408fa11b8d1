import type { Page } from '@playwright/test';

import { expect, openHostApp, test } from './support/preview';

const ROUTES = [
  '/',
  '/settings',
  '/setup',
  '/themes',
  '/voice',
  '/upgrade',
  '/privacy',
  '/keyboard-settings',
  '/help',
  '/licenses',
];

function getControl(page: Page, name: string | RegExp, role: 'button' | 'radio' = 'button') {
  return page.getByTestId('app-content').getByRole(role, { name, exact: true });
}

test('setup leads from a fresh install to Home', async ({ page }) => {
  await openHostApp(page, '/', { isFreshInstall: true });

  await getControl(page, 'Enable').click();
  await getControl(page, 'Switch').click();
  await getControl(page, 'Choose').click();
  await page.getByRole('dialog').getByRole('textbox').fill('espa');
  await getControl(page, /^Spanish/, 'radio').click();
  await getControl(page, 'Continue').click();

  await expect(page.getByText('No saved pairs')).toBeVisible();
});

test('closing a deep link before setup leads to setup', async ({ page }) => {
  await openHostApp(page, '/upgrade', { isFreshInstall: true });

  await getControl(page, 'Close').click();

  await expect(getControl(page, 'Finish later')).toBeVisible();
});

test('a purchase from a locked theme unlocks it', async ({ page }) => {
  await openHostApp(page, '/themes');

  await getControl(page, 'Ocean, needs Pro', 'radio').click();
  await getControl(page, /^Buy/).click();
  await getControl(page, 'Done').click();
  await getControl(page, 'Ocean', 'radio').click();

  await expect(getControl(page, 'Ocean', 'radio')).toBeChecked();
});

test('dragging a slider to its end saves the maximum', async ({ page }) => {
  await openHostApp(page, '/voice', { purchaseState: 'active' });
  const slider = page.getByRole('slider', { name: 'Longest recording' });

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(355, (await slider.boundingBox())!.y + 22, { steps: 10 });
  await page.mouse.up();

  await expect
    .poll(() => page.evaluate(() => window.sotto.stores.settings.getState().voiceMaxSeconds))
    .toBe(120);
});

test('the confirmation sheet of Privacy opens again after Cancel', async ({ page }) => {
  await openHostApp(page, '/privacy');
  await getControl(page, 'Clear phrase cache and settings').click();
  await getControl(page, 'Cancel').click();
  await expect(page.getByText('Clear cache and settings?')).toBeHidden();

  await getControl(page, 'Clear phrase cache and settings').click();
  await getControl(page, 'Clear').click();

  await expect(page.getByText('Phrase cache and settings cleared.')).toBeVisible();
});

test('choosing a layout closes its sheet and updates the row', async ({ page }) => {
  await openHostApp(page, '/keyboard-settings');

  await getControl(page, 'English, QWERTY').click();
  await getControl(page, 'Colemak', 'radio').click();

  await expect(page.getByText('English layout')).toBeHidden();
  await expect(getControl(page, 'English, Colemak')).toBeVisible();
});

for (const route of ROUTES) {
  test(`no text of ${route} overflows at 320 dp`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openHostApp(page, route, { isFreshInstall: route === '/setup' });
    const app = page.getByTestId('app-content');
    await app.getByRole('heading').first().waitFor();

    const overflowingTexts = await app
      .locator('[dir="auto"]:visible')
      .evaluateAll((elements) =>
        elements
          .filter(
            (element) =>
              element.getBoundingClientRect().right > window.innerWidth ||
              element.scrollWidth > element.clientWidth + 1,
          )
          .map((element) => element.textContent),
      );

    expect(overflowingTexts).toEqual([]);
  });
}
