// Values that the native projects must share with the TypeScript code.
import { readFileSync } from 'node:fs'

import { REDIRECT_URI_PREFIX } from '@/services/accounts/oauth/authorization'
import { FONT_FAMILIES } from '@/theme/typography'

import { ASSET_DIRECTORIES } from '../../dev/assetDirectories'

const ANDROID_MANIFEST = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8')
const GRADLE_SCRIPT = readFileSync('android/app/build.gradle', 'utf8')
const INFO_PLIST = readFileSync('ios/Trunkline/Info.plist', 'utf8')
const XCODE_PROJECT = readFileSync('ios/Trunkline.xcodeproj/project.pbxproj', 'utf8')

test('declares no microphone permission', () => {
  expect(ANDROID_MANIFEST).not.toContain('RECORD_AUDIO')
  expect(INFO_PLIST).not.toContain('NSMicrophoneUsageDescription')
})

test('registers the scheme of the sign-in redirect', () => {
  const [scheme] = REDIRECT_URI_PREFIX.split(':')

  expect(ANDROID_MANIFEST).toContain(`android:scheme="${scheme}"`)
  expect(INFO_PLIST).toContain(`<string>${scheme}</string>`)
})

test.each(Object.values(ASSET_DIRECTORIES))('packages %s', (directory) => {
  expect(GRADLE_SCRIPT).toContain(`"${directory}"`)
  expect(XCODE_PROJECT).toContain(`path = ../${directory};`)
})

test.each(Object.values(FONT_FAMILIES))('lists the font %s for iOS', (fontFamily) => {
  expect(INFO_PLIST).toContain(`<string>fonts/${fontFamily}.ttf</string>`)
})
