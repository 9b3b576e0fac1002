// Edits of a track's effect chain. Each returns `project` itself if it changes nothing.
import { MAX_EFFECT_SLOT_COUNT } from '@/config/limits'

import type { Project } from '../project'
import { updateById, updateTrack } from '../projectTree'
import { clampToRange } from '../range'
import type { ParameterValues } from './effectParameters'
import { type EffectSlot, setParameterValues } from './effectSlot'

export interface EffectAddress {
  trackId: string
  effectId: string
}

function updateChain(project: Project, trackId: string, update: (effects: EffectSlot[]) => EffectSlot[]): Project {
  return updateTrack(project, trackId, (track) => {
    const effects = update(track.effects)
    return effects === track.effects ? track : { ...track, effects }
  })
}

function updateEffect(project: Project, address: EffectAddress, update: (slot: EffectSlot) => EffectSlot): Project {
  return updateChain(project, address.trackId, (effects) => updateById(effects, address.effectId, update))
}

/** Appends `slot`, unless the chain is full or already contains its id. */
export function addEffect(project: Project, trackId: string, slot: EffectSlot): Project {
  return updateChain(project, trackId, (effects) => {
    const canAdd = effects.length < MAX_EFFECT_SLOT_COUNT && effects.every(({ id }) => id !== slot.id)
    return canAdd ? [...effects, slot] : effects
  })
}

export function removeEffect(project: Project, { trackId, effectId }: EffectAddress): Project {
  return updateChain(project, trackId, (effects) => {
    const remainingEffects = effects.filter((slot) => slot.id !== effectId)
    return remainingEffects.length === effects.length ? effects : remainingEffects
  })
}

/** `targetIndex` is clamped to the chain. */
export function moveEffect(project: Project, { trackId, effectId }: EffectAddress, targetIndex: number): Project {
  return updateChain(project, trackId, (effects) => {
    const index = clampToRange(targetIndex, { min: 0, max: effects.length - 1 })
    const movedSlot = effects.find((slot) => slot.id === effectId)
    if (movedSlot === undefined || effects[index] === movedSlot) return effects
    const otherSlots = effects.filter((slot) => slot !== movedSlot)
    return [...otherSlots.slice(0, index), movedSlot, ...otherSlots.slice(index)]
  })
}

export function setEffectBypass(project: Project, address: EffectAddress, bypass: boolean): Project {
  return updateEffect(project, address, (slot) => (slot.bypass === bypass ? slot : { ...slot, bypass }))
}

export function setEffectParams(project: Project, address: EffectAddress, values: ParameterValues): Project {
  return updateEffect(project, address, (slot) => setParameterValues(slot, values))
}
