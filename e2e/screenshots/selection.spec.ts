import { captureScreenshot, test } from '../support/preview';
import {
  getSheetButton,
  LONG_NOTE_TEXT,
  NOTE_TEXT,
  openNotes,
  openSheet,
} from '../support/selection';

const SPRING_DURATION_MS = 1200;

/** A click during the sheet's spring animation makes Playwright scroll the sheet's container. */
async function openSettledSheet(...args: Parameters<typeof openSheet>) {
  await openSheet(...args);
  await args[0].waitForTimeout(SPRING_DURATION_MS);
}

function scriptTranslation(page, translatedText: string) {
  return page.evaluate((text) => {
    window.sotto.services.translator.transformText = () => text;
  }, translatedText);
}

test('translation and pickers', async ({ page }) => {
  await openNotes(page, {
    purchaseState: 'active',
    pairs: [
      ['en', 'es'],
      ['en', 'ja'],
      ['auto', 'en'],
    ],
  });
  await scriptTranslation(page, 'El tren sale a las 7:45 del andén 2.');
  await openSettledSheet(page);
  await captureScreenshot(page, 'selection-result');

  await getSheetButton(page, 'Translate to Spanish').click();
  await captureScreenshot(page, 'selection-picker');
});

test('shared right-to-left result with a warning', async ({ page }) => {
  await openNotes(page, { pairs: [['auto', 'ar']], downloadedLanguages: ['ar'] });
  await scriptTranslation(page, 'يغادر القطار الساعة ٧:٤٥ من الرصيف ٣.');
  await openSettledSheet(page, NOTE_TEXT, false);
  await getSheetButton(page, 'Copy').click();
  await captureScreenshot(page, 'selection-warning');
});

test('source picker', async ({ page }) => {
  await openNotes(page, { pairs: [['auto', 'en']] });
  await openSettledSheet(page, 'hola');
  await captureScreenshot(page, 'selection-source-picker');
});

test('model download', async ({ page }) => {
  await openNotes(page, { downloadedLanguages: [], networkState: 'offline' });
  await openSettledSheet(page);
  await captureScreenshot(page, 'selection-offline');

  await page.evaluate(() => {
    window.sotto.services.translator.downloadDelayMs = 60_000;
    window.sotto.services.network.setState('metered');
  });
  await captureScreenshot(page, 'selection-model-missing');

  await getSheetButton(page, 'Download').click();
  await captureScreenshot(page, 'selection-mobile-data');

  await getSheetButton(page, 'Download').click();
  await captureScreenshot(page, 'selection-downloading');

  await page.evaluate(() => {
    window.sotto.services.network.setState('offline');
    window.sotto.services.network.setState('unmetered');
  });
  await captureScreenshot(page, 'selection-download-failed');
});

test('slow and failing engine', async ({ page }) => {
  await openNotes(page);
  await page.evaluate(() => {
    Object.assign(window.sotto.services.translator, { delayMs: 6000, isFailing: true });
  });
  await openSettledSheet(page);
  await captureScreenshot(page, 'selection-pending');

  await getSheetButton(page, 'Retry').waitFor();
  await captureScreenshot(page, 'selection-engine-failed');
});

for (const [name, text, options] of [
  ['long', LONG_NOTE_TEXT, {}],
  ['too-long', NOTE_TEXT.repeat(100), {}],
  ['empty', '', {}],
  ['no-languages', NOTE_TEXT, { isFreshInstall: true }],
] as const) {
  test(`${name} state`, async ({ page }) => {
    await openNotes(page, options);
    await openSettledSheet(page, text);
    await captureScreenshot(page, `selection-${name}`);
  });
}
