import type { Page } from '@playwright/test';

import { LANGUAGE_CODES, type LanguageCode, type SourceLanguage } from '../src/constants/languages';
import {
  chooseLanguage,
  clickSheetButton,
  createPhrases,
  dragVertically,
  expectSheetCount,
  getTopSheet,
  SAMPLE_PHRASES,
  THREE_PAIRS,
} from './support/lists';
import { expect, getAppControl, openHostApp, test } from './support/preview';

const ROW_HEIGHT = 59;

function getTargetLanguages(page: Page) {
  return page.evaluate(() => window.sotto.stores.pairs.getState().map((pair) => pair.targetLang));
}

function getPhrases(page: Page) {
  return page.evaluate(() =>
    window.sotto.stores.phrases.getState().map(({ text, category }) => ({ text, category })),
  );
}

function getPhraseField(page: Page) {
  return getTopSheet(page).getByRole('textbox', { name: 'Phrase' });
}

async function scrollUntilRendered(page: Page, text: string) {
  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(page.getByTestId('app-content').getByText(text)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

const DISMISSALS = {
  'its Close button': (page: Page) => clickSheetButton(page, 'Close'),
  async 'the backdrop'(page: Page) {
    await getTopSheet(page).hover();
    // Unlike a click at a coordinate, this waits until the top backdrop receives pointer events.
    const backdrops = page.locator('[aria-label="Close"]:not([role="dialog"] *)');
    await backdrops.last().click({ position: { x: 180, y: 36 } });
  },
  async 'a swipe'(page: Page) {
    await dragVertically(page, getTopSheet(page).getByRole('heading'), 280);
    await page.mouse.up();
  },
};

test.describe('sheets', () => {
  for (const [name, dismissSheet] of Object.entries(DISMISSALS)) {
    test(`a sheet closes by ${name} and opens again`, async ({ page }) => {
      await openHostApp(page, '/pairs', THREE_PAIRS);
      await getAppControl(page, 'Add pair').click();

      await dismissSheet(page);
      await expectSheetCount(page, 0);
      await getAppControl(page, 'Add pair').click();

      await expect(getAppControl(page, 'Save')).toBeInViewport();
    });

    test(`typed text survives a dismissal by ${name}`, async ({ page }) => {
      await openHostApp(page, '/phrases');
      await getAppControl(page, 'New phrase').click();
      await getPhraseField(page).fill('See you at nine');

      await dismissSheet(page);
      await clickSheetButton(page, 'Keep editing');

      await expect(getPhraseField(page)).toHaveValue('See you at nine');
      await expect(getPhraseField(page)).toBeInViewport();
    });
  }

  test('closing a stacked sheet leaves the one below it open', async ({ page }) => {
    await openHostApp(page, '/pairs?add=1', THREE_PAIRS);
    await clickSheetButton(page, /^Translate to/);
    await expectSheetCount(page, 2);

    await DISMISSALS['the backdrop'](page);

    await expectSheetCount(page, 1);
    await expect(getAppControl(page, 'Save')).toBeInViewport();
  });

  test('confirming in a stacked sheet closes both', async ({ page }) => {
    await openHostApp(page, '/pairs', THREE_PAIRS);
    await getAppControl(page, 'Edit English to Japanese').click();
    await clickSheetButton(page, 'Delete pair');

    await clickSheetButton(page, 'Delete');

    await expectSheetCount(page, 0);
    expect(await getTargetLanguages(page)).toEqual(['es', 'en']);
  });

  test('the field of a new phrase takes the focus', async ({ page }) => {
    await openHostApp(page, '/phrases');

    await getAppControl(page, 'New phrase').click();

    await expect(getPhraseField(page)).toBeFocused();
  });

  test('a sheet stays usable after rotation', async ({ page }) => {
    await openHostApp(page, '/phrases');
    await getAppControl(page, 'New phrase').click();
    await getPhraseField(page).fill('See you at nine');
    await getAppControl(page, 'Save').hover();

    await page.setViewportSize({ width: 740, height: 360 });
    await expect(getTopSheet(page).getByRole('textbox', { name: 'Category' })).toBeInViewport();
    await clickSheetButton(page, 'Save');

    await expect(getAppControl(page, 'See you at nine')).toBeVisible();
  });

  test('a double tap on Save adds one phrase', async ({ page }) => {
    await openHostApp(page, '/phrases');
    await getAppControl(page, 'New phrase').click();
    await getPhraseField(page).pressSequentially('See you at nine');

    await getAppControl(page, 'Save').dblclick();

    await expectSheetCount(page, 0);
    expect(await getPhrases(page)).toEqual([{ text: 'See you at nine', category: '' }]);
  });
});

test.describe('pairs', () => {
  test('a new pair leads to the download of its model', async ({ page }) => {
    await openHostApp(page, '/pairs?add=1', { pairs: [], networkState: 'metered' });
    await chooseLanguage(page, 'to', 'German');
    await clickSheetButton(page, 'Save');

    await expect(page.getByText('Download German?')).toBeInViewport();
    await clickSheetButton(page, 'Download');
    await expect(page.getByText('Download on mobile data?')).toBeInViewport();
    await clickSheetButton(page, 'Download');

    await expect(page.getByText('Active · ready offline')).toBeVisible();
  });

  test('dragging reorders the pairs', async ({ page }) => {
    await openHostApp(page, '/pairs', THREE_PAIRS);

    await dragVertically(
      page,
      getAppControl(page, 'Reorder English to Spanish'),
      2 * ROW_HEIGHT - 9,
    );
    await page.mouse.up();

    await expect.poll(() => getTargetLanguages(page)).toEqual(['ja', 'en', 'es']);
  });

  test('a row returns to its index if the move cannot be saved', async ({ page }) => {
    await openHostApp(page, '/pairs', THREE_PAIRS);
    await page.evaluate(() => (window.sotto.services.storage.isFailing = true));
    const handle = getAppControl(page, 'Reorder English to Spanish');
    const initialBox = await handle.boundingBox();

    await dragVertically(page, handle, ROW_HEIGHT + 9);
    await page.mouse.up();

    await expect(page.getByText(/^Couldn’t save/)).toBeVisible();
    await expect.poll(() => handle.boundingBox()).toEqual(initialBox);
  });

  test('the last of 100 pairs can be reached', async ({ page }) => {
    const pairs = (['en', 'auto'] as const)
      .flatMap((source) =>
        LANGUAGE_CODES.map((target): [SourceLanguage, LanguageCode] => [source, target]),
      )
      .filter(([source, target]) => source !== target)
      .slice(-100);
    await openHostApp(page, '/pairs', { purchaseState: 'active', pairs });

    await scrollUntilRendered(page, 'Auto-detect → Welsh');
    await getAppControl(page, 'Edit Auto-detect to Welsh').click();

    await expect(getAppControl(page, 'Translate to: Welsh')).toBeVisible();
  });
});

test.describe('phrases', () => {
  test('dragging reorders the phrases of a category', async ({ page }) => {
    await openHostApp(page, '/phrases', { phrases: SAMPLE_PHRASES });

    await dragVertically(page, getAppControl(page, 'Reorder Good morning!'), ROW_HEIGHT - 9);
    await page.mouse.up();

    const [first, second, ...rest] = SAMPLE_PHRASES;
    await expect.poll(() => getPhrases(page)).toEqual([second, first, ...rest]);
  });

  test('dragging past a header changes the category', async ({ page }) => {
    await openHostApp(page, '/phrases', { phrases: SAMPLE_PHRASES });

    await dragVertically(page, getAppControl(page, 'Reorder I am on my way'), -50);
    await page.mouse.up();

    await expect
      .poll(() => getPhrases(page))
      .toContainEqual({ text: 'I am on my way', category: 'Greetings' });
  });

  for (const category of ['', 'Trip 0']) {
    test(`a long list scrolls to a phrase added to the category "${category}"`, async ({
      page,
    }) => {
      await openHostApp(page, '/phrases', { phrases: createPhrases(120) });
      await getAppControl(page, 'New phrase').click();
      await getPhraseField(page).fill('See you at nine');
      await getTopSheet(page).getByRole('textbox', { name: 'Category' }).fill(category);

      await clickSheetButton(page, 'Save');

      await expect(getAppControl(page, 'See you at nine')).toBeInViewport({ ratio: 1 });
    });
  }

  test('of 1,000 phrases, only those near the viewport are translated', async ({ page }) => {
    await openHostApp(page, '/phrases', { purchaseState: 'active', phrases: createPhrases(1000) });

    await scrollUntilRendered(page, '[es] See you at gate 49');

    const translatedCount = await page.evaluate(
      () => window.sotto.services.translator.translatedTexts.length,
    );
    expect(translatedCount).toBeLessThan(500);
  });
});

test('the Models screen shows the requested language without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 740, height: 360 });

  await openHostApp(page, '/models?language=vi');

  await expect(getAppControl(page, 'Download Vietnamese')).toBeInViewport({ ratio: 1 });
});
