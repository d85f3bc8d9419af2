const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Each layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'lib', 'constants'];
const PRODUCTION_PATHS = ['index.tsx', ...LAYERS];
const PRODUCTION_FILES = ['index.tsx', ...LAYERS.map((layer) => `${layer}/**`)];

const LAYER_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(', ')}.`,
  })),
  { target: PRODUCTION_PATHS, from: ['dev', 'scripts', 'test'], message: 'This directory does not ship.' },
  {
    target: ['app/**', 'components/**', 'hooks/**', 'lib/!(platform)/**'],
    from: 'lib/platform',
    message: 'Only entry points import lib/platform. Use Services.',
  },
];

const DEVICE_PACKAGES = {
  regex:
    '^(expo-(asset|camera|constants|crypto|document-picker|file-system|haptics|image-manipulator|localization|' +
    'location|network|sharing|splash-screen|sqlite)|react-native-(fast-tflite|nitro-modules|view-shot)|' +
    '@react-native-async-storage/.+|@shopify/react-native-skia)$',
  allowTypeImports: true,
  message: 'Only lib/platform imports a device package. Use Services.',
};
const UI_PACKAGES = {
  regex: '^(react|react-native.*|expo.*|@expo/.+|@gorhom/.+|@shopify/flash-list)$',
  message: 'lib has no React or native imports, except in lib/platform.',
};
const NODE_MODULES = { regex: '^node:', message: 'Node modules do not exist on the phone.' };
const ICON_INDEX = {
  regex: '^@expo/vector-icons$',
  message: 'The index bundles every icon font. Import @expo/vector-icons/Ionicons.',
};

const HERMES_MESSAGE = 'Hermes does not implement it, so it throws on the phone.';
const HERMES_MISSING_GLOBALS = ['crypto', 'Buffer', 'document', 'localStorage'];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
];

const COLOR_PATTERN = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';
const COLOR_LITERAL = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Colours are tokens in constants/.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [NODE_MODULES, ICON_INDEX, ...patterns] }] };
}

module.exports = defineConfig(
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'output', 'dev/public', 'lib/database/migrations']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/', 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An adapter over a synchronous API is async so that it rejects instead of throwing.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      ...restrictImports(DEVICE_PACKAGES),
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: ['constants/**'],
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL] },
  },
  { files: ['lib/**'], rules: restrictImports(DEVICE_PACKAGES, UI_PACKAGES) },
  {
    files: ['lib/services/**'],
    rules: restrictImports(DEVICE_PACKAGES, { ...UI_PACKAGES, allowTypeImports: true }),
  },
  { files: ['lib/platform/**'], rules: restrictImports() },
);
