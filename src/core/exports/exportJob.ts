// The running export. It belongs to the app rather than to the screen, so it continues after the user leaves.
import { createUnstretchedSource } from '@/domain/events/bufferSource'
import { createExportPlan, type ExportOptions, type ExportPlan } from '@/domain/exports/exportPlan'
import type { Project } from '@/domain/project'
import type { Sample } from '@/domain/sample'
import { commonText } from '@/lang/common'
import { exportsText } from '@/lang/exports'
import { sharingText } from '@/lang/sharing'
import type { Unsubscribe } from '@/services/subscription'
import type { ExportJob, ExportOutcome } from '@/store/exportsStore'

import type { App } from '../app'
import { showErrorToast, showToast } from '../toast'
import { renderExport } from './renderExport'
import { getExportAudio, sendAudio } from './sendAudio'

export interface ExportWarning {
  title: string
  message: string
}

async function findLowSpaceWarning(app: App, plan: ExportPlan): Promise<ExportWarning | null> {
  try {
    const freeBytes = await app.services.fileSystem.getFreeBytes()
    if (freeBytes >= plan.recommendedFreeBytes) return null
    return {
      title: exportsText.lowSpaceTitle,
      message: exportsText.getLowSpaceMessage(plan.recommendedFreeBytes, freeBytes),
    }
  } catch (error) {
    app.services.logError(error)
    return null
  }
}

function findMissingSoundsWarning({ missingClipCount }: ExportPlan): ExportWarning | null {
  if (missingClipCount === 0) return null
  return { title: exportsText.missingSoundsTitle, message: exportsText.getMissingSoundsMessage(missingClipCount) }
}

/** The decoded buffer stays in the cache, where the render finds it. */
async function canDecodeSample(app: App, sample: Sample): Promise<boolean> {
  const lease = app.audio.buffers.acquireBuffer(createUnstretchedSource(sample))
  await lease.loading
  const isDecoded = lease.getStatus() === 'ready'
  lease.release()
  return isDecoded
}

async function findUnreadableFilesWarning(app: App, { requiredSamples }: ExportPlan): Promise<ExportWarning | null> {
  const storedSamples = requiredSamples.filter((sample) => sample.fileRoot !== 'bundledSamples')
  const decodeResults = await Promise.all(storedSamples.map((sample) => canDecodeSample(app, sample)))
  const names = storedSamples.filter((_, index) => !decodeResults[index]).map((sample) => sample.name)
  if (names.length === 0) return null
  return { title: exportsText.missingSoundsTitle, message: exportsText.getUnreadableFilesMessage(names) }
}

/** Returns what the user must confirm before `plan` is rendered. */
export async function listExportWarnings(app: App, plan: ExportPlan): Promise<ExportWarning[]> {
  const warnings = [
    findMissingSoundsWarning(plan),
    await findUnreadableFilesWarning(app, plan),
    await findLowSpaceWarning(app, plan),
  ]
  return warnings.filter((warning) => warning !== null)
}

/** The native writers report a full disk in different ways, so the free space identifies that cause. */
async function describeFailure(app: App, project: Project, options: ExportOptions): Promise<string> {
  const plan = createExportPlan(project, app.stores.library.getState().samples, options)
  return (await findLowSpaceWarning(app, plan)) === null ? exportsText.renderFailed : commonText.saveFailed
}

function updateJob(app: App, changes: Partial<ExportJob>): void {
  app.stores.exports.setState(({ job }) => ({ job: job && { ...job, ...changes } }))
}

function reportOutcome(app: App, projectId: string, outcome: ExportOutcome): void {
  if (app.stores.exports.getState().watchedProjectId === projectId) {
    app.stores.exports.setState({ outcome })
  } else if (outcome.status === 'failed') {
    showErrorToast(app, outcome.message)
  } else {
    showToast(app, exportsText.getReadyMessage(exportsText.getRecordTitle(outcome.record)), {
      label: sharingText.share,
      onPress: () => void sendAudio(app, getExportAudio(outcome.record), 'shareSheet'),
    })
  }
}

/** Does nothing while another job runs. Never rejects. */
export async function runExportJob(app: App, project: Project, options: ExportOptions): Promise<void> {
  if (app.stores.exports.getState().job !== null) return
  const controller = new AbortController()
  app.stores.exports.setState({ job: { project, options, phase: 'rendering', progress: 0, controller }, outcome: null })
  try {
    const record = await renderExport(app, project, options, {
      signal: controller.signal,
      onProgress: (progress) => updateJob(app, { progress }),
      onEncodingStart: () => updateJob(app, { phase: 'encoding' }),
    })
    reportOutcome(app, project.id, { status: 'completed', record })
  } catch (error) {
    if (controller.signal.aborted) return
    app.services.logError(error)
    reportOutcome(app, project.id, { status: 'failed', message: await describeFailure(app, project, options) })
  } finally {
    app.stores.exports.setState({ job: null })
  }
}

export function cancelExportJob(app: App): void {
  updateJob(app, { phase: 'canceling' })
  app.stores.exports.getState().job?.controller.abort()
}

export function clearExportOutcome(app: App): void {
  app.stores.exports.setState({ outcome: null })
}

/** Until unsubscribed, the outcome of a job of `projectId` goes to the store instead of a toast. */
export function watchExportOutcome(app: App, projectId: string): Unsubscribe {
  app.stores.exports.setState({ watchedProjectId: projectId })
  return () => app.stores.exports.setState({ watchedProjectId: null, outcome: null })
}
