import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { RuntimeProvider } from '@/contexts/runtime';

import { createFakeRuntime, type FakeRuntime, type Scenario } from '../../dev/scenario';

/** Renders the real routes at `initialUrl`. `renderRouter` switches Jest to fake timers. */
export async function renderHostApp(
  initialUrl: string,
  scenarioOrRuntime: Scenario | FakeRuntime = {},
): Promise<FakeRuntime> {
  const runtime =
    'services' in scenarioOrRuntime ? scenarioOrRuntime : createFakeRuntime(scenarioOrRuntime);
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
  });
  await act(async () => undefined);
  return runtime;
}
