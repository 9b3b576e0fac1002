import type { SharedFile } from '../systemShare'
import type { Account, TransferOptions } from './account'

export interface AudioShare extends Account {
  /** Resolves with the URL of the track's page. For a private track, the URL includes its secret token. */
  upload: (file: SharedFile, title: string, isPublic: boolean, options?: TransferOptions) => Promise<string>
}
