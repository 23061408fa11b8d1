import type { Page } from '@playwright/test';

import { getLayout } from '../../src/domain/layouts/layoutRegistry';
import { LONG_PRESS_MS } from '../../src/domain/layouts/touch/touchTracker';
import { clickKeys, DISTINCT_LAYOUTS, holdKey, openKeyGrid, showLayout } from '../support/keyGrid';
import { test } from '../support/preview';

async function captureKeyboard(page: Page, name: string) {
  await page.getByTestId('keyboard').screenshot({ path: `screenshots/layouts/${name}.png` });
}

for (const width of [320, 360]) {
  test(`every layout at ${width} dp`, async ({ page }) => {
    test.slow();
    await page.setViewportSize({ width, height: 740 });
    await openKeyGrid(page);
    for (const layout of DISTINCT_LAYOUTS) {
      const name = `${width}-${layout.languageCode}-${layout.id}`;
      await showLayout(page, layout);
      await captureKeyboard(page, name);
      if (layout.shiftedRows) {
        await clickKeys(page, 'shift');
        await captureKeyboard(page, `${name}-shifted`);
      }
    }
  });
}

test('symbol pages', async ({ page }) => {
  await openKeyGrid(page);
  for (const languageCode of ['en', 'ar', 'ja'] as const) {
    await showLayout(page, getLayout(languageCode));
    for (const keyId of ['symbols', 'moreSymbols']) {
      await clickKeys(page, keyId);
      await captureKeyboard(page, `${keyId}-${languageCode}`);
    }
  }
});

test('field types', async ({ page }) => {
  await openKeyGrid(page);
  const fieldTypes = [
    'email',
    'url',
    'password',
    'number',
    'phone',
    'date',
    'numberPassword',
  ] as const;
  for (const fieldType of fieldTypes) {
    await page.evaluate((options) => window.sotto.services.inputMethod.focusField(options), {
      fieldType,
    });
    await captureKeyboard(page, `field-${fieldType}`);
  }
});

test('previews, popups and Caps Lock', async ({ page }) => {
  await openKeyGrid(page);
  const keyIdsByName = {
    preview: 'g',
    popup: 'e',
    'popup-right': 'o',
    'popup-period': '.',
    'caps-lock': 'shift',
  };
  for (const [name, keyId] of Object.entries(keyIdsByName)) {
    await holdKey(page, keyId);
    await page.waitForTimeout(LONG_PRESS_MS * 2);
    await captureKeyboard(page, name);
    await page.mouse.up();
  }
});

test('number row, landscape and tablet', async ({ page }) => {
  await openKeyGrid(page, { hasNumberRow: true });
  await captureKeyboard(page, 'number-row');

  await page.evaluate(() => window.sotto.stores.settings.saveChanges({ hasNumberRow: false }));
  await page.setViewportSize({ width: 700, height: 1000 });
  await captureKeyboard(page, 'tablet');

  await page.setViewportSize({ width: 700, height: 360 });
  await page.evaluate(() => window.sotto.services.inputMethod.setOrientation(true));
  await captureKeyboard(page, 'landscape');
  await showLayout(page, getLayout('th'));
  await captureKeyboard(page, 'landscape-th');
});
