import { createEffectSlot } from '@/domain/effects/effectPresets'

import { getBundledSample } from '../support/bundledSamples'
import { buildNote, buildPatternClip, buildProject } from '../support/factories'
import { createBlankSong, getButton, tapButton } from '../support/preview/actions'
import { closeSheet, getClip, getHandle, openSeededProject, openTempoSheet, tapLane } from '../support/preview/arranger'
import { test } from '../support/preview/fixtures'
import { searchSounds } from '../support/preview/library'
import { saveScreenshot } from '../support/preview/screenshot'
import { getPoint } from '../support/preview/touch'
import { buildSampleTrack } from '../support/sampleTrack'
import { buildStyledProject } from '../support/styledProject'

function buildPatternTrack(sampleName, notes, placements, overrides = {}) {
  const sampleId = getBundledSample(sampleName).id
  const clips = placements.map((placement) => buildPatternClip({ sampleId, notes, lengthBeats: 8, ...placement }))
  return buildSampleTrack(sampleName, [], { clips, ...overrides })
}

function buildSong(overrides = {}) {
  const bassNotes = [
    [0, 3, 29],
    [3.5, 1.5, 29],
    [5, 2, 32],
    [7, 1, 36],
  ].map(([startBeat, lengthBeats, pitch]) => buildNote({ startBeat, lengthBeats, pitch }))
  const kickNotes = [0, 2.5, 3.5, 5].map((startBeat) => buildNote({ startBeat, velocity: 0.8 }))
  const hatNotes = Array.from({ length: 16 }, (_, step) =>
    buildNote({ startBeat: step / 2, velocity: 1 - (step % 3) / 4 }),
  )
  const tracks = [
    buildSampleTrack('Glass Bells', [{ loopCount: 2 }], {
      effects: [createEffectSlot('paramEq'), createEffectSlot('reverb')],
    }),
    buildPatternTrack('808 Trunk', bassNotes, [{ startBeat: 8, loopCount: 2 }], { volume: 0.95, pitchSemitones: -12 }),
    buildPatternTrack('Kick Punch', kickNotes, [{ startBeat: 8, loopCount: 3 }]),
    buildPatternTrack('Hat Crisp', hatNotes, [{ startBeat: 4, loopCount: 2 }, { startBeat: 24 }], { volume: 0.6 }),
    buildSampleTrack('Riser Dust', [{ startBeat: 8 }], { muted: true, volume: 0.45 }),
    buildSampleTrack(
      'Clap Dry',
      [2, 6, 10, 14, 18, 22].map((startBeat) => ({ startBeat })),
    ),
  ]
  return buildProject({
    name: 'Night Shift',
    loopEnabled: true,
    loopRegion: { startBar: 2, endBar: 6 },
    tracks,
    ...overrides,
  })
}

test('empty arranger @main', async ({ page, topScreen }) => {
  await createBlankSong(topScreen, 'A Very Long Drive Home Through The City With No Signal At Al')
  await saveScreenshot(page, 'arranger-empty')
})

test('arranger @main', async ({ page, topScreen }) => {
  await openSeededProject(page, topScreen, buildSong())
  await getHandle(topScreen, 'Playhead').tap({ position: { x: 160, y: 34 } })
  await saveScreenshot(page, 'arranger')
  await getClip(topScreen, 'Pattern A').first().tap()
  await saveScreenshot(page, 'arranger-selected')
  await openTempoSheet(topScreen)
  await saveScreenshot(page, 'arranger-tempo')
})

test('sections @main', async ({ page, topScreen }) => {
  const sections = [
    { id: 'intro', kind: 'intro', startBar: 0, endBar: 2 },
    { id: 'hook', kind: 'hook', startBar: 2, endBar: 6 },
  ]
  await openSeededProject(page, topScreen, buildSong({ sections }))
  await saveScreenshot(page, 'arranger-sections')
  await tapButton(topScreen, 'Hook section, Bars 3–6')
  await saveScreenshot(page, 'arranger-section-sheet')
})

