const project = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|expo[^/]*|@expo|@gorhom|@invertase|@notifee|lucide-react-native|@reduxjs|immer|react-redux|@tanstack)/)',
  ],
};

// The preset resolves iOS modules. This project renders the entry points with Android's.
const androidProject = {
  ...project,
  displayName: 'android',
  haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
  testMatch: ['**/entryPoints.test.js'],
};

// With an empty cache, the first test of a file includes the transform of lazily loaded modules.
module.exports = {testTimeout: 180000, projects: [project, androidProject]};
