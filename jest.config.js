const moduleNameMapper = { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' };

const onPhone = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/{src,test}/**/*.phone.test.{ts,tsx}'],
  moduleNameMapper,
  transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|@?tamagui|@shopify|standard-navigation))'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,cli,bench,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.'],
      moduleNameMapper,
      // Reading a global across Jest's sandbox makes signal processing many times slower.
      sandboxInjectedGlobals: ['Math'],
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
