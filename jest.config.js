// A zone with daylight saving time, so that the date tests cross its changes on every machine.
process.env.TZ = 'Europe/London';

const RECORDED_TESTS_PATTERN = '<rootDir>/tests/recorded/';

/** Prefixes of the packages that ship untranspiled code. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'kdbush',
  'memoize-one',
  'nativewind',
  'quick-lru',
  'sonner-native',
  'standard-navigation',
];

function createProject(displayName, platform, options) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.tsx'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/emptyModule.js',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    ...options,
  };
}

module.exports = {
  testTimeout: 120_000,
  // A worker retains memory from each suite that renders the app, and would exhaust Node's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('ios', 'ios', {
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: [RECORDED_TESTS_PATTERN],
    }),
    createProject('android', 'android', { testMatch: ['<rootDir>/tests/acceptance/*.test.tsx'] }),
    createProject('recorded', 'ios', { testMatch: [`${RECORDED_TESTS_PATTERN}*.test.ts?(x)`] }),
  ],
};
