const { projects } = require('../jest.config');

/** Runs the acceptance tests with Android's platform files and `Platform.OS`. */
module.exports = {
  ...projects.find(project => project.displayName === 'app'),
  displayName: 'android',
  rootDir: '..',
  haste: { defaultPlatform: 'android', platforms: ['android', 'ios', 'native'] },
  testMatch: ['<rootDir>/test/acceptance/**/*.test.ts?(x)'],
};
