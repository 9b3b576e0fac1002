import { BAR_FRAME_COUNT, buildExportRecord, buildThreeTrackProject } from '../support/exports'
import { getButton, tapButton } from '../support/preview/actions'
import { expectAudibleCapture, startAudioCapture } from '../support/preview/audio'
import { exportSong, openExportScreen, receiveSharedFiles } from '../support/preview/exports'
import { expect, restartApp, seedStorage, setFaults, test } from '../support/preview/fixtures'
import { measurePeak } from '../support/signal/measure'
import { parseWav } from '../support/signal/wav'

const BEAT_FRAME_COUNT = BAR_FRAME_COUNT / 4

function listSoundingBeats({ channels: [left] }) {
  return [0, 1, 2, 3].filter(
    (beat) => measurePeak(left.subarray(beat * BEAT_FRAME_COUNT, (beat + 1) * BEAT_FRAME_COUNT)) > 0.1,
  )
}

test("exports three tracks as a 44.1 kHz stereo WAV file of the project's length", async ({ page, topScreen }) => {
  await openExportScreen(page, topScreen)

  await exportSong(topScreen)

  const [file] = await receiveSharedFiles(topScreen, 'Share now')
  const wav = parseWav(file.bytes)
  expect([wav.sampleRate, wav.bitsPerSample, wav.channels.length, wav.frameCount]).toEqual([
    44_100,
    16,
    2,
    BAR_FRAME_COUNT,
  ])
  expect(listSoundingBeats(wav)).toEqual([0, 1, 2])
})

test('exports without requesting the microphone', async ({ page, topScreen }) => {
  await page.addInitScript(() => {
    window.microphoneRequestCount = 0
    navigator.mediaDevices.getUserMedia = async () => window.microphoneRequestCount++
  })
  await restartApp(page)
  await openExportScreen(page, topScreen)

  await exportSong(topScreen)

  expect(await page.evaluate(() => window.microphoneRequestCount)).toBe(0)
})

test('exports AAC in an MPEG-4 container when WAV is not preferred', async ({ page, topScreen }) => {
  await seedStorage(page, { settings: JSON.stringify({ formatVersion: 1, appearance: 'system', prefersWav: false }) })
  await openExportScreen(page, topScreen)

  await exportSong(topScreen)

  const [file] = await receiveSharedFiles(topScreen, 'Email')
  expect(file.fileName).toBe('Beat 1.m4a')
  expect(file.bytes.toString('latin1')).toMatch(/^.{4}ftyp.*mp4a/s)
})

test('warns before it emails more than 25 MB', async ({ page, topScreen }) => {
  const record = buildExportRecord({ kind: 'stems', stems: [buildExportRecord().mix] })
  await seedStorage(page, { 'export/export': JSON.stringify(record) })
  await openExportScreen(page, topScreen, buildThreeTrackProject({ id: 'project' }))

  await tapButton(topScreen, 'Email')

  await expect(topScreen.getByText('This is 50 MB. Most inboxes stop at 25 MB.')).toBeVisible()
})

test('shares stems together, named with the song, BPM and key', async ({ page, topScreen }) => {
  await openExportScreen(page, topScreen)
  await topScreen.getByRole('radio', { name: 'Stems' }).tap()

  await exportSong(topScreen, 'Export stems')

  expect((await receiveSharedFiles(topScreen, 'Share now', 4)).map((file) => file.fileName)).toEqual([
    'Beat 1 140 BPM F minor - 00 Full mix.wav',
    'Beat 1 140 BPM F minor - 01 Kick Punch.wav',
    'Beat 1 140 BPM F minor - 02 Snare Brick.wav',
    'Beat 1 140 BPM F minor - 03 Clap Dry.wav',
  ])
})

test('plays a past M4A export', async ({ page, topScreen }) => {
  await openExportScreen(page, topScreen)
  await topScreen.getByRole('radio', { name: 'M4A' }).tap()
  await exportSong(topScreen)
  await startAudioCapture(page)

  await tapButton(topScreen, 'Play Beat 1.m4a')

  await expectAudibleCapture(page)
})

test('exports after the user confirms the low-space warning', async ({ page, topScreen }) => {
  await openExportScreen(page, topScreen)
  await setFaults(page, { isStorageLow: true })
  await tapButton(topScreen, 'Export song')

  await tapButton(topScreen.getByRole('alertdialog', { name: 'Storage is almost full' }), 'Export anyway')

  await expect(getButton(topScreen, 'Share now')).toBeVisible()
})
