function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
    // Before the preset's, which take Node's fetch away.
    setupFiles: ['<rootDir>/test/phone/support/keep-fetch.js', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/native-modules.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      // Its Node build, so that the app talks to a real server.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/phone/support/start-server.ts',
  globalTeardown: '<rootDir>/test/phone/support/stop-server.ts',
  testTimeout: 120_000,
};
