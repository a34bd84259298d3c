const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const SHIPPED_FILES = ['index.ts', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'];

/** A layer of `src` may import only itself and the layers after it. */
const LAYERS = [
  'features',
  'components',
  'ui',
  'sync',
  'backup',
  'store',
  'db',
  'scoring',
  'platform',
];

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [...LAYERS.slice(index), 'navigation/routes.ts'],
    message: `src/${layer} may import only these layers: ${LAYERS.slice(index).join(', ')}.`,
  })),
  {
    target: './src/scoring',
    from: './src/platform',
    message: 'src/scoring is pure TypeScript.',
  },
  {
    target: ['./index.ts', './src', './modules'],
    from: ['./dev', './test', './e2e', './bench', './scripts'],
    message: 'Shipped code must not import development code.',
  },
  {
    target: ['./src/*', './src/!(platform)/**', './src/platform/*'],
    from: ['./src/platform/device/**', './modules/**'],
    message: 'Only index.ts imports device services. Call useServices().',
  },
];

const BARREL_IMPORTS = [
  { name: 'lucide-react-native', message: 'Import single icons; the barrel bundles all of them.' },
  { name: '@expo-google-fonts/outfit', message: 'Import single weights; the barrel bundles all.' },
  { name: 'moti', message: 'Import moti/author; the barrel logs a deprecation warning.' },
].map((restriction) => ({ ...restriction, allowTypeImports: true }));

const LIVE_QUERY_IMPORT = {
  name: 'drizzle-orm/expo-sqlite',
  allowTypeImports: true,
  message:
    'This barrel includes useLiveQuery, which imports expo-sqlite. Import drizzle-orm/expo-sqlite/driver.',
};

const RAW_COMPONENT_IMPORTS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'Alert'],
  allowTypeImports: true,
  message: 'Use the component in src/ui.',
};

const NATIVE_MODULE_IMPORTS = {
  // expo-font and expo-status-bar belong to the UI and also run in the preview.
  regex:
    '^(expo$|expo-(?!font|status-bar)|@sentry/|react-native-(ble-plx|tcp-socket|view-shot)|drizzle-orm/expo-sqlite/query)',
  allowTypeImports: true,
  message: 'Only src/platform/device imports native service modules. Call useServices().',
};

const ROUTE_VALUE_IMPORTS = {
  regex: '\\.\\./navigation/routes$',
  allowTypeImports: true,
  message: 'Layers below navigation may import only types from routes.ts.',
};

const IMPURE_IMPORTS = {
  regex: '^(react|@react|drizzle-orm|moti)',
  message: 'src/scoring imports no React or database code.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'globalThis', property: 'crypto' },
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const ITERATOR_CALL =
  'CallExpression[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name="Object"])';
const ITERATOR_HELPER_NAME =
  '/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/';

/** A later config object replaces a rule's options, so each file group lists all of its own. */
function restrictImports(files, { paths = [], patterns = [] }) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [...BARREL_IMPORTS, LIVE_QUERY_IMPORT, ...paths], patterns },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'output']),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // These rules parse every imported package to repeat checks that TypeScript makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{src,modules,dev,bench,scripts}/**/*.{ts,tsx}', 'index.ts', 'app.config.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=${ITERATOR_HELPER_NAME}] > ${ITERATOR_CALL}`,
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
        {
          selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
          message: 'Shipped code has no web branch. Inject a fake service from dev/.',
        },
      ],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], {
    paths: [RAW_COMPONENT_IMPORTS],
    patterns: [NATIVE_MODULE_IMPORTS, ROUTE_VALUE_IMPORTS],
  }),
  restrictImports(['src/ui/**/*.{ts,tsx}'], {
    patterns: [NATIVE_MODULE_IMPORTS, ROUTE_VALUE_IMPORTS],
  }),
  restrictImports(['src/scoring/**/*.ts'], {
    patterns: [NATIVE_MODULE_IMPORTS, ROUTE_VALUE_IMPORTS, IMPURE_IMPORTS],
  }),
  restrictImports(['src/platform/device/**/*.ts'], {
    paths: [RAW_COMPONENT_IMPORTS],
    patterns: [ROUTE_VALUE_IMPORTS],
  }),
  {
    files: TEST_FILES,
    plugins: { jest: jestPlugin },
    languageOptions: { globals: jestPlugin.environments.globals.globals },
    rules: {
      'jest/no-commented-out-tests': 'error',
      'jest/no-identical-title': 'error',
      // jest/no-disabled-tests and jest/no-focused-tests do not recognize Playwright's `test`.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(only|skip|todo|fixme)$/]:matches([object.name=/^(describe|it|test)$/], [object.object.name=/^(it|test)$/])',
          message: 'Tests must not be skipped or focused.',
        },
      ],
      'no-restricted-globals': ['error', 'fdescribe', 'fit', 'xdescribe', 'xit', 'xtest'],
    },
  },
]);
