import { SAMPLE_RATE } from '@/config/limits'

import { tapButton } from '../support/preview/actions'
import { captureAudio, readAudioCapture, startAudioCapture, waitForOnsets } from '../support/preview/audio'
import { expect, readOpenProject, test } from '../support/preview/fixtures'
import { getSheet, getSlider, openMixer } from '../support/preview/mixing'
import { getPoint } from '../support/preview/touch'
import { buildSampleTrack } from '../support/sampleTrack'
import { measurePeak } from '../support/signal/measure'

const RIGHT_CHANNEL_INDEX = 1

function buildBassTrack(overrides, clipOverrides) {
  return buildSampleTrack('808 Trunk', [{ trimEndMs: 800, loopCount: 64, ...clipOverrides }], overrides)
}

async function capturePeak(page) {
  return measurePeak((await captureAudio(page, SAMPLE_RATE / 10))[0])
}

test('a fader is heard in the middle of its drag', async ({ page, topScreen, touch }) => {
  const mixer = await openMixer(page, topScreen, [buildBassTrack({ volume: 0.4 })])
  await tapButton(mixer, 'Play the mix')
  await expect.poll(() => capturePeak(page)).toBeGreaterThan(0.05)

  await touch.pressAt(await getPoint(getSlider(mixer, 'Volume of 808 Trunk'), 0.5, 0.2))
  await touch.moveTo(await getPoint(getSlider(mixer, 'Volume of 808 Trunk'), 0.5, 1))

  await expect.poll(() => capturePeak(page)).toBe(0)
  expect((await readOpenProject(page)).tracks[0].volume).toBe(0.4)
})

test('a track that is panned left fills only its left meter', async ({ page, topScreen, touch }) => {
  const mixer = await openMixer(page, topScreen, [buildBassTrack()])
  const meterFills = mixer.getByRole('group', { name: '808 Trunk' }).getByTestId('meter-fill')

  await touch.dragBy(getSlider(mixer, 'Pan of 808 Trunk'), { y: 120 })
  await tapButton(mixer, 'Play the mix')

  await expect(meterFills.first()).toBeVisible()
  await expect(meterFills.last()).toBeHidden()
})

test('the master meter shows limiting once the mix is too loud', async ({ page, topScreen }) => {
  const loudTrack = buildBassTrack({ name: 'Loud', muted: true }, { gainDb: 12 })
  const mixer = await openMixer(page, topScreen, [buildBassTrack({ volume: 0.5 }), loudTrack])
  await tapButton(mixer, 'Play the mix')
  await expect(mixer.getByRole('img', { name: 'Master: −' })).toBeVisible()
  await expect(mixer.getByRole('img', { name: 'Limiting: 0.0 dB' })).toBeVisible()

  await mixer.getByRole('switch', { name: 'Mute Loud' }).tap()

  await expect(mixer.getByRole('img', { name: 'Limiting: −' })).toBeVisible()
})

test('ducking dips the 808 on a hit of the kick', async ({ page, topScreen }) => {
  const kickTrack = buildSampleTrack('Kick Punch', [{ startBeat: 3 }], { pan: 1, volume: 0.5 })
  const mixer = await openMixer(page, topScreen, [buildBassTrack({ pan: -1, volume: 0.5 }), kickTrack])

  await tapButton(mixer, 'Ducking for 808 Trunk, off')
  await topScreen.getByRole('radio', { name: 'Kick Punch' }).tap()
  await tapButton(getSheet(topScreen, 'Ducking'), 'Close')
  await startAudioCapture(page)
  await tapButton(mixer, 'Play the mix')

  const [kickFrame] = await waitForOnsets(page, 1, RIGHT_CHANNEL_INDEX)
  const [bass] = await readAudioCapture(page, kickFrame + 600)
  const levelBefore = measurePeak(bass.subarray(kickFrame - 900, kickFrame - 300))
  expect(measurePeak(bass.subarray(kickFrame, kickFrame + 600)) / levelBefore).toBeLessThan(0.4)
})

test('a mixer of 200 tracks mounts only the strips near the screen as it scrolls', async ({
  page,
  topScreen,
  touch,
}) => {
  const track = buildBassTrack()
  const tracks = Array.from({ length: 200 }, (_, index) => ({ ...track, id: String(index), name: `Track ${index}` }))
  const mixer = await openMixer(page, topScreen, tracks)

  await touch.dragBy(getSlider(mixer, 'Volume of Track 2'), { x: -260 })

  await expect(mixer.getByRole('group', { name: 'Track 5' })).toBeInViewport()
  expect(await mixer.getByRole('group').count()).toBeLessThan(20)
})
