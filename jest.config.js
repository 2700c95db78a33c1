module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  testTimeout: 60000,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|expo[^/]*|@expo|@gorhom|@invertase|@notifee|lucide-react-native|@reduxjs|immer|react-redux|@tanstack)/)',
  ],
};
