import { screen } from '@testing-library/react-native';

import { createFakeRuntime } from '../../dev/scenario';
import { pressControl } from '../support/pressControl';
import { renderHostApp } from '../support/renderHostApp';
import { pressMainAction, renderKeyboard, typeText } from '../support/renderKeyboard';

test('check 3: offline, Translate and Insert put the Spanish text in the field', async () => {
  const { inputMethod } = await renderKeyboard({ networkState: 'offline' });

  await typeText('good morning');
  await pressMainAction('Translate');
  await pressMainAction('Insert');

  expect(inputMethod.getFieldText()).toBe('[es] Good morning');
});

test('check 4: a missing model shows a banner whose link leads to its download', async () => {
  const runtime = createFakeRuntime({ downloadedLanguages: [] });
  const { inputMethod, translator } = await renderKeyboard(runtime);
  await typeText('good morning');
  await pressMainAction('Translate');
  expect(screen.getByText('Model missing')).toBeOnTheScreen();

  await pressControl('Download');
  await renderHostApp(inputMethod.openedRoutes[0], runtime);
  await pressControl(/Download Spanish/);

  expect(translator.downloadedLanguages).toContain('es');
});
