import { existsSync } from 'node:fs'
import path from 'node:path'

import { getSampleLocation } from '@/services/library/sampleFiles'

import { getBundledSample } from '../support/bundledSamples'
import { mockPlatform } from './mocks/nativeLibraries'

test('passes the native encoder usable paths for a sample inside the APK', async () => {
  const { mediaModule } = mockPlatform('android')
  const { phoneFileSystem } = require('@/platform/phoneFileSystem')
  const encoder = require('@/platform/phoneM4aEncoder').createPhoneM4aEncoder(phoneFileSystem)

  await encoder.encodeWav(getSampleLocation(getBundledSample('Kick Punch')), {
    root: 'documents',
    path: 'new/kick.m4a',
  })

  const [wavPath, m4aPath] = mediaModule.encodeM4a.mock.calls[0]
  expect([existsSync(wavPath), existsSync(path.dirname(m4aPath))]).toEqual([true, true])
})
