import { SAMPLE_RATE } from '@/config/limits'
import { createEffectSlot } from '@/domain/effects/effectPresets'
import { EFFECT_TYPES } from '@/domain/effects/effectSlot'

import { getButton, tapButton } from '../support/preview/actions'
import { closeSheet } from '../support/preview/arranger'
import { captureAudio } from '../support/preview/audio'
import { expect, readOpenProject, readPlaybackState, test } from '../support/preview/fixtures'
import { getSheet, getSlider, getThumbPoint, openEffectsSheet } from '../support/preview/mixing'
import { getPoint } from '../support/preview/touch'
import { buildSampleTrack } from '../support/sampleTrack'
import { measureMaxDifference, measurePeak } from '../support/signal/measure'

/** The sample is mono, so its channels differ only by what a stereo effect adds. */
function buildSnareTrack(effects, overrides = {}) {
  return buildSampleTrack(
    'Snare Brick',
    [0, 1, 2, 3].map((startBeat) => ({ startBeat })),
    { effects, ...overrides },
  )
}

async function readEffects(page) {
  return (await readOpenProject(page)).tracks[0].effects
}

async function capturePeaks(page) {
  return (await captureAudio(page, SAMPLE_RATE / 2)).map(measurePeak)
}

test('the reverb mix is heard on the solo loop in the middle of a slider drag', async ({ page, topScreen, touch }) => {
  const sheet = await openEffectsSheet(page, topScreen, [buildSnareTrack([createEffectSlot('reverb', { mix: 0 })])])
  const captureReverbLevel = async () => measureMaxDifference(...(await captureAudio(page, SAMPLE_RATE / 2)))
  await expect.poll(async () => (await capturePeaks(page))[0]).toBeGreaterThan(0.1)
  expect(await captureReverbLevel()).toBe(0)

  await touch.pressAt(await getPoint(getSlider(sheet, 'Mix'), 0.04))
  await touch.moveTo(await getPoint(getSlider(sheet, 'Mix'), 0.8))

  await expect.poll(captureReverbLevel).toBeGreaterThan(0.02)
  expect((await readEffects(page))[0].params.mix).toBe(0)
})

test('other tracks are silent while the sheet is open, whatever is muted or soloed', async ({ page, topScreen }) => {
  const tracks = [
    buildSnareTrack([], { pan: -1, muted: true }),
    buildSampleTrack('Glass Bells', [{}], { pan: 1, solo: true }),
  ]

  await openEffectsSheet(page, topScreen, tracks)

  await expect.poll(async () => (await capturePeaks(page))[0]).toBeGreaterThan(0.1)
  expect((await capturePeaks(page))[1]).toBeLessThan(1e-6)
})

test('closing the sheet restores the transport and the solo state', async ({ page, topScreen }) => {
  const tracks = [
    buildSampleTrack('Snare Brick', [{ startBeat: 8 }], { pan: -1 }),
    buildSampleTrack('Glass Bells', [{ loopCount: 8 }], { pan: 1 }),
  ]
  await openEffectsSheet(page, topScreen, tracks)

  await closeSheet(topScreen)

  await expect.poll(() => readPlaybackState(page)).toMatchObject({ isPlaying: false, pausedBeat: 0 })
  await tapButton(topScreen, 'Play')
  await expect.poll(async () => (await capturePeaks(page))[1]).toBeGreaterThan(0.05)
})

test('a slider drag is one undo step', async ({ page, topScreen, touch }) => {
  const sheet = await openEffectsSheet(page, topScreen, [buildSnareTrack([createEffectSlot('reverb', { mix: 0.25 })])])
  await touch.dragBetween(await getThumbPoint(getSlider(sheet, 'Mix')), await getPoint(getSlider(sheet, 'Mix'), 1.1))
  await expect.poll(() => readEffects(page)).toMatchObject([{ params: { mix: 1 } }])

  await closeSheet(topScreen)
  await tapButton(topScreen, 'Undo')

  await expect.poll(() => readEffects(page)).toMatchObject([{ params: { mix: 0.25 } }])
})

