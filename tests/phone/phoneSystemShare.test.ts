import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { mockPlatform } from './mocks/nativeLibraries'

const FILE = {
  location: { root: 'documents', path: 'exports/id/0.wav' },
  fileName: 'Beat #1 100% 🔥.wav',
  mimeType: 'audio/wav',
}

function createSystemShare() {
  const { phoneFileSystem } = require('@/platform/phoneFileSystem')
  return require('@/platform/phoneSystemShare').createPhoneSystemShare(phoneFileSystem, jest.fn())
}

async function startPhone(platform) {
  const phone = mockPlatform(platform)
  await require('@/platform/phoneFileSystem').phoneFileSystem.writeBytes(FILE.location, Buffer.from('audio'))
  return { ...phone, systemShare: createSystemShare() }
}

function getSharedPath(shareSheet) {
  return fileURLToPath(shareSheet.open.mock.calls[0][0].url)
}

test.each(['ios', 'android'])('shares a file under a name with URL delimiters on %s', async (platform) => {
  const { systemShare, shareSheet } = await startPhone(platform)

  await systemShare.shareFiles([FILE])

  expect(path.basename(getSharedPath(shareSheet))).toBe(FILE.fileName)
  expect(readFileSync(getSharedPath(shareSheet), 'utf8')).toBe('audio')
})

test("shares from the cache directory, which Android's FileProvider covers", async () => {
  const { systemShare, shareSheet, files } = await startPhone('android')

  await systemShare.shareFiles([FILE])

  expect(getSharedPath(shareSheet)).toContain(files.CachesDirectoryPath)
})

test('shares several files in one share sheet', async () => {
  const { systemShare, shareSheet } = await startPhone('android')

  await systemShare.shareFiles([FILE, FILE])

  expect(shareSheet.open.mock.calls).toMatchObject([[{ urls: [expect.any(String), expect.any(String)] }]])
})

test('deletes the attachments of the previous launch', async () => {
  const { systemShare, shareSheet } = await startPhone('ios')
  await systemShare.shareFiles([FILE])

  await createSystemShare().shareFiles([FILE])

  expect(existsSync(getSharedPath(shareSheet))).toBe(false)
})

test('reports a dismissed share sheet as canceled', async () => {
  const { systemShare, shareSheet } = await startPhone('ios')
  shareSheet.open.mockResolvedValue({ success: false, dismissedAction: true })

  expect(await systemShare.shareFiles([FILE])).toBe('canceled')
})

test('reports a dismissed Files picker as canceled on iOS', async () => {
  const { systemShare, shareSheet } = await startPhone('ios')
  shareSheet.open.mockRejectedValue(new Error('CANCELLED'))

  expect(await systemShare.saveFiles([FILE])).toBe('canceled')
})

test('saves through the document picker on Android', async () => {
  const { systemShare, mediaModule } = await startPhone('android')

  await systemShare.saveFiles([FILE])

  expect(mediaModule.saveDocuments).toHaveBeenCalledWith([expect.stringContaining(FILE.fileName)])
})

test('attaches a file to an email by path, name and MIME type', async () => {
  const { systemShare, mailer } = await startPhone('ios')

  await systemShare.composeEmail('Beat', [FILE])

  const attachment = { path: expect.stringMatching(/^\//), name: FILE.fileName, mimeType: 'audio/wav' }
  expect(mailer.mail.mock.calls[0][0]).toEqual({ subject: 'Beat', attachments: [attachment] })
})

test.each([
  { callbackArguments: [null, 'sent'], expected: 'completed' },
  { callbackArguments: [null, 'opened'], expected: 'completed' },
  { callbackArguments: [null, 'cancelled'], expected: 'canceled' },
  { callbackArguments: ['not_available'], expected: 'noMailAccount' },
])('reports the mail callback $callbackArguments as $expected', async ({ callbackArguments, expected }) => {
  const { systemShare, mailer } = await startPhone('ios')
  mailer.mail.mockImplementation((_options, callback) => callback(...callbackArguments))

  expect(await systemShare.composeEmail('Beat', [FILE])).toBe(expected)
})

test('rejects when the mail composer fails', async () => {
  const { systemShare, mailer } = await startPhone('ios')
  mailer.mail.mockImplementation((_options, callback) => callback('failed'))

  await expect(systemShare.composeEmail('Beat', [FILE])).rejects.toThrow('"failed"')
})
