import type { TakeResult } from '@/audio/mixRecorder'
import { MAX_RENDER_DURATION_MS } from '@/config/limits'
import { estimateFileSizeBytes } from '@/domain/exports/audioFormat'
import type { Project } from '@/domain/project'
import { convertFramesToMs } from '@/domain/time'
import { commonText } from '@/lang/common'
import { recordingText } from '@/lang/playback'
import type { FileLocation } from '@/services/fileSystem'
import { createTemporaryLocation } from '@/services/temporaryFiles'
import type { PlaybackState } from '@/store/playbackStore'

import type { App } from '../app'
import { addExport } from '../exports/addExport'
import { reportFailure, showErrorToast, showToast } from '../toast'
import { stopAudition } from './audition'
import { stopFocusedLoop } from './focusedLoop'
import { stopMetronome } from './metronome'
import { pausePlayback, requirePlayableProject } from './transport'

/** A take that filled the storage would be lost, and would stop songs from saving. */
const MAX_FREE_SPACE_FRACTION = 0.5

function setRecordingStatus(app: App, recordingStatus: PlaybackState['recordingStatus']): void {
  if (recordingStatus !== app.stores.playback.getState().recordingStatus)
    app.stores.playback.setState({ recordingStatus })
}

async function getMaxTakeDurationMs(app: App): Promise<number> {
  const usableBytes = MAX_FREE_SPACE_FRACTION * (await app.services.fileSystem.getFreeBytes())
  const usableSeconds = Math.floor(usableBytes / estimateFileSizeBytes('wav', 1000))
  if (usableSeconds === 0) throw new Error(`usableBytes must hold one second of audio, received ${usableBytes}`)
  return Math.min(usableSeconds * 1000, MAX_RENDER_DURATION_MS)
}

function getSavedText({ frameCount, hasReachedLimit }: TakeResult): string {
  if (!hasReachedLimit) return recordingText.saved
  return convertFramesToMs(frameCount) < MAX_RENDER_DURATION_MS
    ? recordingText.savedAtLowSpace
    : recordingText.savedAtLimit
}

/** After a failure the take stays at `mixFile`, and the message offers to try again. */
async function saveTake(app: App, project: Project, mixFile: FileLocation, take: TakeResult): Promise<void> {
  const durationMs = convertFramesToMs(take.frameCount)
  try {
    await addExport(app, { project, kind: 'take', format: 'wav', durationMs, mixFile })
    const showExports = (): void => app.services.navigator.pushScreen('export', { projectId: project.id })
    showToast(app, getSavedText(take), { label: recordingText.show, onPress: showExports })
  } catch (error) {
    app.services.logError(error)
    const retrySave = (): void => void saveTake(app, project, mixFile, take)
    showErrorToast(app, recordingText.failed, { label: commonText.retry, onPress: retrySave })
  }
}

/** Records the mix from the playhead, after a count-in, until playback pauses or ends. Resolves when it is saved. */
export async function recordMix(app: App): Promise<void> {
  if (app.stores.playback.getState().recordingStatus !== 'idle') return
  const project = requirePlayableProject(app)
  if (project === undefined) return
  stopAudition(app)
  stopMetronome(app)
  stopFocusedLoop(app)
  setRecordingStatus(app, 'countIn')
  const file = createTemporaryLocation('.wav')
  try {
    const take = await app.audio.recorder.recordTake({
      file,
      meter: project,
      getMaxDurationMs: () => getMaxTakeDurationMs(app),
      onStatusChange: (status) => setRecordingStatus(app, status),
    })
    if (take.frameCount === 0) await app.services.fileSystem.deleteEntry(file)
    else await saveTake(app, project, file, take)
  } catch (error) {
    pausePlayback(app)
    reportFailure(app, error, recordingText.failed)
    await app.services.fileSystem.deleteEntry(file).catch(app.services.logError)
  } finally {
    setRecordingStatus(app, 'idle')
  }
}

/** Returns the length of the take so far: negative during the count-in, and null when none is running. */
export function getTakeElapsedMs(app: App): number | null {
  const elapsedFrames = app.audio.recorder.getElapsedFrames()
  return elapsedFrames === null ? null : convertFramesToMs(elapsedFrames)
}
