import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/advanceTime';
import { pressControl } from '../support/pressControl';
import { renderKeyboard, simulate, typeText } from '../support/renderKeyboard';

const LIMIT_TITLE = 'Daily Live limit reached';

test('check 5: a free user is blocked after 20 uses, until the next day', async () => {
  const { clock, inputMethod } = await renderKeyboard({ usedLiveCount: 20 });
  await pressControl('Live', 'tab');
  expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();

  await simulate(() => clock.advanceDays(1));
  await simulate(() => inputMethod.focusField());
  await pressControl('Live', 'tab');
  await typeText('hello');
  await advanceTime(400);

  expect(screen.getByText('[es] Hello')).toBeOnTheScreen();
});

test('check 6: a Pro user opens Live 30 times in one day and is never blocked', async () => {
  const { inputMethod } = await renderKeyboard({ purchaseState: 'active' });

  for (let activation = 0; activation < 30; activation += 1) {
    await simulate(() => inputMethod.focusField());
    await pressControl('Live', 'tab');

    expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected();
    expect(screen.queryByText(LIMIT_TITLE)).toBeNull();
  }
});
