import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { advanceTime } from '@test/support/advanceTime';
import { pressControl } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

test('check 1: after setup on a fresh install, all steps are ticked and Home has no pairs', async () => {
  await renderHostApp('/', { isFreshInstall: true });
  expect(screen.queryByText('Done')).toBeNull();

  await pressControl('Enable');
  await pressControl('Switch');
  await pressControl('Choose');
  await advanceTime(1000);
  fireEvent.changeText(screen.getByLabelText('Search 59 languages'), 'spanish');
  await pressControl(/^Spanish/, 'radio');
  expect(screen.getAllByText('Done')).toHaveLength(3);

  await pressControl('Continue');
  expect(screen).toHavePathname('/');
  expect(screen.getByText('No saved pairs')).toBeOnTheScreen();
});
