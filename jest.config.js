const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
  'moti',
  'lucide-react-native',
  '@shopify/flash-list',
  'rettime',
  'until-async',
  '@open-draft',
];

const sharedConfig = {
  roots: ['<rootDir>/test'],
  resolver: '<rootDir>/test/support/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/emptyStylesheet.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    // The default preset resolves iOS modules.
    { ...sharedConfig, displayName: 'ios', preset: 'jest-expo' },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/productionEntry.test.tsx'],
    },
  ],
};
