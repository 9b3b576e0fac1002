/** Equals the version in package.json and in both native projects. */
export const APP_VERSION = '0.1.0'
