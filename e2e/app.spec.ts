import { expect, getAppControl, openHostApp, test } from './support/preview';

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

test('setup leads from a fresh install to Home', async ({ page }) => {
  await openHostApp(page, '/', { isFreshInstall: true });

  await getAppControl(page, 'Enable').click();
  await getAppControl(page, 'Switch').click();
  await getAppControl(page, 'Choose').click();
  await page.getByRole('dialog').getByRole('textbox').fill('espa');
  await getAppControl(page, /^Spanish/, 'radio').click();
  await getAppControl(page, 'Continue').click();

  await expect(page.getByText('No saved pairs')).toBeVisible();
});

test('closing a deep link before setup leads to setup', async ({ page }) => {
  await openHostApp(page, '/upgrade', { isFreshInstall: true });

  await getAppControl(page, 'Close').click();

  await expect(getAppControl(page, 'Finish later')).toBeVisible();
});

test('a purchase from a locked theme unlocks it', async ({ page }) => {
  await openHostApp(page, '/themes');

  await getAppControl(page, 'Ocean, needs Pro', 'radio').click();
  await getAppControl(page, /^Buy/).click();
  await getAppControl(page, 'Done').click();
  await getAppControl(page, 'Ocean', 'radio').click();

  await expect(getAppControl(page, 'Ocean', 'radio')).toBeChecked();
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
  await getAppControl(page, 'Clear phrase cache and settings').click();
  await getAppControl(page, 'Cancel').click();
  await expect(page.getByText('Clear cache and settings?')).toBeHidden();

  await getAppControl(page, 'Clear phrase cache and settings').click();
  await getAppControl(page, 'Clear').click();

  await expect(page.getByText('Phrase cache and settings cleared.')).toBeVisible();
});

test('choosing a layout closes its sheet and updates the row', async ({ page }) => {
  await openHostApp(page, '/keyboard-settings');

  await getAppControl(page, 'English, QWERTY').click();
  await getAppControl(page, 'Colemak', 'radio').click();

  await expect(page.getByText('English layout')).toBeHidden();
  await expect(getAppControl(page, 'English, Colemak')).toBeVisible();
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
