module.exports = {
  displayName: 'server',
  rootDir: '..',
  testMatch: ['<rootDir>/tests/server/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};
