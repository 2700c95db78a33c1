module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  ignorePatterns: ['build/', 'ios/Pods/', 'src/api/schema.d.ts', '!.*.js'],
  rules: {
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['index.js', 'src/**'],
      rules: {
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lucide-react-native',
                message:
                  'Import lucide-react-native/icons/<name>; the root import adds 2.3 MB.',
              },
            ],
            patterns: [
              {
                group: ['**/dev/**'],
                message: 'Release code must not import dev/.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'server/**', '__tests__/**', '*.config.js'],
      env: {browser: true, node: true},
    },
  ],
};
