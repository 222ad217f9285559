// These suites run real stores against the real server and PostgreSQL.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/sync/**/*.test.js'],
  // Each suite starts its own server process.
  maxWorkers: 2,
  testTimeout: 60000,
};
