import { test as baseTest, expect, type Page } from '@playwright/test';

import { PREVIEW_OPTIONS_KEY, type PreviewOptions } from '../../dev/preview/previewOptions';

export { expect };

/** Fails a test during which the page logs an error or a warning, or throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    // Keeps a development server from reloading the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens the preview in the given state. Afterwards, `window.sotto` is its runtime with the fakes. */
export async function openPreview(page: Page, options: PreviewOptions = {}, route = '/') {
  await page.addInitScript(
    ([key, value]) => sessionStorage.setItem(key, value),
    [PREVIEW_OPTIONS_KEY, JSON.stringify(options)],
  );
  await page.goto(route);
  await page.getByTestId('pane-chat').waitFor({ timeout: 60_000 });
}

/** Opens the host app at `route`. */
export async function openHostApp(page: Page, route: string, options: PreviewOptions = {}) {
  await openPreview(page, { ...options, pane: 'app' }, route);
}

export function getAppControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' = 'button',
) {
  return page.getByTestId('app-content').getByRole(role, { name, exact: true });
}

const ANIMATION_DURATION_MS = 600;

export async function captureScreenshot(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });
}
