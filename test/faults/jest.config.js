module.exports = {
  ...require('../../jest.config'),
  rootDir: '../..',
  roots: ['<rootDir>/test/faults'],
  // In this environment axios and ws resolve to their Node builds.
  testEnvironment: 'node',
  // test/setup.ts would install fake timers.
  setupFilesAfterEnv: [],
  testTimeout: 180_000,
  verbose: true,
};
