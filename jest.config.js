const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  '@tamagui',
  'standard-navigation',
];

const sharedOptions = {
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
  modulePathIgnorePatterns: ['<rootDir>/server/dist/', '<rootDir>/dist/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

const createPhoneProject = (displayName, platform, testMatch) => ({
  ...sharedOptions,
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFiles: [
    '<rootDir>/test/set-up-native-modules.ts',
    '<rootDir>/test/visualizer/jest-setup.ts',
  ],
});

module.exports = {
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which doubles the run on two.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    createPhoneProject('ios', 'ios', ['**/*.test.tsx']),
    createPhoneProject('android', 'android', ['**/*.test.tsx']),
    createPhoneProject('logic', 'ios', ['<rootDir>/{src,dev,test,modules}/**/*.test.ts']),
    {
      ...sharedOptions,
      displayName: 'packages',
      testMatch: ['<rootDir>/packages/**/*.test.ts'],
      transform: { '\\.ts$': 'babel-jest' },
    },
  ],
};
