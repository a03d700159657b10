import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import globals from 'globals';
import { FEATURE_FACTORIES } from './server/features.js';

const SERVER_FEATURES = Object.keys(FEATURE_FACTORIES);

const featureZones = SERVER_FEATURES.flatMap((feature, index) =>
  SERVER_FEATURES.slice(index + 1).map((laterFeature) => ({
    target: `./server/${feature}`,
    from: `./server/${laterFeature}`,
    message: `server/${feature} must not import server/${laterFeature}; see server/features.js.`,
  })),
);

const boundaryZones = [
  {
    target: ['./index.js', './App.js', './App.web.js', './src', './server', './rules'],
    from: ['./dev', './test', './bench'],
    message: 'Shipped code must not import dev/, test/ or bench/.',
  },
  { target: ['./src', './rules'], from: './server', message: 'Move shared code to rules/.' },
  { target: ['./server', './rules'], from: './src', message: 'Move shared code to rules/.' },
];

const ENVIRONMENT_MESSAGE = 'Shipped code must not branch on its environment; inject a service.';

// A browser draws a string in any element, but React Native only in a <Text>.
const RAW_TEXT_RESTRICTION = {
  selector:
    "JSXElement[openingElement.name.name!='Text'] > " +
    ':matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=/./])',
  message: 'A string child must be inside a <Text>.',
};

export default [
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  ...expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...boundaryZones, ...featureZones] }],
      curly: ['error', 'multi-line'],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App*.js', 'src/**', 'server/**', 'rules/**'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: ENVIRONMENT_MESSAGE }],
      'no-restricted-syntax': [
        'error',
        { selector: "MemberExpression[property.name='NODE_ENV']", message: ENVIRONMENT_MESSAGE },
        RAW_TEXT_RESTRICTION,
      ],
    },
  },
  {
    files: ['*.config.js', '.ci/**', 'scripts/**', 'server/**', 'dev/**', 'test/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
];
