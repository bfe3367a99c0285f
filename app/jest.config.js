/** Packages that ship ES modules or JSX. */
const UNCOMPILED = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@sentry',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: ['@shopify/flash-list/jestSetup'],
  // The first test of a file also compiles React Native.
  testTimeout: 120_000,
};
