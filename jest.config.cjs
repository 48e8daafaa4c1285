const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'ky/',
  'lucide-react-native',
  'mobx',
  'react-native',
  'thumbhash/',
];

const BABEL_TRANSFORMER = [
  'babel-jest',
  { configFile: require.resolve('./test/jest/babel.config.cjs') },
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  transform: { '\\.(jsx?|mjs|tsx?)$': BABEL_TRANSFORMER },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    'node_modules/react-native-svg/lib/commonjs/',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
  // The first test of a file also transforms the modules that load lazily.
  testTimeout: 60_000,
};
