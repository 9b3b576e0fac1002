import { getDownloadProgress, type PackDownload, type PackFailureReason } from '@/domain/library/samplePack'
import { packsText } from '@/lang/packs'
import { downloadArchive } from '@/services/packs/downloadArchive'
import { installArchive } from '@/services/packs/installArchive'
import { PackError } from '@/services/packs/packError'
import { deletePartialArchive, getReceivedFraction, loadPartialArchives } from '@/services/packs/partialArchive'

import type { App } from '../app'
import { reportFailure, showErrorToast, showToast } from '../toast'
import { isPackInstalled, putLocalPack } from './localPacks'
import { refreshPackIndex } from './packIndex'

function setDownload(app: App, packId: string, download: PackDownload): void {
  app.stores.packs.setState((state) => ({ downloads: { ...state.downloads, [packId]: download } }))
}

function getCurrentProgress(app: App, packId: string): number {
  return getDownloadProgress(app.stores.packs.getState().downloads[packId]) ?? 0
}

async function discardDownload(app: App, packId: string): Promise<void> {
  await deletePartialArchive(app.services, packId).catch(app.services.logError)
  app.stores.packs.setState((state) => {
    const { [packId]: _discardedDownload, ...downloads } = state.downloads
    return { downloads }
  })
}

/** Marks the downloads that an earlier launch left unfinished as failed, so that they can be resumed. */
export async function restorePackDownloads(app: App): Promise<void> {
  for (const archive of await loadPartialArchives(app.services)) {
    const { packId } = archive
    if (isPackInstalled(app, packId)) await discardDownload(app, packId)
    else setDownload(app, packId, { state: 'failed', reason: 'interrupted', progress: getReceivedFraction(archive) })
  }
}

async function downloadAndInstall(app: App, packId: string, signal: AbortSignal): Promise<void> {
  const serverUrl = app.services.packServerUrl
  const pack = app.stores.packs.getState().index.find((entry) => entry.id === packId)
  if (serverUrl === null || pack === undefined) throw new PackError('server', `No server lists pack "${packId}"`)

  const onProgress = (progress: number): void => setDownload(app, packId, { state: 'downloading', progress })
  onProgress(getCurrentProgress(app, packId))
  await downloadArchive(app.services, { serverUrl, pack, signal, onProgress })
  setDownload(app, packId, { state: 'installing' })
  putLocalPack(app, await installArchive(app.services, packId, app.stores.library.getState().samples))
  await discardDownload(app, packId)
  showToast(app, packsText.getReadyMessage(pack.title))
}

function getFailureReason(error: unknown, signal: AbortSignal): PackFailureReason {
  // The network and the archive raise PackError, which leaves the file system and the key-value store.
  if (!(error instanceof PackError)) return 'storage'
  return error.reason === 'connection' && signal.aborted ? 'interrupted' : error.reason
}

async function runDownload(app: App, packId: string, signal: AbortSignal): Promise<void> {
  try {
    await downloadAndInstall(app, packId, signal)
  } catch (error) {
    const reason = getFailureReason(error, signal)
    if (reason === 'corrupt') await discardDownload(app, packId)
    // The archive may have been republished under another remoteKey.
    if (reason === 'server') await refreshPackIndex(app)
    setDownload(app, packId, { state: 'failed', reason, progress: getCurrentProgress(app, packId) })
    if (reason !== 'interrupted') reportFailure(app, error, packsText.failureMessages[reason])
  }
}

/** Starts or resumes the download. Never rejects: a failure sets the pack's state to `failed`. */
export async function downloadPack(app: App, packId: string): Promise<void> {
  const { tasks } = app.stores.packs.getState()
  if (tasks.has(packId) || isPackInstalled(app, packId)) return
  if (!app.stores.network.getState().isOnline) {
    showErrorToast(app, packsText.offline)
    return
  }
  const controller = new AbortController()
  const completion = runDownload(app, packId, controller.signal).finally(() => tasks.delete(packId))
  tasks.set(packId, { controller, completion })
  await completion
}

/** Stops the download and keeps its bytes. An installation in progress runs to its end. */
export async function pausePackDownload(app: App, packId: string): Promise<void> {
  const task = app.stores.packs.getState().tasks.get(packId)
  task?.controller.abort()
  await task?.completion
}

/** Stops the download and deletes its bytes. */
export async function cancelPackDownload(app: App, packId: string): Promise<void> {
  await pausePackDownload(app, packId)
  await discardDownload(app, packId)
}

export function pauseDownloadsWhenOffline(app: App): void {
  app.stores.network.subscribe(({ isOnline }) => {
    if (!isOnline) app.stores.packs.getState().tasks.forEach((task) => task.controller.abort())
  })
}
