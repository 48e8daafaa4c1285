import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { fileURLToPath } from 'node:url';

const APP_FILES = ['index.js', 'src/**/*.{js,jsx}'];
const SHIPPED_FILES = [...APP_FILES, 'common/src/**', 'server/src/**'];
const JEST_FILES = [
  'src/**/*.test.{js,jsx}',
  'test/{fakes,jest}/**',
  'bench/app/**',
];
const BROWSER_FILES = ['dev/preview/**', 'server/src/**/public/**'];

const NATIVE_ONLY_LIBRARIES = [
  '@d11/react-native-fast-image',
  '@dr.pogodin/react-native-fs',
  '@maplibre/maplibre-react-native',
  '@notifee/react-native',
  '@react-native-camera-roll/camera-roll',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-app-auth',
  'react-native-background-fetch',
  'react-native-bootsplash',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
];

const IMPORT_ZONES = [
  {
    target: ['./index.js', './src', './common', './server/src'],
    from: ['./dev', './test', './bench'],
  },
  { target: './common', from: ['./src', './server'] },
  { target: './server', from: './src' },
  { target: './src', from: './server' },
  { target: './src/!(platform)/**', from: './src/platform' },
  {
    target: './src/{components,services,store}/**',
    from: ['./src/screens', './src/navigators'],
  },
  { target: './src/{services,store}/**', from: './src/components' },
  {
    target: './src/{theme,translations,utils}/**',
    from: [
      './src/components',
      './src/navigators',
      './src/screens',
      './src/services',
      './src/store',
    ],
  },
];

const resolver = createNodeResolver({
  alias: { '@': [fileURLToPath(new URL('src', import.meta.url))] },
  // Some React Native libraries name their TypeScript source as the entry.
  extensions: ['.js', '.jsx', '.ios.js', '.ios.jsx', '.json', '.ts', '.tsx'],
});

export default [
  { ignores: ['.dev', 'android', 'build', 'coverage', 'data', 'ios'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [resolver],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': ['error', { ignore: ['\\?'] }],
    },
  },
  {
    files: ['**/*.{js,jsx,cjs}'],
    ignores: [...APP_FILES, ...BROWSER_FILES, 'common/src/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: [...APP_FILES, '**/*.jsx', 'dev/preview/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: [...APP_FILES, 'common/src/**'],
    languageOptions: {
      // Hermes also has btoa and TextEncoder.
      globals: {
        ...globals['react-native'],
        btoa: 'readonly',
        TextEncoder: 'readonly',
      },
    },
    rules: {
      'no-restricted-globals': ['error', 'document', 'window'],
      'no-restricted-properties': [
        'error',
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: SHIPPED_FILES.map(pattern => [pattern, '**/*.{js,jsx}']),
    ignores: JEST_FILES,
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: APP_FILES,
    ignores: ['src/platform/**'],
    rules: { 'no-restricted-imports': ['error', ...NATIVE_ONLY_LIBRARIES] },
  },
  {
    files: ['src/**/*.jsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'React Native accepts a string child only inside Text.',
        },
      ],
    },
  },
  {
    files: JEST_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // Playwright scripts hold callbacks that run in the page.
    files: [
      ...BROWSER_FILES,
      'dev/screenshots/**',
      'test/{acceptance,support}/**',
    ].map(pattern => [pattern, '**/*.{js,jsx}']),
    languageOptions: { globals: globals.browser },
  },
  {
    // Guests may have an old browser. The server maps ../vendor to libraries.
    files: ['server/src/guest/public/*.js'],
    languageOptions: { ecmaVersion: 2018 },
    rules: { 'import-x/no-unresolved': ['error', { ignore: ['/vendor/'] }] },
  },
  {
    // The geodata build has its own dependencies, which are rarely installed.
    files: ['tools/geodata/*.js'],
    rules: { 'import-x/no-unresolved': ['error', { ignore: ['^[^.]'] }] },
  },
];
