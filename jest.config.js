const ROOTS = ['src', 'dev', 'test'].map((folder) => `<rootDir>/${folder}`);

function transformFor(platform) {
  return { '\\.[jt]sx?$': ['<rootDir>/test/transform.js', { platform }] };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ROOTS,
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/seedProperties.ts'],
      transform: transformFor(),
      transformIgnorePatterns: ['/node_modules/(?!modern-tar)'],
      // Looking up a global is slow in Jest's sandbox, and the property tests do little else.
      sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'String', 'Uint8Array'],
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      roots: ROOTS,
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/setupNative.ts'],
      transform: transformFor(platform),
      transformIgnorePatterns: require(
        `jest-expo/${platform}/jest-preset`,
      ).transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(modern-tar|')),
    })),
  ],
};
