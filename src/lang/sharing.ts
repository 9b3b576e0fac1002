import { type ExportRecord, getExportSizeBytes, MAX_EMAIL_SIZE_BYTES } from '@/domain/exports/exportRecord'

import { formatBytes, formatPercent, joinDetails } from './format'

export const sharingText = {
  share: 'Share',
  email: 'Email',
  upload: 'Upload',
  sendLink: 'Link',
  saveTitle: 'Save audio',
  saveToPhone: 'Save to phone',
  saved: 'Saved to your phone',
  noMailAccount: 'No email account is set up on this phone.',
  largeEmailTitle: 'Too big to email',
  shareInstead: 'Share instead',
  shareInsteadHint: 'Pick a cloud drive, then email its link',
  emailAnyway: 'Email anyway',
  fileMissing: 'That audio is no longer on this phone.',
  sendFailed: "Couldn't get the file ready. Free some space and try again.",
  linkFailed: "Couldn't open the link.",
  trackTitle: 'Track title',
  visibility: 'Who can listen',
  private: 'Private',
  public: 'Public',
  privateHint: 'Only people with your link can listen.',
  publicHint: 'Anyone can find it on your profile.',
  connectAndUpload: 'Connect and upload',
  uploadOffline: 'Upload needs a connection',
  uploadUnavailable: "Uploading isn't available",
  uploadUnavailableMessage: "This version of Trunkline can't upload. You can share the file to any app instead.",
  stemsUploadHint: 'Only the full mix is uploaded. Use Share to send the stems.',
  uploadProgress: 'Upload progress',
  cancelUpload: 'Cancel upload',
  uploadFailed: 'Upload failed',
  getLargeEmailDetails: (record: ExportRecord): string =>
    `This is ${formatBytes(getExportSizeBytes(record))}. Most inboxes stop at ${formatBytes(MAX_EMAIL_SIZE_BYTES)}.`,
  getUploadLabel: (serviceName: string): string => `Upload to ${serviceName}`,
  getAccountStatus: (serviceName: string, accountLabel: string | null): string =>
    joinDetails(serviceName, accountLabel ?? 'Not connected'),
  getUploadedMessage: (title: string, serviceName: string): string => `“${title}” is on ${serviceName}`,
  getOpenLinkLabel: (title: string): string => `Open link to ${title}`,
  getSendLinkLabel: (title: string): string => `Send link to ${title}`,
}

/** `serviceName` is undefined in a build without an audio sharing service. */
export function formatShareState(record: ExportRecord, uploadProgress: number, serviceName?: string): string {
  switch (record.shareState) {
    case 'none':
      return 'Not uploaded'
    case 'uploading':
      return `Uploading… ${formatPercent(uploadProgress)}`
    case 'failed':
      return sharingText.uploadFailed
    case 'uploaded': {
      const visibility = record.upload?.isPublic ? 'public' : 'private'
      return serviceName === undefined ? `Uploaded, ${visibility}` : `On ${serviceName}, ${visibility}`
    }
  }
}
