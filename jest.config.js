const fake = (name) => `<rootDir>/test/support/phone/${name}.ts`;

const shared = {
  moduleNameMapper: {
    '^@/assets/(.*)$': '<rootDir>/assets/$1',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^(expo-(?:crypto|document-picker|file-system|secure-store))$': fake('$1'),
    '^@react-native-async-storage/async-storage$': fake('async-storage'),
    '^@react-native-community/netinfo$': fake('netinfo'),
    '^react-native-cloud-storage$': fake('cloud-storage'),
  },
  // Reading a global across Jest's sandbox makes signal processing many times slower.
  sandboxInjectedGlobals: ['Math'],
  setupFilesAfterEnv: [fake('clean-up')],
};

const onPhone = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/{src,test}/**/*.phone.test.{ts,tsx}'],
  ...shared,
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@?tamagui|@shopify|standard-navigation))',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,cli,bench,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.'],
      ...shared,
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
