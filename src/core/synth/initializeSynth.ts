import { shallow } from 'zustand/shallow'

import { getMetronomeMeter } from '@/domain/metronome'

import type { App } from '../app'
import { getOpenProject } from '../editor/editor'
import { restorePatches } from './patches'
import { refreshLatch, restartClick, stopSynth, updateClickGain } from './playing'

function subscribeToSynthStore(app: App): void {
  app.audio.synth.setSound(app.stores.synth.getState().workingPatch.sound)
  app.stores.synth.subscribe(({ workingPatch: { sound }, keys }, previous) => {
    if (sound !== previous.workingPatch.sound) app.audio.synth.setSound(sound)
    if (keys.activePitches !== previous.keys.activePitches) app.audio.synth.setPitches(keys.activePitches)
    if (sound.arp.mode !== previous.workingPatch.sound.arp.mode) refreshLatch(app)
  })
}

function subscribeToMetronomeSettings(app: App): void {
  app.stores.projects.subscribe((_, previous) => {
    const project = getOpenProject(app)
    const previousProject = project && previous.projects[project.id]
    if (!project || !previousProject || !app.stores.synth.getState().isRunning) return
    if (!shallow(getMetronomeMeter(project), getMetronomeMeter(previousProject))) void restartClick(app)
    else if (project.metronome !== previousProject.metronome) updateClickGain(app)
  })
}

export function initializeSynth(app: App): Promise<void> {
  subscribeToSynthStore(app)
  subscribeToMetronomeSettings(app)
  app.services.audioSession.subscribeToInterruptions(() => stopSynth(app))
  app.services.lifecycle.subscribeToBackground(() => stopSynth(app))
  return restorePatches(app)
}
