import type { SampleCategory } from '@/domain/sample'
import { commonText } from '@/lang/common'
import { takeText } from '@/lang/synth'

import type { App } from '../app'
import { addSampleToProject } from '../editor/sampleEditing'
import { addUserSample, type SampleDetails } from '../library/userSamples'
import { stopAudition } from '../playback/audition'
import { reportFailure, showToast } from '../toast'
import { restartClick, stopSynth } from './playing'
import { cancelTake, recordTake } from './recordTake'

/** A take of these categories is transposed when the song's key changes. */
const TONAL_CATEGORIES: readonly SampleCategory[] = ['bass', 'synth']

interface SaveOptions extends Pick<SampleDetails, 'name' | 'category'> {
  addsToSong: boolean
}

function endReview(app: App): void {
  stopAudition(app)
  app.stores.synth.setState({ take: { status: 'idle' } })
  void restartClick(app)
}

export function discardTake(app: App): void {
  const { take } = app.stores.synth.getState()
  if (take.status !== 'review') return
  endReview(app)
  app.services.fileSystem.deleteEntry(take.recording.file).catch(app.services.logError)
}

export function recordTakeAgain(app: App): Promise<void> {
  discardTake(app)
  return recordTake(app)
}

/** Saves the take to My samples. After a failure it stays in review, so that the user can try again. */
export async function saveTake(app: App, { name, category, addsToSong }: SaveOptions): Promise<void> {
  const { take } = app.stores.synth.getState()
  if (take.status !== 'review') return
  const { file, bpm, key, startBeat } = take.recording
  stopAudition(app)
  app.stores.synth.setState({ take: { ...take, status: 'saving' } })
  try {
    const sample = await addUserSample(app, file, {
      name,
      source: 'synth',
      category,
      originalBpm: bpm,
      rootNote: null,
      key: TONAL_CATEGORIES.includes(category) ? key : null,
    })
    if (addsToSong) {
      addSampleToProject(app, sample, { trackId: null, startBeat })
      stopSynth(app)
      app.services.navigator.popScreen()
    }
    endReview(app)
    showToast(app, takeText.getSavedText(sample.name))
  } catch (error) {
    app.stores.synth.setState({ take })
    reportFailure(app, error, commonText.saveFailed)
  }
}

/** Ends everything that the synthesizer screen started. */
export function closeSynth(app: App): void {
  stopSynth(app)
  cancelTake(app)
  discardTake(app)
}
