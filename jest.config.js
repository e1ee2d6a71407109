const sharedOptions = {
  roots: ['<rootDir>/tests'],
  moduleNameMapper: {
    '^~/(.*)$': '<rootDir>/src/$1',
    '^~(dev|tests)/(.*)$': '<rootDir>/$1/$2',
    // Jest 29 cannot resolve this package export.
    '^chrono-node/en$':
      '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en',
    // The precompiled build is not transformed by the worklets Babel plugin.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/(ReanimatedSwipeable)$':
      'react-native-gesture-handler/src/components/$1',
  },
};

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: ['**/*.spec.ts'],
  testPathIgnorePatterns: ['<rootDir>/tests/services/platform/'],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.spec.tsx', '**/tests/services/platform/**/*.spec.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [nodeProject, ...['ios', 'android'].map(createPlatformProject)],
};
