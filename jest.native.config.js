// Runs the phone's audio engine, compiled for Linux. The processor tests run here as well as on WebAssembly.
const { testTimeout, projects } = require('./jest.config')

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'unit'),
  displayName: 'native',
  testTimeout,
  testMatch: ['<rootDir>/tests/{native,processors}/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  globals: { IS_NATIVE_ENGINE: true },
}
