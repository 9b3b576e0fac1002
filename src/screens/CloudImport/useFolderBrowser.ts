import { useEffect, useState } from 'react'

import { useApp } from '@/core/appContext'
import { describeAccountError } from '@/core/connections/connections'
import { listCloudFolder } from '@/core/imports/cloudFolders'
import { importText } from '@/lang/importing'
import type { CloudEntry, CloudFiles, CloudFolder } from '@/services/accounts/cloudFiles'

type Listing =
  { status: 'loading' } | { status: 'failed'; message: string } | { status: 'ready'; entries: CloudEntry[] }

interface OpenFolder {
  id: string | null
  name: string
  listing: Listing
}

export interface FolderBrowser {
  /** The open folder's ancestors, from the root. They keep their listings, so going up needs no request. */
  parents: readonly OpenFolder[]
  folder: OpenFolder
  openSubfolder: (subfolder: CloudFolder) => void
  openParent: (parentIndex: number) => void
  reloadFolder: () => void
}

const LOADING: Listing = { status: 'loading' }

/** Loads the open folder while `canLoad`, and loads it again after an interruption such as going offline. */
export function useFolderBrowser(cloudFiles: CloudFiles, canLoad: boolean): FolderBrowser {
  const app = useApp()
  const [parents, setParents] = useState<readonly OpenFolder[]>([])
  const [folder, setFolder] = useState<OpenFolder>({ id: null, name: cloudFiles.serviceName, listing: LOADING })

  function reloadFolder(): void {
    setFolder({ ...folder, listing: LOADING })
  }

  function openSubfolder({ id, name }: CloudFolder): void {
    setParents([...parents, folder])
    setFolder({ id, name, listing: LOADING })
  }

  function openParent(parentIndex: number): void {
    setParents(parents.slice(0, parentIndex))
    setFolder(parents[parentIndex] ?? folder)
  }

  if (!canLoad && folder.listing.status !== 'loading') reloadFolder()

  useEffect(() => {
    if (!canLoad || folder.listing.status !== 'loading') return
    let isCurrent = true

    function setListing(listing: Listing): void {
      if (isCurrent) setFolder({ ...folder, listing })
    }

    listCloudFolder(app, cloudFiles, folder.id).then(
      (entries) => setListing({ status: 'ready', entries }),
      (error: unknown) => {
        app.services.logError(error)
        const message = describeAccountError(error, cloudFiles.serviceName) ?? importText.listFailedMessage
        setListing({ status: 'failed', message })
      },
    )
    return () => {
      isCurrent = false
    }
  }, [app, cloudFiles, canLoad, folder])

  return { parents, folder, openSubfolder, openParent, reloadFolder }
}
