import type { Page } from '@playwright/test';

/** Touches the middle of a key. The grid's own view receives every pointer. */
export async function tapKey(page: Page, keyId: string) {
  const box = await page.getByTestId(`key-${keyId}`).boundingBox();
  if (!box) throw new Error(`Key ${keyId} is not visible`);
  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
}

/** `text` holds lowercase letters and spaces, and the punctuation of the letter page. */
export async function typeText(page: Page, text: string) {
  for (const character of text) await tapKey(page, character === ' ' ? 'space' : character);
}

export function getKeyboard(page: Page) {
  return page.getByTestId('keyboard');
}

export async function pressButton(page: Page, name: string) {
  await getKeyboard(page).getByRole('button', { name, exact: true }).first().click();
}

export async function pressTab(page: Page, name: string) {
  await getKeyboard(page).getByRole('tab', { name }).click();
}

export function getFieldText(page: Page) {
  return page.evaluate(() => window.sotto.services.inputMethod.getFieldText());
}
