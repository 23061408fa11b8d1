import { act, screen } from '@testing-library/react-native';

import { selectActivePair, selectKeyboardTheme } from '@/contexts/runtimeSelectors';
import { DEFAULT_THEME } from '@/styles/themes';

import { pressControl } from '../support/pressControl';
import { renderHostApp } from '../support/renderHostApp';
import { PRO_WITH_THREE_PAIRS } from '../support/threePairsScenario';

test('check 2: a free user with one pair gets the upsell and no second pair', async () => {
  const { stores } = await renderHostApp('/pairs');

  await pressControl('Add pair');

  expect(screen.getByText('More pairs with Pro')).toBeOnTheScreen();
  expect(screen.queryByText('New pair')).toBeNull();
  expect(stores.pairs.getState()).toHaveLength(1);
});

describe('check 11: when Pro expires with three pairs', () => {
  async function expirePro() {
    const runtime = await renderHostApp('/pairs', {
      ...PRO_WITH_THREE_PAIRS,
      settings: { activePairId: 'pair-2', themeId: 'aurora' },
    });
    await act(async () => runtime.services.billing.setState('expired'));
    return runtime;
  }

  test('only the first pair can be selected', async () => {
    const runtime = await expirePro();

    await pressControl('English to French, Needs Pro');

    expect(screen.getByText('More pairs with Pro')).toBeOnTheScreen();
    expect(selectActivePair(runtime)?.targetLang).toBe('es');
  });

  test('the other pairs cannot be edited or reordered', async () => {
    await expirePro();

    expect(screen.getAllByLabelText(/^(Edit|Reorder) /)).toEqual([
      screen.getByLabelText('Edit English to Spanish'),
    ]);
  });

  test('the theme reverts', async () => {
    expect(selectKeyboardTheme(await expirePro())).toBe(DEFAULT_THEME);
  });

  test('renewing restores the active pair and the theme', async () => {
    const runtime = await expirePro();

    await act(async () => runtime.services.billing.setState('active'));

    expect(screen.getByRole('radio', { name: /^English to German/ })).toBeChecked();
    expect(selectKeyboardTheme(runtime).id).toBe('aurora');
  });
});
