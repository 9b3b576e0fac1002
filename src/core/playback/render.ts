// Both renders reject when `signal` aborts, and with a RangeError for a project that is empty or too long.
import { writeMix } from '@/audio/mixWriter'
import type { RenderContext } from '@/audio/offlineRender'
import { type StemFiles, writeStems } from '@/audio/stemWriter'
import { compileMix, type Mix } from '@/domain/events/mix'
import type { Project } from '@/domain/project'
import { convertFramesToMs } from '@/domain/time'
import type { FileLocation } from '@/services/fileSystem'

import type { App } from '../app'

interface RenderOptions extends Pick<RenderContext, 'signal' | 'onProgress'> {
  /** Whether the file ends on the last bar line, even if that cuts a tail. */
  exactLength: boolean
}

interface RenderResult {
  durationMs: number
}

function compileProject(app: App, project: Project): Mix {
  return compileMix({ project, samples: app.stores.library.getState().samples, soloTrackId: null })
}

function createRenderContext({ audio }: App, { signal, onProgress }: RenderOptions): RenderContext {
  return { backend: audio.backend, buffers: audio.buffers, signal, onProgress }
}

export async function renderMix(
  app: App,
  project: Project,
  file: FileLocation,
  options: RenderOptions,
): Promise<RenderResult> {
  const context = createRenderContext(app, options)
  const frameCount = await writeMix(compileProject(app, project), file, options.exactLength, context)
  return { durationMs: convertFramesToMs(frameCount) }
}

export async function renderStems(
  app: App,
  project: Project,
  files: StemFiles,
  options: RenderOptions,
): Promise<RenderResult> {
  const context = createRenderContext(app, options)
  const frameCount = await writeStems(compileProject(app, project), files, options.exactLength, context)
  return { durationMs: convertFramesToMs(frameCount) }
}
