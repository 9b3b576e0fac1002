import { getExportFileLocation } from '@/services/exportRepository'

import { exportProject, listDocumentNames } from '../../../tests/support/exportApp'
import { BAR_FRAME_COUNT, buildThreeTrackProject } from '../../../tests/support/exports'
import { parseWav } from '../../../tests/support/signal/wav'
import { startTestApp } from '../../../tests/support/testApp'
import { getExportAudio, sendAudio } from './sendAudio'

async function startWithExport(options) {
  const app = await startTestApp()
  const record = await exportProject(app, options)
  return { app, record, audio: getExportAudio(record), receivedFiles: app.services.systemShare.receivedFiles }
}

test.each(['shareSheet', 'email', 'device'])("sends a file under the song's name to %s", async (target) => {
  const { app, audio, receivedFiles } = await startWithExport({ project: buildThreeTrackProject({ name: '24/7 #1' }) })

  await sendAudio(app, audio, target)

  expect(receivedFiles).toMatchObject([{ fileName: '24-7 #1.wav', mimeType: 'audio/wav' }])
})

test('shares the mix and its three stems in one share sheet', async () => {
  const { app, audio } = await startWithExport({ kind: 'stems' })
  const shareFiles = jest.spyOn(app.services.systemShare, 'shareFiles')

  await sendAudio(app, audio, 'shareSheet')

  expect(shareFiles.mock.calls.map(([files]) => files.length)).toEqual([4])
})

test('saves an M4A export as WAV', async () => {
  const { app, audio, receivedFiles } = await startWithExport({ format: 'm4a' })

  await sendAudio(app, audio, 'device', 'wav')

  expect(receivedFiles.map(({ fileName, bytes }) => [fileName, parseWav(bytes).frameCount])).toEqual([
    ['Beat 1.wav', BAR_FRAME_COUNT],
  ])
})

test('saves a WAV export as M4A', async () => {
  const { app, audio, receivedFiles } = await startWithExport()

  await sendAudio(app, audio, 'device', 'm4a')

  expect(receivedFiles).toMatchObject([{ fileName: 'Beat 1.m4a', mimeType: 'audio/mp4' }])
})

test('deletes a converted file after sending it', async () => {
  const { app, audio } = await startWithExport()

  await sendAudio(app, audio, 'device', 'm4a')

  expect(await listDocumentNames(app, 'temporary')).toEqual([])
})

test('shows no message when the user cancels saving', async () => {
  const { app, audio } = await startWithExport()
  app.stores.toast.setState({ message: null })
  jest.spyOn(app.services.systemShare, 'saveFiles').mockResolvedValue('canceled')

  await sendAudio(app, audio, 'device')

  expect(app.stores.toast.getState().message).toBeNull()
})

test('offers the share sheet on a phone without a mail account', async () => {
  const { app, audio } = await startWithExport()
  app.services.controls.faults.setState({ hasNoMailAccount: true })

  await sendAudio(app, audio, 'email')

  expect(app.stores.toast.getState().message).toMatchObject({
    text: 'No email account is set up on this phone.',
    action: { label: 'Share' },
  })
})

test('reports a file that no longer exists', async () => {
  const { app, record, audio } = await startWithExport()
  await app.services.fileSystem.deleteEntry(getExportFileLocation(record.mix))

  await sendAudio(app, audio, 'shareSheet')

  expect(app.stores.toast.getState().message.text).toBe('That audio is no longer on this phone.')
})
