import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../support/advanceTime';
import { pressControl } from '../support/pressControl';
import { renderKeyboard } from '../support/renderKeyboard';

test('check 12: with Pro, the Phrases panel shows and inserts the French translation', async () => {
  const { inputMethod } = await renderKeyboard({
    purchaseState: 'active',
    pairs: [['en', 'fr']],
    downloadedLanguages: ['fr'],
    phrases: [{ text: 'Thank you so much!', category: 'Greetings' }],
  });
  await pressControl('Phrases');
  await advanceTime(1000);

  fireEvent.press(screen.getByText('[fr] Thank you so much!'));

  expect(inputMethod.getFieldText()).toBe('[fr] Thank you so much!');
});
