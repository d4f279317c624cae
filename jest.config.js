const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const pureFolders = '<rootDir>/src/__tests__/(core|scripts)/';

module.exports = {
  // The first render of the router compiles the whole app.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'core',
      testRegex: 'src/__tests__/(core|scripts)/.*\\.test\\.ts$',
      transform: { '\\.[jt]sx?$': 'babel-jest' },
      moduleNameMapper,
      setupFiles: ['<rootDir>/src/__tests__/support/seed.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testRegex: 'src/__tests__/.*\\.test\\.tsx?$',
      testPathIgnorePatterns: [pureFolders, '<rootDir>/src/__tests__/browser/'],
      moduleNameMapper: {
        ...moduleNameMapper,
        // Its source, as Metro takes it: Babel finds no worklets in the compiled copy.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
      },
      setupFiles: [
        '<rootDir>/src/__tests__/support/seed.ts',
        '<rootDir>/src/__tests__/support/native-mocks.ts',
      ],
    },
  ],
};
