const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const toSourcePaths = (...directories) =>
  directories.map((directory) => `./src/${directory}`);

const UI_DIRECTORIES = [
  'screens',
  'navigation',
  'components',
  'hooks',
  'theme',
];

// Imports point one way: screens → features → state and services → domain.
const importZones = [
  { target: ['./src', './modules', './index.ts'], from: ['./dev', './tests'] },
  {
    target: toSourcePaths('domain'),
    from: toSourcePaths(...UI_DIRECTORIES, 'features', 'state', 'services'),
  },
  {
    target: toSourcePaths('state', 'services'),
    from: toSourcePaths('screens', 'navigation', 'features'),
  },
  {
    target: toSourcePaths('features', 'components', 'hooks', 'theme'),
    from: toSourcePaths('screens'),
  },
  {
    target: toSourcePaths(...UI_DIRECTORIES, 'features', 'state', 'App.tsx'),
    from: toSourcePaths('services/platform'),
    message: 'Only index.ts imports the device adapters.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'android/',
    'ios/',
    'server/.venv/',
    'test-results/',
    'src/services/api/schema.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/', 'tests/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'modules/**/*.ts', 'index.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web']",
          message:
            'Production code has no browser branch. Inject a fake from dev/.',
        },
      ],
    },
  },
]);
