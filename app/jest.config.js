const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const sources = Object.keys(preset.transform).find(
    (pattern) => preset.transform[pattern][0] === 'babel-jest',
  );
  const babel = { ...preset.transform[sources][1], presets: ['babel-preset-expo'] };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModules.ts'],
    transform: { [sources]: ['babel-jest', babel] },
    moduleNameMapper: { '^(victory-[a-z-]+)/es$': '$1' },
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/support/startBackend.js',
  globalTeardown: '<rootDir>/test/support/stopBackend.js',
  testTimeout: 120_000,
};
