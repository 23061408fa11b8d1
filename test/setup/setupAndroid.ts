import 'react-native-gesture-handler/jestSetup';

// Without Nitro, MMKV keeps its instances in memory.
jest.mock('react-native-nitro-modules', () => ({}));
// expo-router/testing-library installs this incomplete mock; the real module runs under Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The test renderer has no native views, and a sheet's scroll view warns if it finds no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
