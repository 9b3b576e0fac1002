import { createExportPlan, type ExportOptions } from '@/domain/exports/exportPlan'
import type { ExportRecord } from '@/domain/exports/exportRecord'
import type { Project } from '@/domain/project'
import { throwIfAborted } from '@/services/abortSignal'
import { createTemporaryLocation } from '@/services/temporaryFiles'

import type { App } from '../app'
import { renderMix, renderStems } from '../playback/render'
import { addExport } from './addExport'
import { encodeM4a } from './encodeM4a'

/** The fraction of an M4A export's progress that rendering covers. Encoding covers the rest. */
const M4A_RENDER_FRACTION = 0.5

interface RenderObserver {
  signal: AbortSignal
  /** Receives the completed fraction, in [0, 1]. */
  onProgress: (progress: number) => void
  onEncodingStart?: () => void
}

/** Renders `project` to files and stores their record. After a failure or an abort, it leaves no file behind. */
export async function renderExport(
  app: App,
  project: Project,
  options: ExportOptions,
  { signal, onProgress, onEncodingStart }: RenderObserver,
): Promise<ExportRecord> {
  const { fileSystem } = app.services
  const { format, stemTracks } = createExportPlan(project, app.stores.library.getState().samples, options)
  const mixFiles = { wav: createTemporaryLocation('.wav'), m4a: createTemporaryLocation('.m4a') }
  const stems = stemTracks.map(({ id, name }) => ({
    trackId: id,
    trackName: name,
    file: createTemporaryLocation('.wav'),
  }))
  const renderFraction = format === 'm4a' ? M4A_RENDER_FRACTION : 1
  const reportRenderProgress = (progress: number): void => onProgress(renderFraction * progress)
  const reportEncodingProgress = (progress: number): void =>
    onProgress(renderFraction + (1 - renderFraction) * progress)
  const renderOptions = { exactLength: options.exactLength, signal, onProgress: reportRenderProgress }
  try {
    const { durationMs } =
      options.kind === 'stems'
        ? await renderStems(app, project, { mixFile: mixFiles.wav, stems }, renderOptions)
        : await renderMix(app, project, mixFiles.wav, renderOptions)
    if (format === 'm4a' && !signal.aborted) {
      onEncodingStart?.()
      await encodeM4a(app.services, mixFiles, { signal, onProgress: reportEncodingProgress })
    }
    throwIfAborted(signal)
    return await addExport(app, { project, kind: options.kind, format, durationMs, mixFile: mixFiles[format], stems })
  } finally {
    const temporaryFiles = [mixFiles.wav, mixFiles.m4a, ...stems.map((stem) => stem.file)]
    await Promise.all(temporaryFiles.map(fileSystem.deleteEntry)).catch(app.services.logError)
  }
}
