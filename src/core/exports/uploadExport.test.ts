import { AccountError } from '@/services/accounts/accountError'

import { buildExportRecord } from '../../../tests/support/exports'
import { createTestServices, startTestApp } from '../../../tests/support/testApp'
import { deleteExport } from './deleteExport'
import { getExport, putExport } from './exportRecords'
import { cancelUpload, retryUpload, uploadExport } from './uploadExport'

const RECORD = buildExportRecord()
const DETAILS = { title: 'My beat', isPublic: true }
const TRACK_URL = 'https://audio.example/my-beat'

async function startWithExport() {
  const audioShare = {
    serviceName: 'SoundCloud',
    getConnection: async () => null,
    connect: jest.fn(async () => ({ accountLabel: 'producer' })),
    upload: jest.fn(async () => TRACK_URL),
  }
  const app = await startTestApp(createTestServices({ audioShare }))
  await putExport(app, RECORD)
  return { app, audioShare }
}

/** Resolves once an upload has reached 50%, where it stays until it is aborted. */
async function startStalledUpload() {
  const { app, audioShare } = await startWithExport()
  const stall = new Promise((reportStall) => {
    audioShare.upload.mockImplementation((_file, _title, _isPublic, { onProgress, signal }) => {
      onProgress(0.5)
      reportStall()
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
    })
  })
  const completion = uploadExport(app, RECORD.id, DETAILS)
  await stall
  return { app, audioShare, completion }
}

test('stores the link of a finished upload', async () => {
  const { app } = await startWithExport()

  await uploadExport(app, RECORD.id, DETAILS)

  expect(getExport(await startTestApp(app.services), RECORD.id)).toMatchObject({
    shareState: 'uploaded',
    remoteUrl: TRACK_URL,
  })
})

test('does not upload if the user leaves the sign-in', async () => {
  const { app, audioShare } = await startWithExport()
  audioShare.connect.mockResolvedValue(null)

  await uploadExport(app, RECORD.id, DETAILS)

  expect(getExport(app, RECORD.id)).toEqual(RECORD)
})

test('refuses to upload while offline', async () => {
  const { app } = await startWithExport()
  app.services.controls.faults.setState({ isOffline: true })

  await uploadExport(app, RECORD.id, DETAILS)

  expect(app.stores.toast.getState().message.text).toBe('Upload needs a connection')
})

test.each(['refused', 'timeout', 'unreachable'])('marks the export as failed after the error %s', async (reason) => {
  const { app, audioShare } = await startWithExport()
  audioShare.upload.mockRejectedValue(new AccountError(reason, 'upload failed'))

  await uploadExport(app, RECORD.id, DETAILS)

  expect(getExport(app, RECORD.id).shareState).toBe('failed')
})

test('retries with the same title and visibility after a restart', async () => {
  const { app, audioShare } = await startWithExport()
  audioShare.upload.mockRejectedValueOnce(new AccountError('refused', 'status 422'))
  await uploadExport(app, RECORD.id, DETAILS)

  await retryUpload(await startTestApp(app.services), RECORD.id)

  expect(audioShare.upload).toHaveBeenNthCalledWith(2, expect.anything(), 'My beat', true, expect.anything())
})

test('signs in again before retrying with an expired token', async () => {
  const { app, audioShare } = await startWithExport()
  audioShare.upload.mockRejectedValueOnce(new AccountError('reconnectRequired', 'status 401'))
  await uploadExport(app, RECORD.id, DETAILS)

  await retryUpload(app, RECORD.id)

  expect(audioShare.connect).toHaveBeenCalledTimes(2)
})

test('offers to reconnect when the token has expired', async () => {
  const { app, audioShare } = await startWithExport()
  audioShare.upload.mockRejectedValueOnce(new AccountError('reconnectRequired', 'status 401'))

  await uploadExport(app, RECORD.id, DETAILS)

  expect(app.stores.toast.getState().message.action.label).toBe('Reconnect')
})

test('reports the progress of an upload', async () => {
  const { app } = await startStalledUpload()

  expect(app.stores.exports.getState().uploads[RECORD.id].progress).toBe(0.5)
})

test('ignores a retry during an upload', async () => {
  const { app, audioShare } = await startStalledUpload()

  await retryUpload(app, RECORD.id)

  expect(audioShare.upload).toHaveBeenCalledTimes(1)
})

test('marks an upload that a restart interrupted as failed', async () => {
  const { app } = await startStalledUpload()

  expect(getExport(await startTestApp(app.services), RECORD.id).shareState).toBe('failed')
})

test('does not mark a canceled upload as failed', async () => {
  const { app, completion } = await startStalledUpload()

  cancelUpload(app, RECORD.id)
  await completion

  expect(getExport(app, RECORD.id).shareState).toBe('none')
})

test('does not store an export again that was deleted during its upload', async () => {
  const { app, completion } = await startStalledUpload()

  await Promise.all([deleteExport(app, RECORD.id), completion])

  expect(getExport(await startTestApp(app.services), RECORD.id)).toBeUndefined()
})