test('dragging a card by its handle reorders the chain', async ({ page, topScreen, touch }) => {
  const effects = ['chorus', 'echo', 'reverb'].map((type) => createEffectSlot(type))
  const sheet = await openEffectsSheet(page, topScreen, [buildSnareTrack(effects)])

  await touch.dragBetween(
    await getPoint(getSlider(sheet, 'Reorder Reverb')),
    await getPoint(getSlider(sheet, 'Reorder Chorus')),
  )

  await expect.poll(async () => (await readEffects(page)).map(({ type }) => type)).toEqual(['reverb', 'chorus', 'echo'])
})

test('a card that is held at the bottom edge scrolls the chain', async ({ page, topScreen, touch }) => {
  const effects = EFFECT_TYPES.map((type) => createEffectSlot(type))
  const sheet = await openEffectsSheet(page, topScreen, [buildSnareTrack(effects)])
  const startPoint = await getPoint(getSlider(sheet, 'Reorder Reverb'))

  await touch.pressAt(startPoint)
  await touch.moveTo({ ...startPoint, y: startPoint.y + 30 })
  await touch.moveTo(await getPoint(getButton(sheet, 'Pause the solo loop')))
  await expect(getSlider(sheet, 'Track pitch')).toBeInViewport()
  await touch.releaseTouches()

  await expect.poll(async () => (await readEffects(page)).at(-1).type).toBe('reverb')
})

test('the solo loop moves to the next passage', async ({ page, topScreen }) => {
  const track = buildSampleTrack('Snare Brick', [{ startBeat: 0 }, { startBeat: 32 }, { startBeat: 36 }])
  const sheet = await openEffectsSheet(page, topScreen, [track])

  await tapButton(sheet, 'Loop the next part of this track')

  await expect(sheet.getByText('Looping bars 9–10 solo')).toBeVisible()
  await expect.poll(() => readPlaybackState(page)).toMatchObject({ focus: { loop: { startBeat: 32, endBeat: 40 } } })
})

test('dragging a point of the EQ curve sets the frequency and gain of its band', async ({ page, topScreen, touch }) => {
  const eq = createEffectSlot('paramEq', { highMidHz: 2000, highMidGainDb: 12 })
  const sheet = await openEffectsSheet(page, topScreen, [buildSnareTrack([eq])])

  await touch.dragBetween(
    await getPoint(getSlider(sheet, 'Mid 1 point')),
    await getPoint(getSlider(sheet, 'Mid 2 point')),
  )

  await expect.poll(async () => (await readEffects(page))[0].params.lowMidGainDb).toBeGreaterThan(10)
  expect(Math.log2((await readEffects(page))[0].params.lowMidHz / 2000)).toBeCloseTo(0, 0)
})

test('an added effect takes a preset and can be bypassed', async ({ page, topScreen }) => {
  const sheet = await openEffectsSheet(page, topScreen, [buildSnareTrack([])])

  await sheet.getByRole('button', { name: 'Reverb' }).tap()
  await sheet.getByRole('radio', { name: 'Dark hall' }).tap()
  await sheet.getByRole('switch', { name: 'Reverb' }).tap()

  await expect
    .poll(() => readEffects(page))
    .toMatchObject([{ type: 'reverb', bypass: true, params: { decayMs: 3200 } }])
})

test('the eighth effect disables adding another', async ({ page, topScreen }) => {
  const effects = Array.from({ length: 7 }, () => createEffectSlot('paramEq'))
  const sheet = await openEffectsSheet(page, topScreen, [buildSnareTrack(effects)])

  await tapButton(sheet, 'Add effect · 7 of 8')
  await getSheet(topScreen, 'Add effect').getByRole('button', { name: 'Echo' }).tap()

  await expect(getButton(sheet, 'All 8 slots in use')).toBeDisabled()
})

test('a track without clips says so', async ({ page, topScreen }) => {
  const sheet = await openEffectsSheet(page, topScreen, [buildSampleTrack('Snare Brick', [])])

  await expect(sheet.getByText('This track has no clips to play')).toBeVisible()
})
