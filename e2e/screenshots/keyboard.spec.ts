import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { THEMES } from '../../src/styles/themes';
import { getKeyboard, pressButton, pressTab, tapKey, typeText } from '../support/keyboard';
import { captureScreenshot, openPreview, test } from '../support/preview';

/** Model-written, so that the images show real text in place of the fake engine's markers. */
const SAMPLE_TRANSLATIONS = {
  'See you at nine': 'Nos vemos a las nueve',
  'Nos vemos a las nueve': 'See you at nine',
  '¿Nos vemos mañana en el mercado?': 'See you tomorrow at the market?',
};
const LONG_TEXT = 'The train was late again, so I will take a taxi from the station. ';
const VIEWPORTS = {
  360: { width: 360, height: 740 },
  320: { width: 320, height: 640 },
  landscape: { width: 740, height: 360 },
};

async function openKeyboard(page: Page, options: PreviewOptions = {}) {
  await openPreview(page, options);
  await page.evaluate((translations: Record<string, string>) => {
    window.sotto.services.translator.transformText = (text, target) =>
      translations[text] ?? `[${target}] ${text}`;
  }, SAMPLE_TRANSLATIONS);
}

async function dictateText(page: Page, text: string) {
  await page.evaluate(() => (window.sotto.services.recognizer.scriptedText = ''));
  await pressButton(page, 'Dictate');
  await page.evaluate(
    (partialText) =>
      window.sotto.services.recognizer.emitEvent({ type: 'partial', text: partialText }),
    text,
  );
  await pressButton(page, 'Stop listening');
}

for (const [size, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(size, () => {
    test.use({ viewport });
    const captureState = (page: Page, name: string) =>
      captureScreenshot(page, `keyboard-${size}-${name}`);

    test('modes', async ({ page }) => {
      await openKeyboard(page);
      await captureState(page, 'compose-empty');
      await typeText(page, 'see you at nine');
      await captureState(page, 'compose-typed');
      await pressButton(page, 'Translate');
      await captureState(page, 'compose-translated');
      await pressTab(page, 'Live');
      await typeText(page, ' ');
      await captureState(page, 'live');
      await pressTab(page, 'Receive');
      await captureState(page, 'receive-empty');
      await pressButton(page, 'Paste');
      await captureState(page, 'receive');
      await pressButton(page, 'Edit the text');
      await captureState(page, 'receive-editing');
      await pressTab(page, 'Receive');
      await typeText(page, 'see you at teh');
      await captureState(page, 'direct');
    });

    test('panels', async ({ page }) => {
      await openKeyboard(page, {
        pairs: [
          ['en', 'es'],
          ['en', 'ja'],
          ['auto', 'en'],
        ],
        usedLiveCount: 20,
      });
      await page.getByTestId('pair-chip').click();
      await captureState(page, 'pair-menu');
      await pressButton(page, 'Choose languages');
      await captureState(page, 'language-picker');
      await pressButton(page, 'Search languages');
      await typeText(page, 'g');
      await captureState(page, 'language-search');
      await pressButton(page, 'Back');
      await pressTab(page, 'Live');
      await captureState(page, 'live-limit');
      await pressButton(page, 'Dictate');
      await page.waitForTimeout(1500);
      await captureState(page, 'voice');
    });
  });
}

test('banners', async ({ page }) => {
  await openKeyboard(page, { downloadedLanguages: [] });
  await typeText(page, 'good morning');
  await pressButton(page, 'Translate');
  await captureScreenshot(page, 'keyboard-banner-model-missing');

  for (const permission of ['undetermined', 'denied'] as const) {
    await page.evaluate(
      (value) => (window.sotto.services.recognizer.permission = value),
      permission,
    );
    await getKeyboard(page)
      .getByRole('button', { name: /^Dictate/ })
      .click();
    await captureScreenshot(page, `keyboard-banner-permission-${permission}`);
  }
  await page.evaluate(() => {
    Object.assign(window.sotto.services.recognizer, { permission: 'granted', isAvailable: false });
  });
  await getKeyboard(page)
    .getByRole('button', { name: /^Dictate/ })
    .click();
  await captureScreenshot(page, 'keyboard-banner-recognizer');

  await pressTab(page, 'Receive');
  await page.evaluate(() => (window.sotto.services.clipboard.text = ''));
  await pressButton(page, 'Paste');
  await captureScreenshot(page, 'keyboard-banner-clipboard-empty');
});

test('engine states', async ({ page }) => {
  await openKeyboard(page);
  await typeText(page, 'good morning');
  await page.evaluate(() =>
    Object.assign(window.sotto.services.translator, { delayMs: 1500, isFailing: true }),
  );
  await pressButton(page, 'Translate');
  await captureScreenshot(page, 'keyboard-pending');
  await getKeyboard(page).getByText('Couldn’t translate').waitFor();
  await captureScreenshot(page, 'keyboard-banner-engine');
  await page.evaluate(() =>
    Object.assign(window.sotto.services.translator, {
      delayMs: 0,
      isFailing: false,
      transformText: () => 'A las 9',
    }),
  );
  await pressButton(page, 'Retry');
  await captureScreenshot(page, 'keyboard-warning');
});

test('long drafts', async ({ page }) => {
  await openKeyboard(page);
  await dictateText(page, LONG_TEXT.repeat(3));
  await captureScreenshot(page, 'keyboard-several-lines');
  await dictateText(page, LONG_TEXT.repeat(28));
  await captureScreenshot(page, 'keyboard-over-limit');
});

test('languages', async ({ page }) => {
  await openKeyboard(page, { pairs: [], downloadedLanguages: [] });
  await captureScreenshot(page, 'keyboard-no-languages');
});

test('source picker', async ({ page }) => {
  await openKeyboard(page, { pairs: [['auto', 'en']] });
  await typeText(page, 'hola');
  await pressButton(page, 'Translate');
  await captureScreenshot(page, 'keyboard-source-picker');
});

test('right-to-left text', async ({ page }) => {
  await openKeyboard(page, { pairs: [['ar', 'he']], downloadedLanguages: ['ar', 'he'] });
  await page.evaluate(
    () => (window.sotto.services.translator.transformText = () => 'נתראה ב-Zoom בשעה 9'),
  );
  await dictateText(page, 'أراك على Zoom الساعة 9');
  await captureScreenshot(page, 'keyboard-right-to-left');
});

test('candidates', async ({ page }) => {
  await openKeyboard(page, { pairs: [['zh', 'en']], downloadedLanguages: ['zh'] });
  await typeText(page, 'nihao');
  await captureScreenshot(page, 'keyboard-candidates');
  await pressButton(page, 'More words');
  await captureScreenshot(page, 'keyboard-candidates-expanded');
});

test('password field', async ({ page }) => {
  await openKeyboard(page);
  await page.evaluate(() =>
    window.sotto.services.inputMethod.focusField({ fieldType: 'password' }),
  );
  await typeText(page, 'secret');
  await captureScreenshot(page, 'keyboard-password');
});

for (const { id: themeId } of THEMES) {
  test(`theme ${themeId}`, async ({ page }) => {
    await openKeyboard(page, { purchaseState: 'active', settings: { themeId } });
    await typeText(page, 'see you at nine');
    await tapKey(page, 'action');
    await captureScreenshot(page, `keyboard-theme-${themeId}`);
  });
}
