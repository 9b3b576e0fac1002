// Imports run one at a time, and continue after the user leaves the import screen.
import { ImportRefusal } from '@/domain/importRules'
import { commonText } from '@/lang/common'
import { importText } from '@/lang/importing'
import type { CloudFile, CloudFiles } from '@/services/accounts/cloudFiles'
import type { ImportPhase, ImportTask } from '@/store/importsStore'

import type { App } from '../app'
import { connectAccountIfNeeded, describeAccountError } from '../connections/connections'
import { showErrorToast, showToast } from '../toast'
import { importFile } from './importFile'

function createTask(file: CloudFile): ImportTask {
  return { file, phase: { status: 'queued' }, controller: new AbortController() }
}

function setPhase(app: App, fileId: string, phase: ImportPhase): void {
  app.stores.imports.setState(({ tasks }) => ({
    tasks: tasks.map((task) => (task.file.id === fileId ? { ...task, phase } : task)),
  }))
}

function findQueuedTask(app: App): ImportTask | undefined {
  return app.stores.imports.getState().tasks.find((task) => task.phase.status === 'queued')
}

export function countTasks(tasks: readonly ImportTask[], ...statuses: ImportPhase['status'][]): number {
  return tasks.filter((task) => statuses.includes(task.phase.status)).length
}

async function runTask(app: App, cloudFiles: CloudFiles, task: ImportTask): Promise<ImportPhase> {
  try {
    const sample = await importFile(app, cloudFiles, task, (phase) => setPhase(app, task.file.id, phase))
    return { status: 'imported', sampleId: sample.id }
  } catch (error) {
    if (error instanceof ImportRefusal) return { status: 'refused', message: importText.refusals[error.reason] }
    if (!task.controller.signal.aborted) app.services.logError(error)
    return { status: 'failed', message: describeAccountError(error, cloudFiles.serviceName) ?? commonText.saveFailed }
  }
}

/** Does nothing while an import is running. */
export function dismissImportResults(app: App): void {
  if (!app.stores.imports.getState().isRunning) app.stores.imports.setState({ tasks: [] })
}

/** Results that include a failure are kept for the next visit to the import screen. */
function showResultsToast(app: App): void {
  const { tasks } = app.stores.imports.getState()
  const importedCount = countTasks(tasks, 'imported')
  const summary = importText.getSummary(importedCount, tasks.length)
  if (importedCount === tasks.length) {
    showToast(app, summary)
    dismissImportResults(app)
  } else {
    const onPress = (): void => app.services.navigator.pushScreen('cloudImport', {})
    showErrorToast(app, summary, { label: importText.showResults, onPress })
  }
}

async function runQueue(app: App): Promise<void> {
  const { cloudFiles } = app.services
  const store = app.stores.imports
  if (cloudFiles === null || store.getState().isRunning || !findQueuedTask(app)) return
  store.setState({ isRunning: true })
  for (let task = findQueuedTask(app); task; task = findQueuedTask(app)) {
    setPhase(app, task.file.id, await runTask(app, cloudFiles, task))
  }
  store.setState({ isRunning: false })
  if (!store.getState().isScreenOpen) showResultsToast(app)
}

/** Never rejects: each file's result is in the imports store. Ignored while an import is running. */
export async function importFiles(app: App, files: readonly CloudFile[]): Promise<void> {
  if (app.stores.imports.getState().isRunning) return
  app.stores.imports.setState({ tasks: files.map(createTask) })
  await runQueue(app)
}

/** Queues the failed imports again, after a sign-in if the account needs one. */
export async function retryFailedImports(app: App): Promise<void> {
  if (!(await connectAccountIfNeeded(app, 'cloudFiles'))) return
  app.stores.imports.setState(({ tasks }) => ({
    tasks: tasks.map((task) => (task.phase.status === 'failed' ? createTask(task.file) : task)),
  }))
  await runQueue(app)
}

/** A file that is already downloaded still completes. */
export function cancelImports(app: App): void {
  for (const task of app.stores.imports.getState().tasks) task.controller.abort()
}

export function setImportScreenOpen(app: App, isScreenOpen: boolean): void {
  app.stores.imports.setState({ isScreenOpen })
  if (!isScreenOpen) dismissImportResults(app)
}
