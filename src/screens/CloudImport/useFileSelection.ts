import { useState } from 'react'

import type { CloudFile } from '@/services/accounts/cloudFiles'

export interface FileSelection {
  /** In the order of selection. They can be in different folders. */
  files: CloudFile[]
  isSelected: (file: CloudFile) => boolean
  setSelected: (files: readonly CloudFile[], isSelected: boolean) => void
}

export function useFileSelection(): FileSelection {
  const [filesById, setFilesById] = useState<ReadonlyMap<string, CloudFile>>(new Map())
  return {
    files: [...filesById.values()],
    isSelected: (file) => filesById.has(file.id),
    setSelected: (files, isSelected) =>
      setFilesById((previous) => {
        const next = new Map(previous)
        for (const file of files) {
          if (isSelected) next.set(file.id, file)
          else next.delete(file.id)
        }
        return next
      }),
  }
}
