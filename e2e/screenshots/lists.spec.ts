import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { pressButton } from '../support/keyboard';
import {
  chooseLanguage,
  clickSheetButton,
  dragVertically,
  expectSheetCount,
  getTopSheet,
  SAMPLE_PHRASES,
  THREE_PAIRS,
} from '../support/lists';
import {
  captureScreenshot,
  expect,
  getAppControl,
  openHostApp,
  openPreview,
  test,
} from '../support/preview';

const FRENCH_PHRASES = {
  purchaseState: 'active',
  pairs: [['en', 'fr']],
  downloadedLanguages: ['fr'],
  phrases: SAMPLE_PHRASES,
} satisfies PreviewOptions;

async function captureAllSizes(page: Page, name: string) {
  for (const [suffix, width, height] of [
    ['-narrow', 320, 640],
    ['-landscape', 740, 360],
    ['', 360, 740],
  ] as const) {
    await page.setViewportSize({ width, height });
    await captureScreenshot(page, name + suffix);
  }
}

test('models', async ({ page }) => {
  await openHostApp(page, '/models');
  await page.evaluate(() => (window.sotto.services.translator.isFailing = true));
  await getAppControl(page, 'Download Albanian').click();
  await expect(getAppControl(page, 'Retry Albanian')).toBeVisible();
  await page.evaluate(() => (window.sotto.services.translator.downloadDelayMs = 600_000));
  await getAppControl(page, 'Download Afrikaans').click();
  await captureAllSizes(page, 'models');

  await getAppControl(page, 'Delete Spanish').click();
  await captureScreenshot(page, 'models-delete');
  await clickSheetButton(page, 'Cancel');

  await page.evaluate(() => window.sotto.services.network.setState('metered'));
  await getAppControl(page, 'Download Arabic').click();
  await captureScreenshot(page, 'models-mobile-data');
  await clickSheetButton(page, 'Not now');

  await page.evaluate(() => window.sotto.services.network.setState('offline'));
  await captureScreenshot(page, 'models-offline');

  await page.evaluate(() => window.sotto.services.network.setState('unmetered'));
  await page.getByRole('textbox', { name: 'Search 59 languages' }).fill('klingon');
  await captureScreenshot(page, 'models-no-result');
});

test('models opened at a language', async ({ page }) => {
  await openHostApp(page, '/models?language=ja,uk');
  await getAppControl(page, 'Download Japanese').click();
  await expect(getAppControl(page, 'Delete Japanese')).toBeVisible();
  await captureAllSizes(page, 'models-requested');
  await getAppControl(page, 'Delete Japanese').click();
  await captureScreenshot(page, 'models-deleted');
});

for (const status of ['loading', 'failed'] as const) {
  test(`models ${status}`, async ({ page }) => {
    await openHostApp(page, '/');
    await page.evaluate((modelsStatus) => {
      const { modelManager, services } = window.sotto;
      const state = { ...modelManager.getState(), status: modelsStatus };
      modelManager.getState = () => state;
      services.inputMethod.openAppRoute('/models');
    }, status);
    await captureScreenshot(page, `models-${status}`);
  });
}

test('pairs on the free plan', async ({ page }) => {
  await openHostApp(page, '/pairs', { pairs: [], downloadedLanguages: [] });
  await captureAllSizes(page, 'pairs-empty');

  await getAppControl(page, 'Add pair').click();
  await clickSheetButton(page, 'Save');
  await captureAllSizes(page, 'pairs-form-refused');

  await clickSheetButton(page, /^Translate from/);
  await captureAllSizes(page, 'pairs-picker');
  await clickSheetButton(page, 'Close');
  await expectSheetCount(page, 1);

  await chooseLanguage(page, 'to', 'Spanish');
  await clickSheetButton(page, 'Save');
  await captureScreenshot(page, 'pairs-download');
  await clickSheetButton(page, 'Download');
  await expect(page.getByText('Active · ready offline')).toBeVisible();
  await captureScreenshot(page, 'pairs-free');

  await getAppControl(page, 'Add pair').click();
  await captureScreenshot(page, 'pairs-upsell');
});

test('pairs with Pro', async ({ page }) => {
  await openHostApp(page, '/pairs', THREE_PAIRS);
  await captureAllSizes(page, 'pairs-pro');

  await getAppControl(page, 'Edit English to Japanese').click();
  await captureScreenshot(page, 'pairs-edit');
  await clickSheetButton(page, 'Delete pair');
  await captureScreenshot(page, 'pairs-delete');
  await clickSheetButton(page, 'Cancel');
  await clickSheetButton(page, 'Close');

  await page.evaluate(() => window.sotto.services.billing.setState('expired'));
  await captureAllSizes(page, 'pairs-lapsed');
});

test('phrases on the free plan', async ({ page }) => {
  await openHostApp(page, '/phrases');
  await captureAllSizes(page, 'phrases-empty');
  await getAppControl(page, 'Start with ready phrases').click();
  await captureScreenshot(page, 'phrases-free');

  await getAppControl(page, 'New phrase').click();
  await captureAllSizes(page, 'phrases-form');
  const textField = getTopSheet(page).getByRole('textbox', { name: 'Phrase' });
  await textField.fill('See you at the market. '.repeat(23));
  await captureScreenshot(page, 'phrases-too-long');

  await textField.fill('See you at the market');
  await page.evaluate(() => (window.sotto.services.storage.isFailing = true));
  await clickSheetButton(page, 'Save');
  await captureScreenshot(page, 'phrases-save-failed');
  await clickSheetButton(page, 'Close');
  await captureScreenshot(page, 'phrases-discard');
});

test('phrases with Pro', async ({ page }) => {
  await openHostApp(page, '/phrases', FRENCH_PHRASES);
  await captureAllSizes(page, 'phrases-pro');

  await dragVertically(page, getAppControl(page, 'Reorder Good morning!'), 150);
  await captureScreenshot(page, 'phrases-dragging');
  await page.mouse.up();

  await getAppControl(page, /^How much/).click();
  await captureScreenshot(page, 'phrases-edit');
  await clickSheetButton(page, 'Delete phrase');
  await captureScreenshot(page, 'phrases-delete');
});

test('phrases that are not translated', async ({ page }) => {
  await openHostApp(page, '/phrases', { ...FRENCH_PHRASES, downloadedLanguages: [] });
  await captureScreenshot(page, 'phrases-model-missing');

  await page.evaluate(() => {
    window.sotto.services.translator.delayMs = 600_000;
    window.sotto.modelManager.startDownload('fr');
  });
  await expect(page.getByLabel('Translating…').first()).toBeVisible();
  await expect(getAppControl(page, 'Download')).toBeHidden();
  await page.waitForFunction(() => window.sotto.services.translator.translatedTexts.length > 0);
  await captureScreenshot(page, 'phrases-pending');
});

const PANEL_SCENARIOS: Record<string, PreviewOptions> = {
  pro: FRENCH_PHRASES,
  free: { phrases: SAMPLE_PHRASES },
  empty: {},
  'model-missing': { ...FRENCH_PHRASES, downloadedLanguages: [] },
};

for (const [name, options] of Object.entries(PANEL_SCENARIOS)) {
  test(`phrases panel: ${name}`, async ({ page }) => {
    await openPreview(page, options);
    await pressButton(page, 'Phrases');
    await captureAllSizes(page, `phrases-panel-${name}`);
  });
}
