// A zone west of UTC exposes code that shows a booking in the device's zone.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'ky',
  '@formatjs',
  'lucide',

  '@maplibre',
  'd3-',
  'internmap',
  'flatqueue',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/apps/mobile/**/*.test.{ts,tsx}'],
    roots: ['<rootDir>/apps/mobile'],
    setupFilesAfterEnv: ['<rootDir>/test/support/app/jest-setup.ts'],
    transform: {
      '\\.[jt]sx?$': createBabelTransform(platform),
      '\\.mjs$': createBabelTransform(platform),
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    // Runs WatermelonDB's SQL on better-sqlite3 instead of the native module.
    moduleNameMapper: {
      '^\\./makeDispatcher$': '@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js',
    },
  };
}

function createBabelTransform(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  const overrides = [{ test: './apps/mobile', plugins: ['require-context-hook'] }];
  return ['babel-jest', { caller, overrides, extends: './apps/mobile/babel.config.js' }];
}

export default {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
};
