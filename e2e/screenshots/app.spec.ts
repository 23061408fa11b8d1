import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { captureScreenshot, openHostApp, test } from '../support/preview';

const PRO: PreviewOptions = { purchaseState: 'active' };
const MAIN_ROUTES = {
  home: '/',
  settings: '/settings',
  setup: '/setup',
  themes: '/themes',
  voice: '/voice',
  upgrade: '/upgrade',
  privacy: '/privacy',
  'keyboard-settings': '/keyboard-settings',
};

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByTestId('app-content').getByRole('button', { name }).first().click();
}

async function captureRoute(page: Page, name: string, route: string, options?: PreviewOptions) {
  await openHostApp(page, route, options);
  await page.waitForLoadState('networkidle');
  await captureScreenshot(page, `app-${name}`);
}

test('setup', async ({ page }) => {
  await captureRoute(page, 'setup-fresh', '/', { isFreshInstall: true });
  await pressButton(page, 'Enable');
  await captureScreenshot(page, 'app-setup-enabled');
  await pressButton(page, 'Switch');
  await page.evaluate(() => (window.sotto.services.translator.downloadDelayMs = 60_000));
  await pressButton(page, 'Choose');
  await captureScreenshot(page, 'app-setup-picker');
  await page.getByRole('radio', { name: /^Arabic/ }).click();
  await captureScreenshot(page, 'app-setup-downloading');
  await page.evaluate(() => window.sotto.services.network.setState('offline'));
  await captureScreenshot(page, 'app-setup-offline');
  await page.evaluate(() => window.sotto.services.network.setState('metered'));
  await captureScreenshot(page, 'app-setup-failed');
  await page.evaluate(() => {
    window.sotto.services.translator.downloadedLanguages.add('es');
    window.sotto.services.device.focusHostApp();
  });
  await captureScreenshot(page, 'app-setup-complete');
});

test('home for a free user', async ({ page }) => {
  await captureRoute(page, 'home-free', '/', { usedLiveCount: 3 });
  await page.evaluate(() => {
    window.sotto.services.keyboardSetup.setStatus({ isEnabled: false });
    return window.sotto.modelManager.removeModel('es');
  });
  await captureScreenshot(page, 'app-home-notices');
  await captureRoute(page, 'home-empty', '/', { pairs: [], usedLiveCount: 20 });
});

test('home for a Pro user', async ({ page }) => {
  await captureRoute(page, 'home-pro', '/', {
    ...PRO,
    pairs: [
      ['en', 'es'],
      ['es', 'en'],
    ],
  });
  await pressButton(page, 'Swap languages');
  await captureScreenshot(page, 'app-home-duplicate');
  await captureRoute(page, 'home-auto', '/', { ...PRO, pairs: [['auto', 'ht']] });
  await page.evaluate(() => {
    window.sotto.services.network.setState('offline');
    window.sotto.services.clock.advanceDays(8);
  });
  await captureScreenshot(page, 'app-home-unverified');
  await pressButton(page, 'Upgrade');
  await captureScreenshot(page, 'app-upgrade-unverified');
});

test('themes and voice', async ({ page }) => {
  await captureRoute(page, 'themes-free', '/themes');
  await captureRoute(page, 'themes-pro', '/themes', { ...PRO, settings: { themeId: 'aurora' } });
  await captureRoute(page, 'voice-free', '/voice');
  await captureRoute(page, 'voice-pro', '/voice', {
    ...PRO,
    settings: { allowsOnlineRecognizer: true },
  });
});

test('upgrade results', async ({ page }) => {
  await captureRoute(page, 'upgrade-ready', '/upgrade');
  await pressButton(page, 'Restore');
  await captureScreenshot(page, 'app-upgrade-nothing-to-restore');
  for (const outcome of ['cancelled', 'pending'] as const) {
    await page.evaluate(
      (value) => (window.sotto.services.billing.purchaseOutcome = value),
      outcome,
    );
    await pressButton(page, /^Buy/);
    await captureScreenshot(page, `app-upgrade-${outcome}`);
  }
  for (const state of ['active', 'expired'] as const) {
    await page.evaluate((value) => window.sotto.services.billing.setState(value), state);
    await captureScreenshot(page, `app-upgrade-${state}`);
  }
});

test('upgrade without the store', async ({ page }) => {
  await openHostApp(page, '/');
  await page.evaluate(() => (window.sotto.services.billing.isAvailable = false));
  await pressButton(page, 'Upgrade');
  await captureScreenshot(page, 'app-upgrade-unavailable');
  await page.evaluate(() => (window.sotto.services.billing.delayMs = 60_000));
  await pressButton(page, 'Retry');
  await captureScreenshot(page, 'app-upgrade-loading');
  await captureRoute(page, 'upgrade-offline', '/upgrade', { networkState: 'offline' });
});

test('privacy', async ({ page }) => {
  await captureRoute(page, 'privacy', '/privacy');
  await page.getByRole('button', { name: /^Clear phrase/ }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'app-privacy-end');
  await pressButton(page, /^Clear phrase/);
  await captureScreenshot(page, 'app-privacy-confirm');
});

test('settings', async ({ page }) => {
  await captureRoute(page, 'settings', '/settings');
  await pressButton(page, /^Keyboard/);
  await captureScreenshot(page, 'app-keyboard-settings');
  await page.getByText('The layout follows').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'app-keyboard-settings-end');
  await pressButton(page, /^English, QWERTY/);
  await captureScreenshot(page, 'app-keyboard-layouts');
});

test('help, licenses and not found', async ({ page }) => {
  await captureRoute(page, 'help', '/help');
  await captureRoute(page, 'not-found', '/missing');
  await captureRoute(page, 'licenses', '/licenses');
  await pressButton(page, /^IPADIC/);
  await captureScreenshot(page, 'app-licenses-notice');
});

for (const [sizeName, viewport] of Object.entries({
  narrow: { width: 320, height: 640 },
  landscape: { width: 740, height: 360 },
})) {
  for (const [name, route] of Object.entries(MAIN_ROUTES)) {
    test(`${name} in a ${sizeName} window`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await captureRoute(page, `${name}-${sizeName}`, route, { isFreshInstall: name === 'setup' });
    });
  }
}
