const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const rootDir = `${__dirname}/../..`;
/** Published as Flow, TypeScript or ES modules, none of which Jest runs as it is. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'lucide',
  '@noble',
];

function project(platform, { watchPlugins: _notForAProject, ...preset }) {
  const compiler = [`${__dirname}/transform.cjs`, { platform }];
  return {
    ...preset,
    rootDir,
    roots: [__dirname],
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': compiler,
      '\\.mjs$': compiler,
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, '/babel-preset/'],
  };
}

module.exports = {
  projects: [project('ios', getIOSPreset()), project('android', getAndroidPreset())],
  globalSetup: './server/start.cjs',
  globalTeardown: './server/stop.cjs',
  // Each further process would compile the app again.
  maxWorkers: 1,
  testTimeout: 300_000,
  watchman: false,
};
