import { pressButton, typeText } from './support/keyboard';
import { expect, openHostApp, test } from './support/preview';

test('a new user goes from a fresh install to a sent translation', async ({ page }) => {
  const pressAppButton = (name: string | RegExp) =>
    page.getByTestId('app-content').getByRole('button', { name, exact: true }).click();
  const pickSpanish = async () => {
    await page.getByRole('dialog').last().getByRole('textbox').fill('espa');
    await page.getByRole('radio', { name: /^Spanish/ }).click();
  };
  await openHostApp(page, '/', { isFreshInstall: true });

  await pressAppButton('Enable');
  await pressAppButton('Switch');
  await pressAppButton('Choose');
  await pickSpanish();
  await pressAppButton('Continue');
  await expect(page.getByText('No saved pairs')).toBeVisible();

  await page.getByTestId('pane-chat').click();
  await typeText(page, 'good morning');
  await pressButton(page, 'Translate');
  await pressButton(page, 'Insert');
  await expect(page.getByTestId('chat-field')).toHaveText('[es] Good morning');

  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByTestId('chat-history')).toContainText('[es] Good morning');
});
