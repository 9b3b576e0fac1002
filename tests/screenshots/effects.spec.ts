import { createEffectSlot, listPresets } from '@/domain/effects/effectPresets'
import { EFFECT_TYPES } from '@/domain/effects/effectSlot'
import { effectNames } from '@/lang/effects'

import { tapButton } from '../support/preview/actions'
import { test } from '../support/preview/fixtures'
import { getSlider, openEffectsSheet } from '../support/preview/mixing'
import { saveScreenshot } from '../support/preview/screenshot'
import { getPoint } from '../support/preview/touch'
import { buildSampleTrack } from '../support/sampleTrack'

const EQ_VALUES = {
  lowCutEnabled: 1,
  lowCutHz: 45,
  lowHz: 110,
  lowGainDb: 4,
  lowMidGainDb: -6,
  highMidHz: 3200,
  highMidGainDb: 9,
  highHz: 11_000,
  highGainDb: 5,
}
const CHAIN = [
  createEffectSlot('paramEq', EQ_VALUES),
  createEffectSlot('reverb', 'darkHall'),
  { ...createEffectSlot('distortion'), bypass: true },
]

function buildBellsTrack(effects) {
  return buildSampleTrack('Glass Bells', [{}, { startBeat: 64 }], { effects })
}

test('effect chain and the effect picker @main', async ({ page, topScreen }) => {
  const sheet = await openEffectsSheet(page, topScreen, [buildBellsTrack(CHAIN)])
  await sheet.getByRole('tab', { name: 'Mid 2' }).tap()
  await saveScreenshot(page, 'effects')
  await tapButton(sheet, 'Add effect · 3 of 8')
  await saveScreenshot(page, 'effects-add')
})

test('reordering and removing an effect', async ({ page, topScreen, touch }) => {
  const sheet = await openEffectsSheet(page, topScreen, [buildBellsTrack(CHAIN.toReversed())])
  const point = await getPoint(getSlider(sheet, 'Reorder Parametric EQ'))
  await touch.pressAt(point)
  await touch.moveTo({ x: point.x, y: point.y - 80 })
  await saveScreenshot(page, 'effects-reordering')
  await touch.releaseTouches()
  await tapButton(sheet, 'Remove Distortion')
  await saveScreenshot(page, 'effects-removed')
})

test('each effect of a full chain', async ({ page, topScreen }) => {
  const effects = EFFECT_TYPES.map((type) => createEffectSlot(type, listPresets(type)[0].id))
  const sheet = await openEffectsSheet(page, topScreen, [buildBellsTrack(effects)])
  for (const type of EFFECT_TYPES.toReversed()) {
    await sheet.getByRole('button', { name: effectNames[type], expanded: false }).tap()
    await saveScreenshot(page, `effects-${type}`)
  }
})

test('track without clips or effects @main', async ({ page, topScreen }) => {
  await openEffectsSheet(page, topScreen, [
    buildSampleTrack('808 Trunk', [], { name: 'An 808 With A Name That Is Far Too Long For One Line Of Text' }),
  ])
  await saveScreenshot(page, 'effects-empty')
})
