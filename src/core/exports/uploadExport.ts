import type { ExportRecord, UploadDetails } from '@/domain/exports/exportRecord'
import { accountsText } from '@/lang/accounts'
import { sharingText } from '@/lang/sharing'
import { isAccountError } from '@/services/accounts/accountError'
import type { AudioShare } from '@/services/accounts/audioShare'
import { getExportFileLocation } from '@/services/exportRepository'
import type { RunningTask } from '@/store/exportsStore'

import type { App } from '../app'
import { connectAccountIfNeeded, describeAccountError, runAccountRequest } from '../connections/connections'
import { reportFailure, showErrorToast, showToast } from '../toast'
import { getExport, putExport } from './exportRecords'
import { createSharedFile } from './sendAudio'

function setUploadTask(app: App, exportId: string, task: RunningTask | null): void {
  app.stores.exports.setState((state) => {
    const { [exportId]: _previousTask, ...uploads } = state.uploads
    return { uploads: task === null ? uploads : { ...uploads, [exportId]: task } }
  })
}

/** Does nothing if the export was deleted during its upload. */
async function updateExport(app: App, exportId: string, changes: Partial<ExportRecord>): Promise<void> {
  const record = getExport(app, exportId)
  if (record !== undefined) await putExport(app, { ...record, ...changes })
}

function reportUploadFailure(app: App, { serviceName }: AudioShare, exportId: string, error: unknown): void {
  const message = describeAccountError(error, serviceName) ?? sharingText.uploadFailed
  const reconnectAction = { label: accountsText.reconnect, onPress: () => void retryUpload(app, exportId) }
  app.services.logError(error)
  showErrorToast(app, message, isAccountError(error, 'reconnectRequired') ? reconnectAction : undefined)
}

async function runUpload(
  app: App,
  audioShare: AudioShare,
  record: ExportRecord,
  details: UploadDetails,
): Promise<void> {
  const controller = new AbortController()
  const onProgress = (progress: number): void => setUploadTask(app, record.id, { progress, controller })
  const file = createSharedFile(record.mix.name, getExportFileLocation(record.mix), record.format)
  onProgress(0)
  await updateExport(app, record.id, { shareState: 'uploading', upload: details })
  try {
    const remoteUrl = await runAccountRequest(app, 'audioShare', () =>
      audioShare.upload(file, details.title, details.isPublic, { onProgress, signal: controller.signal }),
    )
    showToast(app, sharingText.getUploadedMessage(details.title, audioShare.serviceName))
    await updateExport(app, record.id, { shareState: 'uploaded', remoteUrl })
  } catch (error) {
    if (!controller.signal.aborted) reportUploadFailure(app, audioShare, record.id, error)
    await updateExport(app, record.id, { shareState: controller.signal.aborted ? 'none' : 'failed' })
  } finally {
    setUploadTask(app, record.id, null)
  }
}

/** Uploads the mix of an export, after a sign-in if one is needed. Never rejects: a failure is shown as a toast. */
export async function uploadExport(app: App, exportId: string, details: UploadDetails): Promise<void> {
  const { audioShare } = app.services
  if (audioShare === null) {
    showErrorToast(app, sharingText.uploadUnavailable)
    return
  }
  if (!app.stores.network.getState().isOnline) {
    showErrorToast(app, sharingText.uploadOffline)
    return
  }
  if (!(await connectAccountIfNeeded(app, 'audioShare'))) return
  const record = getExport(app, exportId)
  if (record !== undefined && record.shareState !== 'uploading') await runUpload(app, audioShare, record, details)
}

/** Sends the title and visibility of the failed upload again. */
export async function retryUpload(app: App, exportId: string): Promise<void> {
  const details = getExport(app, exportId)?.upload
  if (details) await uploadExport(app, exportId, details)
}

export function cancelUpload(app: App, exportId: string): void {
  app.stores.exports.getState().uploads[exportId]?.controller.abort()
}

export function openUploadLink(app: App, url: string): Promise<void> {
  return app.services.links.openUrl(url).catch((error: unknown) => reportFailure(app, error, sharingText.linkFailed))
}

export function sendUploadLink(app: App, url: string): Promise<void> {
  return app.services.systemShare
    .shareLink(url)
    .catch((error: unknown) => reportFailure(app, error, sharingText.linkFailed))
}
