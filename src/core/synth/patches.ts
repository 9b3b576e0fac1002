import { produce } from 'immer'

import { createId } from '@/domain/id'
import { createUniqueName } from '@/domain/name'
import { areSoundsEqual, patchSchema, type SynthPatch, type SynthSound } from '@/domain/synth/patch'
import { PRESETS } from '@/domain/synth/presets/presetGroups'
import { commonText } from '@/lang/common'
import { patchText } from '@/lang/synth'
import { loadDocument, loadDocuments, saveDocument } from '@/services/documents'
import type { SynthState } from '@/store/synthStore'

import type { App } from '../app'
import { reportFailure, showToast } from '../toast'

const WORKING_PATCH_KEY = 'workingPatch'
const PATCH_KEY_PREFIX = 'patch/'

type SoundEdit = (draft: SynthSound) => void

/** Returns whether `write` succeeded. A failure is reported to the user. */
async function tryWrite(app: App, write: Promise<void>): Promise<boolean> {
  try {
    await write
    return true
  } catch (error) {
    reportFailure(app, error, commonText.saveFailed)
    return false
  }
}

function setWorkingPatch(app: App, workingPatch: SynthPatch): void {
  app.stores.synth.setState({ workingPatch })
  void tryWrite(app, saveDocument(app.services.keyValueStore, WORKING_PATCH_KEY, workingPatch))
}

function listOtherPatches(app: App, patchId: string): SynthPatch[] {
  return app.stores.synth.getState().userPatches.filter(({ id }) => id !== patchId)
}

/** A name that another patch has gets a number. Returns null if the write failed. */
async function storeUserPatch(app: App, requestedPatch: SynthPatch): Promise<SynthPatch | null> {
  const usedNames = listOtherPatches(app, requestedPatch.id).map(({ name }) => name)
  const patch = { ...requestedPatch, name: createUniqueName(requestedPatch.name, usedNames) }
  if (!(await tryWrite(app, saveDocument(app.services.keyValueStore, PATCH_KEY_PREFIX + patch.id, patch)))) return null
  app.stores.synth.setState({ userPatches: [...listOtherPatches(app, patch.id), patch] })
  return patch
}

export async function restorePatches(app: App): Promise<void> {
  const { keyValueStore } = app.services
  const { documents, unreadableDocuments } = await loadDocuments(keyValueStore, PATCH_KEY_PREFIX, patchSchema)
  app.stores.synth.setState({ userPatches: documents, unreadablePatches: unreadableDocuments })
  const workingPatch = await loadDocument(keyValueStore, WORKING_PATCH_KEY, patchSchema)
  if (workingPatch !== null) app.stores.synth.setState({ workingPatch })
}

/** Whether the working sound is stored in no preset or saved patch. */
export function selectIsPatchEdited({ workingPatch, userPatches }: SynthState): boolean {
  const source = [...userPatches, ...Object.values(PRESETS).flat()].find(({ id }) => id === workingPatch.id)
  return source === undefined || !areSoundsEqual(source.sound, workingPatch.sound)
}

/** Makes `edit` audible during a gesture, without writing to storage. */
export function previewSoundEdit(app: App, edit: SoundEdit): void {
  const { workingPatch } = app.stores.synth.getState()
  app.stores.synth.setState({
    workingPatch: produce(workingPatch, (draft) => {
      edit(draft.sound)
    }),
  })
}

export function editSound(app: App, edit: SoundEdit): void {
  previewSoundEdit(app, edit)
  setWorkingPatch(app, app.stores.synth.getState().workingPatch)
}

export function loadPatch(app: App, patch: SynthPatch): void {
  const state = app.stores.synth.getState()
  setWorkingPatch(app, patch)
  if (!selectIsPatchEdited(state)) return
  const restoreEdits = (): void => setWorkingPatch(app, state.workingPatch)
  showToast(app, patchText.editsReplaced, { label: commonText.undo, onPress: restoreEdits })
}

/** Saves the working sound as a new patch, or over the one with `id`. */
export async function savePatch(app: App, name: string, id = createId()): Promise<void> {
  const patch = await storeUserPatch(app, { ...app.stores.synth.getState().workingPatch, id, name })
  if (patch === null) return
  setWorkingPatch(app, patch)
  showToast(app, patchText.getSavedText(patch.name))
}

export async function renamePatch(app: App, original: SynthPatch, name: string): Promise<void> {
  const patch = await storeUserPatch(app, { ...original, name })
  const { workingPatch } = app.stores.synth.getState()
  if (patch?.id === workingPatch.id) setWorkingPatch(app, { ...workingPatch, name: patch.name })
}

export async function deletePatch(app: App, patchId: string): Promise<void> {
  if (!(await tryWrite(app, app.services.keyValueStore.removeItem(PATCH_KEY_PREFIX + patchId)))) return
  app.stores.synth.setState({ userPatches: listOtherPatches(app, patchId) })
}

export async function deleteUnreadablePatch(app: App, key: string): Promise<void> {
  if (!(await tryWrite(app, app.services.keyValueStore.removeItem(key)))) return
  app.stores.synth.setState(({ unreadablePatches }) => ({
    unreadablePatches: unreadablePatches.filter((patch) => patch.key !== key),
  }))
}
