const aliasMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{screens,services}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPhone.ts'],
    moduleNameMapper: {
      ...aliasMapper,
      // Metro compiles this source file; the prebuilt one has no worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/tests/unit/**/*.test.ts'],
      moduleNameMapper: aliasMapper,
    },
    '<rootDir>/server/jest.config.js',
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
