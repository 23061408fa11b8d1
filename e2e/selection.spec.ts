import { expect, test } from './support/preview';
import {
  getSheetButton,
  LONG_NOTE_TEXT,
  NOTE_TEXT,
  openNotes,
  openSheet,
} from './support/selection';

test('Replace writes the translation to the note and closes the sheet', async ({ page }) => {
  await openNotes(page);
  await getSheetButton(page, 'Translate selection').click();

  await getSheetButton(page, 'Replace').click();

  await expect(page.getByTestId('note-text')).toHaveValue(`[es] ${NOTE_TEXT}`);
  await expect(getSheetButton(page, 'Replace')).toBeHidden();
});

test('a tap on the backdrop closes the sheet', async ({ page }) => {
  await openNotes(page);
  await openSheet(page);
  await getSheetButton(page, 'Copy').click({ trial: true });

  await page.mouse.click(180, 60);

  await expect(getSheetButton(page, 'Copy')).toBeHidden();
});

test('a searched language downloads and translates inside the sheet', async ({ page }) => {
  await openNotes(page);
  await openSheet(page);

  await getSheetButton(page, 'Translate to Spanish').click();
  await page.getByTestId('notes-content').getByLabel('Search 59 languages').fill('francais');
  await page.getByRole('radio', { name: /^French/ }).click();
  await getSheetButton(page, 'Download').click();

  await expect(page.getByText(`[fr] ${NOTE_TEXT}`)).toBeInViewport();
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 740, height: 360 },
]) {
  test(`a long text scrolls between fixed controls at ${viewport.width} dp`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openNotes(page);
    await openSheet(page, LONG_NOTE_TEXT);
    await getSheetButton(page, 'Replace').click({ trial: true });

    const attribution = page.getByTestId('notes-content').getByText(/Google Translate/);
    await attribution.scrollIntoViewIfNeeded();

    await expect(attribution).toBeInViewport();
    await expect(getSheetButton(page, 'Swap languages')).toBeInViewport({ ratio: 1 });
    await expect(getSheetButton(page, 'Replace')).toBeInViewport({ ratio: 1 });
  });
}
