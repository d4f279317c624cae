module.exports = {
  testRegex: 'src/__tests__/browser/.*\\.test\\.ts$',
  transform: { '\\.ts$': 'babel-jest' },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  testTimeout: 120_000,
};
