import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'server/test/**', 'e2e/**', 'bench/**'];

// Each folder lists the folders that it may import, besides itself, `lib` and `core`.
const MOBILE_LAYERS = {
  navigation: ['screens', 'components/ui', 'hooks', 'i18n'],
  screens: ['components', 'hooks', 'forms', 'i18n', 'navigation/routes'],
  components: ['hooks', 'forms', 'i18n'],
  'components/ui': [],
  hooks: ['sync', 'state', 'api', 'device', 'i18n'],
  sync: ['state', 'api', 'device'],
  state: ['storage'],
  device: ['native', 'api', 'storage'],
  api: [],
  storage: [],
  forms: [],
  i18n: [],
  lib: [],
};

const SERVER_LAYERS = {
  routes: ['services', 'realtime'],
  services: ['repositories', 'realtime', 'clients'],
  repositories: [],
  realtime: [],
  clients: [],
  lib: [],
};

const restrictImports = (files, patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const mobileLayer = ([layer, allowed]) =>
  restrictImports(`mobile/${layer}/**`, [
    {
      regex: `^@/(?!(${[layer, 'lib', 'assets', ...allowed].join('|')})(/|$))`,
      message: `${layer} may not import this folder: see docs/architecture.md.`,
    },
    { regex: '^\\.', message: 'Import through @/.' },
    { regex: '^@pachinko-ledger/server', message: 'The app never imports the server.' },
  ]);

const serverLayer = ([layer, allowed]) =>
  restrictImports(`server/src/${layer}/**`, [
    {
      regex: `^\\.\\./(?!(${['lib', ...allowed].join('|')})/)`,
      message: `${layer} may not import this folder: see docs/architecture.md.`,
    },
    { regex: '^@pachinko-ledger/mobile', message: 'The server never imports the app.' },
  ]);

export default defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/.build', '**/coverage', 'mobile/{ios,android}'] },
  expo,
  {
    // tsc resolves imports and checks their names, with each workspace's own paths.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  // Playwright's fixtures call a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  restrictImports('core/src/**', [
    {
      regex: '^(node:|react|expo|@pachinko-ledger/)|/(mobile|server)/',
      message: 'core is pure TypeScript: no React and no I/O.',
    },
  ]),
  ...Object.entries(MOBILE_LAYERS).map(mobileLayer),
  ...Object.entries(SERVER_LAYERS).map(serverLayer),
]);
