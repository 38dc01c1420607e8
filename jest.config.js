// Expected dates must not depend on the computer's time zone.
process.env.TZ = 'UTC';

const PLATFORMS = ['ios', 'android'];

/** The name prefixes of the packages that ship only ES modules, which Jest must transform. */
const ES_MODULE_PREFIXES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  'saxen',
];
const transformIgnorePatterns = [`/node_modules/(?!${ES_MODULE_PREFIXES.join('|')})`];

/** Logic with no React Native import runs on plain Node. */
const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/', '<rootDir>/test/interop/'],
  transformIgnorePatterns,
};

/** These tests need the watch's compiled Swift core. .ci/test-watch builds it and sets the path. */
const interopProjects = process.env.WATCH_HOST_PATH
  ? [
      {
        displayName: 'interop',
        testMatch: ['<rootDir>/test/interop/*.test.ts'],
        transformIgnorePatterns,
      },
    ]
  : [];

/** Screens, components and native adapters run once per phone platform. */
function createPlatformProject(platform) {
  const otherPlatform = PLATFORMS.find((name) => name !== platform);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.test\\.tsx?$`],
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: [nodeProject, ...PLATFORMS.map(createPlatformProject), ...interopProjects],
  testTimeout: 60_000,
};
