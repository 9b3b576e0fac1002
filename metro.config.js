const path = require('node:path')

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const escapedBuildDirectory = path.join(__dirname, 'build', path.sep).replace(/\W/g, '\\$&')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Other tools rewrite thousands of files there, none of which the app imports.
  resolver: { blockList: [new RegExp(`^${escapedBuildDirectory}`)] },
})
