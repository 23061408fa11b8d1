import { AppState } from 'react-native';

import { mmkvStorage } from './mmkvStorage';

const mockFactory = { createMMKV: jest.fn(() => ({})), initializeMMKV: jest.fn() };

// Metro bundles the library's source. These run its device code on a stand-in for the native factory.
jest.mock('react-native-mmkv', () => jest.requireActual('react-native-mmkv/src'));
jest.mock('react-native-mmkv/src/isTest', () => ({ isTest: () => false }));
jest.mock('react-native-mmkv/src/getMMKVFactory', () => ({ getMMKVFactory: () => mockFactory }));

test('opens an instance that recovers the valid records of a corrupt file', () => {
  mmkvStorage.openInstance('phrases');

  expect(mockFactory.createMMKV).toHaveBeenCalledWith({
    id: 'phrases',
    recoveryStrategy: 'recover-on-error',
  });
});

test('leaves no AppState listener that could use an instance after its deletion', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');

  mmkvStorage.openInstance('phrases');

  expect(addEventListener).not.toHaveBeenCalled();
});
