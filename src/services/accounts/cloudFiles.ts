import type { FileLocation } from '../fileSystem'
import type { Account, TransferOptions } from './account'

export interface CloudFolder {
  kind: 'folder'
  id: string
  name: string
}

export interface CloudFile {
  kind: 'file'
  id: string
  name: string
  sizeBytes: number
}

export type CloudEntry = CloudFolder | CloudFile

export interface CloudFiles extends Account {
  /** Returns every entry of a folder, in no particular order. A null `folderId` is the root. */
  listFolder: (folderId: string | null) => Promise<CloudEntry[]>
  /** Downloads to a temporary file, which the caller deletes. A failed download leaves no file. */
  download: (fileId: string, options?: TransferOptions) => Promise<FileLocation>
}
