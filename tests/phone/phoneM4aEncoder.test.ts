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

test('reports half the progress when the output has half its expected size', async () => {
  const { mediaModule } = mockPlatform('ios')
  const { phoneFileSystem } = require('@/platform/phoneFileSystem')
  const encoder = require('@/platform/phoneM4aEncoder').createPhoneM4aEncoder(phoneFileSystem)
  const [wavFile, m4aFile] = ['song.wav', 'song.m4a'].map((name) => ({ root: 'documents', path: name }))
  // One second of stereo is 176,400 bytes as WAV and 32,000 bytes at 256 kbit/s.
  await phoneFileSystem.writeBytes(wavFile, new Uint8Array(176_400))
  await phoneFileSystem.writeBytes(m4aFile, new Uint8Array(16_000))
  const onProgress = jest.fn()
  mediaModule.encodeM4a.mockReturnValue(new Promise((finishEncoding) => onProgress.mockImplementation(finishEncoding)))

  await encoder.encodeWav(wavFile, m4aFile, onProgress)

  expect(onProgress).toHaveBeenCalledWith(expect.closeTo(0.5))
})
