import { pressButton, typeText } from './support/keyboard';
import { expect, getAppControl, openHostApp, test } from './support/preview';

test('a new user goes from a fresh install to a sent translation', async ({ page }) => {
  const pickSpanish = async () => {
    await page.getByRole('dialog').last().getByRole('textbox').fill('espa');
    await page.getByRole('radio', { name: /^Spanish/ }).click();
  };
  await openHostApp(page, '/', { isFreshInstall: true });

  await getAppControl(page, 'Enable').click();
  await getAppControl(page, 'Switch').click();
  await getAppControl(page, 'Choose').click();
  await pickSpanish();
  await getAppControl(page, 'Continue').click();
  await expect(page.getByText('No saved pairs')).toBeVisible();

  await page.getByTestId('pane-chat').click();
  await typeText(page, 'good morning');
  await pressButton(page, 'Translate');
  await pressButton(page, 'Insert');
  await expect(page.getByTestId('chat-field')).toHaveText('[es] Good morning');

  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByTestId('chat-history')).toContainText('[es] Good morning');
});
