import type { FileLocation } from './fileSystem'

export interface SharedFile {
  location: FileLocation
  /** The name that the recipient sees, with its extension. Must come from `createFileName`. */
  fileName: string
  mimeType: 'audio/wav' | 'audio/mp4'
}

export type ShareResult = 'completed' | 'canceled'

export interface SystemShare {
  shareFiles: (files: SharedFile[]) => Promise<ShareResult>
  shareLink: (url: string) => Promise<void>
  /** Saves a copy outside the app, where the user's other apps can open it. */
  saveFiles: (files: SharedFile[]) => Promise<ShareResult>
  composeEmail: (subject: string, files: SharedFile[]) => Promise<ShareResult | 'noMailAccount'>
}
