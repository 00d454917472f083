const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
  // The React Native export condition resolves axios to its browser build, which has no
  // http adapter.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
};

module.exports = {
  // With a cold cache, the first test of a screen transforms the whole app.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedOptions,
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['\\.android\\.test\\.'],
    },
    { ...sharedOptions, preset: 'jest-expo/android', testMatch: ['**/*.android.test.ts?(x)'] },
  ],
};
