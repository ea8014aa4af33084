const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** From the top down. A folder may import only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'providers',
  'exports',
  'lookups',
  'obd',
  'backup',
  'storage',
  'device',
  'services',
  'theme',
  'i18n',
  'domain',
];
/** The same rule within domain/. */
const FLOORS = [
  'record',
  'report',
  'inspection',
  'topics/items',
  'topics/tires',
  'topics/brakes',
  'topics/paint',
  'topics/pins',
  'topics/questions',
  'topics/codes',
  'topics/photos',
  'topics/recalls',
  'topics/vehicle',
  'topics/signoff',
  'templates',
  'drawings',
  'vin',
  'settings',
  'billing',
  'basics',
];
const PLAIN_LAYERS = [
  'exports',
  'lookups',
  'obd',
  'backup',
  'storage',
  'services',
  'i18n',
  'domain',
];
const TESTS = ['**/*.test.{ts,tsx}'];

const zones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: [
      'App.tsx',
      'phoneServices.ts',
      ...LAYERS.slice(0, index),
      ...(layer === 'device' ? [] : ['device']),
    ]
      .map((above) => `./src/${above}`)
      .filter((path, at, all) => all.indexOf(path) === at),
  })),
  // Listing what is allowed keeps a new folder out of reach until it has a floor.
  ...FLOORS.map((floor, index) => ({
    target: `./src/domain/${floor}`,
    from: './src/domain',
    except: FLOORS.slice(index).map((below) => `./${below}`),
    message: 'Imports point down the floors of domain/.',
  })),
];

const notInHermes = (rule) => ({ ...rule, message: 'Hermes does not have it.' });

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results', 'dev/android', 'dev/ios', 'android', 'ios'] },
  expo,
  {
    // TypeScript checks these, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', notInHermes({ name: 'Iterator' }), '__DEV__', 'process'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'toHex', 'toBase64', 'throwIfAborted'].map(
          (property) => notInHermes({ property }),
        ),
        { object: 'Alert', property: 'alert', message: 'Use Dialog.' },
      ],
      'no-restricted-syntax': [
        'error',
        notInHermes({ selector: 'Literal[regex.flags=/v/]' }),
        {
          selector:
            ':matches(JSXElement[openingElement.name.name!=/Text/], JSXFragment) > JSXExpressionContainer > Literal[value=" "]',
          message: 'On a phone, a space outside Text is an error.',
        },
        {
          selector:
            'Program:not(:has([imported.name=/^take(Tap|Press)$/])) ImportSpecifier[imported.name=/^(Pressable$|Touchable)/]',
          message: 'Use Touch, or ask takeTap, so that a second touch does nothing.',
        },
        {
          selector:
            'BinaryExpression[right.type="Literal"] > :matches([name="vehicleClass"], [property.name="vehicleClass"])',
          message: 'Add a trait to the table of vehicle classes instead.',
        },
      ],
    },
  },
  {
    files: PLAIN_LAYERS.map((layer) => `src/${layer}/**/*.ts`),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?(react|expo)($|[-/])', message: 'This layer must run in plain Node.' },
          ],
        },
      ],
    },
  },
]);
