import type { Page } from '@playwright/test';

import {
  clickKeys,
  DISTINCT_LAYOUTS,
  getKeyCenter,
  holdKey,
  openKeyGrid,
  showLayout,
} from './support/keyGrid';
import { expect, test } from './support/preview';

async function expectFieldText(page: Page, expectedText: string) {
  await expect
    .poll(() => page.evaluate(() => window.sotto.services.inputMethod.getFieldText()))
    .toBe(expectedText);
}

/** Returns the labels whose text extends past the visible part of their key. */
function findOverflowingLabels(page: Page) {
  return page.getByTestId('key-grid').evaluate((grid) =>
    [...grid.querySelectorAll('[role=button] > * > [dir]')].flatMap((label) => {
      const range = document.createRange();
      range.selectNodeContents(label);
      const text = range.getBoundingClientRect();
      const key = label.parentElement!.getBoundingClientRect();
      return text.left < key.left || text.right > key.right ? [label.textContent] : [];
    }),
  );
}

test('a long press and a slide type an alternate', async ({ page }) => {
  await openKeyGrid(page);
  const { x, y } = await holdKey(page, 'e');
  await page.getByTestId('alternates-popup').waitFor();
  await page.mouse.move(x + 36, y - 40, { steps: 4 });
  await page.mouse.up();

  await expectFieldText(page, 'è');
});

test('a drag on the space bar moves the cursor', async ({ page }) => {
  await openKeyGrid(page);
  await clickKeys(page, 'a', 'c');
  const { x, y } = await holdKey(page, 'space');
  await page.mouse.move(x - 28, y, { steps: 4 });
  await page.mouse.up();
  await clickKeys(page, 'b');

  await expectFieldText(page, 'abc');
});

test('holding Backspace deletes repeatedly', async ({ page }) => {
  await openKeyGrid(page);
  await clickKeys(page, ...'hello');
  await holdKey(page, 'backspace');

  await expectFieldText(page, '');
});

test('keys keep their order in a right-to-left interface', async ({ page }) => {
  await openKeyGrid(page);
  await page.evaluate(() => window.sotto.i18n.changeLanguage('ar'));

  expect((await getKeyCenter(page, 'q')).x).toBeLessThan((await getKeyCenter(page, 'p')).x);
});

test('every label lies within its key at 320 dp', async ({ page }) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 640 });
  await openKeyGrid(page);
  const overflowingLabels = [];
  for (const layout of DISTINCT_LAYOUTS) {
    await showLayout(page, layout);
    for (const keyId of ['shift', 'symbols', 'moreSymbols', 'letters']) {
      overflowingLabels.push(...(await findOverflowingLabels(page)));
      await clickKeys(page, keyId);
    }
  }

  expect(overflowingLabels).toEqual([]);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a tap types one letter', async ({ page }) => {
    await openKeyGrid(page);
    for (const keyId of 'hi') {
      const { x, y } = await getKeyCenter(page, keyId);
      await page.touchscreen.tap(x, y);
    }

    await expectFieldText(page, 'hi');
  });

  test('overlapping touches type in the order of pressing', async ({ page }) => {
    await openKeyGrid(page);
    const first = { id: 0, ...(await getKeyCenter(page, 'a')) };
    const second = { id: 1, ...(await getKeyCenter(page, 'b')) };
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [first] });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [first, second],
    });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [second] });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expectFieldText(page, 'ab');
  });
});