test('a generated song @main', async ({ page, topScreen, viewport }) => {
  await openSeededProject(page, topScreen, buildStyledProject('drill', 3))
  if (viewport.width > viewport.height) await tapButton(topScreen, 'More')
  await saveScreenshot(page, 'arranger-make-song')
  await tapButton(topScreen, 'Make it a song')
  await saveScreenshot(page, 'arranger-song')
})

test('track sheets', async ({ page, topScreen }) => {
  await openSeededProject(page, topScreen, buildSong())
  const buttonsByScene = {
    track: 'More for 808 Trunk',
    pitch: 'Pitch of 808 Trunk, −12 st',
    snap: 'Snap and zoom, Beat',
  }
  for (const [scene, buttonName] of Object.entries(buttonsByScene)) {
    await tapButton(topScreen, buttonName)
    await saveScreenshot(page, `arranger-${scene}`)
    await closeSheet(topScreen)
  }
  await openTempoSheet(topScreen)
  await topScreen.getByRole('textbox', { name: 'BPM' }).fill('250')
  await saveScreenshot(page, 'arranger-tempo-invalid')
})

test('clip sheets', async ({ page, topScreen, touch }) => {
  const tracks = [buildSampleTrack('Glass Bells', [{ fadeInBeats: 2, fadeOutBeats: 4, gainDb: 1.5 }])]
  await openSeededProject(page, topScreen, buildSong({ tracks }))
  await touch.longPressOn(getClip(topScreen, 'Glass Bells'))
  await saveScreenshot(page, 'arranger-clip-menu')
  await tapButton(topScreen, 'Fades, gain and reverse')
  await saveScreenshot(page, 'arranger-clip-sound')
})

test('edits in progress', async ({ page, topScreen, touch }) => {
  const hatClips = [0, 1, 2, 6].map((startBeat) => ({ startBeat }))
  const tracks = [
    buildSampleTrack('Hat Crisp', hatClips),
    buildSampleTrack('Hat Runner'),
    buildSampleTrack('808 Trunk'),
  ]
  await openSeededProject(page, topScreen, buildSong({ tracks, loopEnabled: false }))
  await getClip(topScreen, 'Hat Crisp').last().tap()
  await saveScreenshot(page, 'arranger-short-clip')
  await tapLane(page, topScreen, '808 Trunk', 260)
  await saveScreenshot(page, 'arranger-lane-offer')

  await getClip(topScreen, 'Hat Runner').tap()
  const { x, y } = await getPoint(getHandle(topScreen, 'Move clip'))
  await touch.pressAt({ x, y })
  await touch.moveTo({ x: x + 145, y: y + 100 })
  await saveScreenshot(page, 'arranger-moving')
  await touch.cancelTouches()

  await tapButton(topScreen, 'Add another track')
  await searchSounds(topScreen, 'Drums Bounce')
  await touch.pressAt(await getPoint(getButton(topScreen, 'Play Drums Bounce')))
  await page.waitForTimeout(600)
  await touch.moveTo({ x: 160, y: 660 })
  await saveScreenshot(page, 'arranger-dropping')
})

test('missing and preparing clips', async ({ page, topScreen }) => {
  const tracks = [buildSampleTrack('Glass Bells'), buildSampleTrack('Hat Runner', [{ id: 'hats', loopCount: 2 }])]
  await openSeededProject(page, topScreen, buildSong({ tracks, loopEnabled: false }))
  await page.evaluate((sample) => {
    const missingSample = { ...sample, downloaded: false }
    window.previewApp.stores.library.setState(({ samples }) => ({
      samples: { ...samples, [sample.id]: missingSample },
    }))
  }, getBundledSample('Glass Bells'))
  await getClip(topScreen, 'Glass Bells').tap()
  await page.evaluate(() => window.previewApp.stores.playback.setState({ preparingClipIds: new Set(['hats']) }))
  await saveScreenshot(page, 'arranger-missing')
})

test('a song that no longer exists', async ({ page, topScreen }) => {
  await page.evaluate(() => window.previewApp.services.navigator.pushScreen('arranger', { projectId: 'deleted' }))
  await topScreen.getByText('Song not found').first().waitFor()
  await saveScreenshot(page, 'arranger-not-found')
})
