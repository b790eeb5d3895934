/** Pure logic and services over sql.js. They need no React Native environment. */
const NODE_TEST_PATTERN = '<rootDir>/test/**/*.test.ts';

/** A file named `*.ios.test.tsx` or `*.android.test.tsx` runs under that platform only. */
function createPlatformProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/platform/**/*.test.ts'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.tsx$`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['expo/internal/babel-preset'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: [NODE_TEST_PATTERN],
      testPathIgnorePatterns: ['<rootDir>/test/platform/'],
      transform: { '\\.ts$': ['babel-jest', { presets: ['expo/internal/babel-preset'] }] },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
