import type { Page } from '@playwright/test';

import { UI_LANGUAGES } from '../../src/constants/languages';
import { getKeyboard, pressButton, typeText } from '../support/keyboard';
import { SAMPLE_PHRASES, THREE_PAIRS } from '../support/lists';
import { captureScreenshot, openHostApp, openPreview, test } from '../support/preview';
import { openNotes, openSheet } from '../support/selection';

const SCREEN_NAMES = ['settings', 'pairs', 'models', 'phrases', 'upgrade', 'voice', 'privacy'];
const MODE_TABS = ['compose', 'receive', 'live'] as const;
const KEYBOARD_WIDTHS = [320, 360];

async function pressModeTab(page: Page, mode: (typeof MODE_TABS)[number]) {
  await getKeyboard(page).getByRole('tab').nth(MODE_TABS.indexOf(mode)).click();
}

for (const languageTag of UI_LANGUAGES) {
  test.describe(`locale-${languageTag}`, () => {
    const captureState = (page: Page, name: string) =>
      captureScreenshot(page, `locales/${languageTag}-${name}`);

    async function captureKeyboard(page: Page, name: string) {
      for (const width of KEYBOARD_WIDTHS) {
        await page.setViewportSize({ width, height: 740 });
        await captureState(page, `keyboard-${width}-${name}`);
      }
    }

    test('setup', async ({ page }) => {
      await openHostApp(page, '/setup', { languageTag, isFreshInstall: true });
      await page.waitForLoadState('networkidle');
      await captureState(page, 'app-setup');
    });

    test('screens', async ({ page }) => {
      await openHostApp(page, '/', {
        languageTag,
        pairs: THREE_PAIRS.pairs,
        phrases: SAMPLE_PHRASES,
        usedLiveCount: 3,
      });
      await page.waitForLoadState('networkidle');
      await captureState(page, 'app-home');
      for (const name of SCREEN_NAMES) {
        await page.evaluate(
          (route) => window.sotto.services.inputMethod.openAppRoute(route),
          `/${name}`,
        );
        await captureState(page, `app-${name}`);
      }
    });

    test('keyboard', async ({ page }) => {
      await openPreview(page, { languageTag, downloadedLanguages: [], usedLiveCount: 20 });
      await typeText(page, 'see you at nine');
      await page.getByTestId('main-action').click();
      await captureKeyboard(page, 'model-missing');

      await page.evaluate(() => window.sotto.modelManager.startDownload('es'));
      await page.getByTestId('preview-text').waitFor();
      await captureKeyboard(page, 'compose');

      await pressModeTab(page, 'live');
      await captureKeyboard(page, 'live-limit');

      await pressModeTab(page, 'receive');
      await pressButton(
        page,
        await page.evaluate(() => window.sotto.i18n.t('keyboard.receive.paste')),
      );
      await captureKeyboard(page, 'receive');
    });

    test('selection sheet', async ({ page }) => {
      await openNotes(page, { languageTag });
      await openSheet(page);
      await page.getByTestId('notes-content').getByText('[es]').first().waitFor();
      await captureState(page, 'selection');
    });
  });
}
