import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { openPreview } from './preview';

export const NOTE_TEXT = 'The train leaves at 7:45 from platform 2.';
export const LONG_NOTE_TEXT = `${NOTE_TEXT} `.repeat(40) + 'See you there!';

export async function openNotes(page: Page, options: PreviewOptions = {}) {
  await openPreview(page, { ...options, pane: 'notes' });
  await page.getByTestId('note-text').waitFor();
}

export async function openSheet(page: Page, text = NOTE_TEXT, isEditable = true) {
  await page.evaluate((selection) => window.sotto.services.selectionHost.openSheet(selection), {
    text,
    isEditable,
  });
}

export function getSheetButton(page: Page, name: string) {
  return page.getByTestId('notes-content').getByRole('button', { name, exact: true }).last();
}
