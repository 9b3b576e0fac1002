import { MAX_RENDER_DURATION_MS } from '@/config/limits'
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

function setRecordingStatus(app: App, recordingStatus: PlaybackState['recordingStatus']): void {
  if (recordingStatus !== app.stores.playback.getState().recordingStatus)
    app.stores.playback.setState({ recordingStatus })
}

/** After a failure the take stays at `mixFile`, and the message offers to try again. */
async function saveTake(app: App, project: Project, mixFile: FileLocation, frameCount: number): Promise<void> {
  const durationMs = convertFramesToMs(frameCount)
  try {
    await addExport(app, { project, kind: 'take', format: 'wav', durationMs, mixFile })
    const showExports = (): void => app.services.navigator.pushScreen('export', { projectId: project.id })
    const text = durationMs < MAX_RENDER_DURATION_MS ? recordingText.saved : recordingText.savedAtLimit
    showToast(app, text, { label: recordingText.show, onPress: showExports })
  } catch (error) {
    app.services.logError(error)
    const retrySave = (): void => void saveTake(app, project, mixFile, frameCount)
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
    const frameCount = await app.audio.recorder.recordTake({
      file,
      meter: project,
      onStatusChange: (status) => setRecordingStatus(app, status),
    })
    if (frameCount === 0) await app.services.fileSystem.deleteEntry(file)
    else await saveTake(app, project, file, frameCount)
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
