module.exports = {
  rootDir: '../..',
  displayName: 'browser',
  testMatch: ['<rootDir>/test/browser/*.test.ts'],
  // The first page load includes Vite's optimization of the dependencies.
  testTimeout: 300_000,
};
