import type { ReactElement } from 'react'

import { commonText } from '@/lang/common'

import { Dialog } from './Dialog'

interface DeleteDialogProps {
  name: string
  message: string
  onConfirm: () => void
  onClose: () => void
}

export function DeleteDialog({ name, ...props }: DeleteDialogProps): ReactElement {
  return <Dialog {...props} title={commonText.getDeleteTitle(name)} confirmLabel={commonText.delete} isDestructive />
}
