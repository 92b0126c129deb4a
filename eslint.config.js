const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const base = ['lib', 'platform'];
const kit = [...base, 'constants', 'components/ui'];
const data = [...base, 'content', 'store'];
const features = [...kit, ...data, 'map', 'hooks', 'components'];

/** What each folder may import besides itself. Later rows win, so the kit follows `components`. */
const layers = {
  lib: [],
  platform: [],
  content: base,
  store: base,
  constants: base,
  map: kit,
  hooks: data,
  components: features,
  'components/ui': kit,
  app: features,
  publisher: ['lib'],
};

const layerRules = Object.entries(layers).map(([folder, allowed]) => ({
  files: [`${folder}/**`],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          { name: 'lodash', message: 'Import one function, as in lodash/deburr.' },
          { name: '@expo/vector-icons', message: 'The index bundles every icon font.' },
        ],
        patterns: [
          {
            regex: `^@/(?!(${[folder, 'assets', ...allowed].join('|')})(/|$))`,
            message: `${folder}/ may import only: ${allowed.join(', ') || 'nothing of ours'}.`,
          },
          { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias.' },
        ],
      },
    ],
  },
}));

const jestGlobals = 'afterAll afterEach beforeAll beforeEach describe expect it jest test';

module.exports = defineConfig([
  expo,
  { ignores: ['dist/', 'build/', '.cache/', '.expo/', 'android/', 'ios/'] },
  {
    // tsc already proves these, and they triple the linter's time.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  ...layerRules,
  {
    files: ['app/**', 'components/**', 'map/**', 'hooks/**'],
    ignores: ['**/*.test.*'],
    rules: {
      // What the React Compiler cannot compile, it would otherwise skip in silence.
      'react-hooks/todo': 'error',
      'react-hooks/rule-suppression': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from constants/.',
        },
        {
          selector: 'Property[key.name=/^font(Weight|Style)$/]',
          message: 'Android drops a bundled font that has a weight or style: pick its family.',
        },
      ],
    },
  },
  {
    files: ['**/*.test.*', 'test/**'],
    languageOptions: {
      globals: Object.fromEntries(jestGlobals.split(' ').map((name) => [name, 'readonly'])),
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
