import { SAMPLE_RATE } from '@/config/limits'
import { BASIC_SOUND } from '@/domain/synth/patch'

import { getButton, tapButton } from '../support/preview/actions'
import { captureAudio } from '../support/preview/audio'
import { expect, test } from '../support/preview/fixtures'
import { getKeyPoint, openSynth, selectOneBarTake, tapOption, tapTab } from '../support/preview/synth'
import { getPoint } from '../support/preview/touch'
import { findOnsetFrames, measureAmplitudeAt, measureFrequencyHz, measurePeak } from '../support/signal/measure'
import { parseWav } from '../support/signal/wav'

const BEAT_FRAMES = (SAMPLE_RATE * 60) / 140
const CLICK_FREQUENCIES_HZ = [1320, 1980]
const FREQUENCIES_HZ = { C1: 32.7, C4: 261.63, E4: 329.63, G4: 392, C5: 523.25 }
const SINE_SOUND = {
  ...BASIC_SOUND,
  osc1: { ...BASIC_SOUND.osc1, wave: 'sine' },
  ampEnv: { a: 0.005, d: 1, s: 1, r: 0.02 },
}

async function listAudibleNotes(page) {
  const [left] = await captureAudio(page, 8192)
  return Object.keys(FREQUENCIES_HZ).filter((note) => measureAmplitudeAt(left, FREQUENCIES_HZ[note]) > 0.05)
}

function expectAudibleNotes(page, notes) {
  return expect.poll(() => listAudibleNotes(page)).toEqual(notes)
}

async function selectArpeggio(topScreen) {
  await tapTab(topScreen, 'Arp')
  await tapOption(topScreen, 'Arp direction', 'Up')
  await tapOption(topScreen, 'Octaves', '2')
  await tapOption(topScreen, 'Speed', '1/8')
}

async function captureFourSteps(page) {
  const [left] = await captureAudio(page, 3 * BEAT_FRAMES)
  // The capture can begin inside a note.
  const onsetFrames = findOnsetFrames(left).slice(1, 5)
  return onsetFrames.map((frame) => ({
    beat: Math.round((100 * (frame - onsetFrames[0])) / BEAT_FRAMES) / 100,
    frequencyHz: Math.round(measureFrequencyHz(left.subarray(frame + 2000, frame + 5000))),
    hasClick: CLICK_FREQUENCIES_HZ.some((hz) => measureAmplitudeAt(left.subarray(frame, frame + 400), hz) > 0.03),
  }))
}

async function readRecordedSample(page) {
  const bytes = await page.evaluate(() => {
    const { stores, services } = window.previewApp
    const sample = Object.values(stores.library.getState().samples).find(({ source }) => source === 'synth')
    return services.fileSystem.readBytes({ root: 'documents', path: sample.filePath })
  })
  return parseWav(bytes).channels[0]
}

test.beforeEach(async ({ page, topScreen }) => {
  const workingPatch = { formatVersion: 1, id: 'sine', name: 'Sine', sound: SINE_SOUND }
  await page.evaluate((state) => window.previewApp.stores.synth.setState(state), { workingPatch })
  await openSynth(topScreen)
})

test('a held key climbs two octaves in time with the click', async ({ page, topScreen, touch }) => {
  await selectArpeggio(topScreen)
  await topScreen.getByRole('switch', { name: 'Metronome' }).tap()
  await touch.pressAt(await getKeyPoint(topScreen, 'C4'))

  // On a loaded machine the page can stall for longer than the arpeggiator's lookahead, which skips a step.
  await expect(async () => {
    const steps = await captureFourSteps(page)
    expect(steps.map(({ beat }) => beat)).toEqual([0, 0.5, 1, 1.5])
    expect(steps.map(({ frequencyHz }) => frequencyHz).join()).toMatch(/^(262,523,262,523|523,262,523,262)$/)
    expect(steps.filter(({ hasClick }) => hasClick)).toHaveLength(2)
  }).toPass()
})

test('a recorded bar appears in My samples with its notes on the beat', async ({ page, topScreen }) => {
  await selectArpeggio(topScreen)
  await topScreen.getByRole('switch', { name: 'Latch' }).tap()
  await getButton(topScreen, 'C4').getByText('C4').tap()
  await selectOneBarTake(topScreen)

  await tapButton(topScreen, 'Record sample')
  await topScreen.getByRole('textbox', { name: 'Sample name' }).fill('Cold lead')
  await tapButton(topScreen, 'Save')
  await tapButton(topScreen, 'Add track')
  await tapTab(topScreen, 'My samples')

  await expect(topScreen.getByRole('dialog').getByText('Cold lead', { exact: true })).toBeVisible()
  const onsetBeats = findOnsetFrames(await readRecordedSample(page)).map((frame) => frame / BEAT_FRAMES)
  // A stall of the page that exceeds the arpeggiator's lookahead skips steps, but moves none.
  expect(onsetBeats.length).toBeGreaterThanOrEqual(4)
  expect(onsetBeats).toEqual(onsetBeats.map((beat) => expect.closeTo(Math.round(2 * beat) / 2, 2)))
})

test('two fingers play two notes, and a sliding finger changes its note', async ({ page, topScreen, touch }) => {
  const [c4, e4, g4] = await Promise.all(['C4', 'E4', 'G4'].map((note) => getKeyPoint(topScreen, note)))
  await touch.pressAt(c4, e4)
  await expectAudibleNotes(page, ['C4', 'E4'])

  await touch.moveTo(c4, g4)

  await expectAudibleNotes(page, ['C4', 'G4'])
})

test('a canceled touch ends its note', async ({ page, topScreen, touch }) => {
  await touch.pressAt(await getKeyPoint(topScreen, 'C4'))
  await expectAudibleNotes(page, ['C4'])

  await touch.cancelTouches()

  await expect.poll(async () => measurePeak((await captureAudio(page, 2048))[0])).toBe(0)
})

test('the overview strip scrolls to the lowest octave', async ({ page, topScreen, touch }) => {
  const overview = topScreen.getByRole('slider', { name: 'Keyboard range' })
  await touch.dragBetween(await getPoint(overview, 0.7), await getPoint(overview, 0.02))

  await touch.pressAt(await getKeyPoint(topScreen, 'C1'))

  await expectAudibleNotes(page, ['C1'])
})

test('a knob changes a note that another finger holds', async ({ page, topScreen, touch }) => {
  const key = await getKeyPoint(topScreen, 'C4')
  const knob = await getPoint(topScreen.getByRole('slider', { name: 'Osc 1 octave' }))
  await touch.pressAt(key, knob)

  await touch.moveTo(key, { x: knob.x, y: knob.y - 46 })

  await expectAudibleNotes(page, ['C5'])
})

test('dragging the sustain handle to the bottom sets the sustain to zero', async ({ topScreen, touch }) => {
  await tapTab(topScreen, 'Volume')

  await touch.dragBy(topScreen.getByRole('slider', { name: 'Sustain handle' }), { y: 180 })

  await expect(topScreen.getByRole('slider', { name: 'Volume envelope sustain' })).toContainText(/^0%/)
})
