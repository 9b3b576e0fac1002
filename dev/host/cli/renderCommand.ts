import { execFileSync } from 'node:child_process'

import { z } from 'zod'

import { createApp } from '@/core/app'
import { initializeLibrary } from '@/core/library/initializeLibrary'
import { renderMix } from '@/core/playback/render'
import type { Project } from '@/domain/project'
import type { SamplesById } from '@/domain/sample'
import { projectRecordSchema } from '@/services/storedProject'

import { createHostServices } from '../hostServices'
import { type CommandArguments, INPUT_FILE, OUTPUT_FILE, runOnHostFiles } from './command'

function parseProject(text: string): Project {
  const result = projectRecordSchema.safeParse(JSON.parse(text))
  if (!result.success) throw new Error(`PROJECT_JSON is not a valid project:\n${z.prettifyError(result.error)}`)
  return result.data
}

function assertSamplesExist(project: Project, samples: SamplesById): void {
  const sampleIds = new Set(project.tracks.flatMap((track) => track.clips.map((clip) => clip.sampleId)))
  const missingIds = [...sampleIds].filter((sampleId) => !(sampleId in samples))
  if (missingIds.length > 0) {
    throw new Error(`The bundled samples do not include ${missingIds.join(', ')}`)
  }
}

export async function runCommand(commandArguments: CommandArguments): Promise<void> {
  execFileSync('npm', ['run', '--silent', 'build:samples'], { stdio: 'inherit' })
  const services = createHostServices()
  await runOnHostFiles(services, commandArguments, async () => {
    const project = parseProject(await services.fileSystem.readText(INPUT_FILE))
    const app = createApp(services)
    await initializeLibrary(app)
    assertSamplesExist(project, app.stores.library.getState().samples)
    const { signal } = new AbortController()
    await renderMix(app, project, OUTPUT_FILE, { exactLength: false, signal, onProgress: () => undefined })
  })
}
