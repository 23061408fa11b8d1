import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { LANGUAGE_CODES } from '../../src/constants/languages';
import type { KeyboardLayout } from '../../src/domain/layouts/keyboardLayout';
import { getLayoutOptions } from '../../src/domain/layouts/layoutRegistry';
import { openPreview } from './preview';

/** Every layout that differs from all earlier ones in its letter keys. */
export const DISTINCT_LAYOUTS = LANGUAGE_CODES.flatMap((code) => getLayoutOptions(code)).filter(
  (layout, index, layouts) =>
    layouts.findIndex(
      (other) => other.rows.join() === layout.rows.join() && other.id === layout.id,
    ) === index,
);

/** Opens the demo chat with keys that type into its field, in lower case and uncorrected. */
export async function openKeyGrid(page: Page, settings: PreviewOptions['settings'] = {}) {
  await openPreview(page, {
    settings: {
      messageFieldMode: 'direct',
      hasAutoCapitalization: false,
      hasAutocorrect: false,
      ...settings,
    },
  });
  await page.getByTestId('key-grid').waitFor();
}

export async function showLayout(page: Page, { languageCode, id }: KeyboardLayout) {
  await page.evaluate(
    ([sourceLang, layoutId]) => {
      const { stores, services } = window.sotto;
      const targetLang = sourceLang === 'en' ? 'es' : 'en';
      const createdAt = services.clock.getNow().toISOString();
      stores.settings.saveChanges({ layoutByLang: { [sourceLang]: layoutId } });
      stores.pairs.saveRecords([{ id: 'pair-0', sourceLang, targetLang, position: 0, createdAt }]);
      services.inputMethod.focusField();
    },
    [languageCode, id] as const,
  );
}

export async function getKeyCenter(page: Page, keyId: string) {
  const box = await page.getByTestId(`key-${keyId}`).first().boundingBox();
  if (!box) throw new Error(`No visible key has the id ${keyId}`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts the mouse down on a key and returns the point. */
export async function holdKey(page: Page, keyId: string) {
  const point = await getKeyCenter(page, keyId);
  await page.mouse.move(point.x, point.y);
  await page.mouse.down();
  return point;
}

export async function clickKeys(page: Page, ...keyIds: string[]) {
  for (const keyId of keyIds) {
    await holdKey(page, keyId);
    await page.mouse.up();
  }
}
