import { observable } from 'react-native-css-interop/dist/runtime/observable';

test('a view that reads a color token at each render subscribes to it once, after patching', () => {
  const colorToken = observable('#000000');
  const effect = { run: () => undefined, dependencies: new Set() };

  colorToken.get(effect);
  colorToken.get(effect);

  expect(effect.dependencies.size).toBe(1);
});
