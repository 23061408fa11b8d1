import { pressControl } from '@test/support/pressControl';
import { renderSelection } from '@test/support/renderSelection';
import { screen } from '@testing-library/react-native';

import { createFakeRuntime } from '../../dev/scenario';

jest.useFakeTimers();

test('check 7: the sheet translates a selection, and Replace writes it to the field', async () => {
  const { selectionHost } = await renderSelection(createFakeRuntime(), {
    text: 'good morning',
    isEditable: true,
  });
  expect(screen.getByText('good morning')).toBeOnTheScreen();
  expect(screen.getByText('[es] good morning')).toBeOnTheScreen();

  await pressControl('Replace');

  expect(selectionHost.store.getState()).toMatchObject({
    text: '[es] good morning',
    isSheetOpen: false,
  });
});
