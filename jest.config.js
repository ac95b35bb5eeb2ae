const expoPreset = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
  '@react-native-async-storage',
  '@shopify/flash-list',
  'fast-check',
  'pure-rand',
].join('|');

const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
);

const modulePathIgnorePatterns = ['<rootDir>/build/'];

// *.test.ts files import no React Native and run once. *.test.tsx files run on both platforms.
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/failOnConsoleWarnings.ts'],
  transformIgnorePatterns,
  modulePathIgnorePatterns,
};

const platformProjects = ['android', 'ios'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  // Animations and toasts advance only inside act(), and no frame callback outlives its test file.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/failOnConsoleWarnings.ts', '<rootDir>/test/setup.ts'],
  transformIgnorePatterns,
  modulePathIgnorePatterns,
}));

module.exports = {
  testTimeout: 120000,
  // Each UI test file loads the whole app, so a worker is restarted before its heap grows large.
  workerIdleMemoryLimit: '800MB',
  projects: [nodeProject, ...platformProjects],
};
