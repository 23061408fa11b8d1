const { transformIgnorePatterns } = require('jest-expo/android/jest-preset');

const moduleNameMapper = {
  '\\.css$': '<rootDir>/test/setup/emptyModule.js',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@modules/(.*)$': '<rootDir>/modules/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};
const nodeDirectories = [
  'src/domain',
  'src/persistence',
  'src/styles',
  'src/locales',
  'scripts',
  'bench',
];
const modulePathIgnorePatterns = ['<rootDir>/android', '<rootDir>/dev/dist-web', '<rootDir>/dist'];

module.exports = {
  // The first render of a test file transforms React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: nodeDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'android' } }],
      },
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    {
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [
        '/node_modules/',
        ...nodeDirectories.map((directory) => `<rootDir>/${directory}/`),
      ],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/setup/setupAndroid.ts'],
      // Metro compiles the bottom sheet from source. Its CommonJS build has no worklets.
      moduleNameMapper: {
        ...moduleNameMapper,
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      },
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('|expo|', '|expo|@gorhom/bottom-sheet|'),
      ),
      modulePathIgnorePatterns,
    },
  ],
};
