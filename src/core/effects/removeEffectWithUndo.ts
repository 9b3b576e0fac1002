import { addEffect, type EffectAddress, moveEffect, removeEffect } from '@/domain/effects/chainEdits'
import { findTrack } from '@/domain/projectTree'
import { commonText } from '@/lang/common'
import { effectNames, effectsText } from '@/lang/effects'

import type { App } from '../app'
import { editProject, getOpenProject } from '../editor/editor'
import { showToast } from '../toast'

/** The toast's action restores the effect and keeps any edit that was made in the meantime. */
export function removeEffectWithUndo(app: App, address: EffectAddress): void {
  const project = getOpenProject(app)
  const effects = (project && findTrack(project, address.trackId)?.effects) ?? []
  const index = effects.findIndex(({ id }) => id === address.effectId)
  const slot = effects[index]
  if (slot === undefined) return
  editProject(app, (current) => removeEffect(current, address))
  showToast(app, effectsText.getRemovedMessage(effectNames[slot.type]), {
    label: commonText.undo,
    onPress: () => editProject(app, (current) => moveEffect(addEffect(current, address.trackId, slot), address, index)),
  })
}
