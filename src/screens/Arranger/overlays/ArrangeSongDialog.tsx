import type { ReactElement } from 'react'

import { Dialog } from '@/components/Dialog'
import { useApp } from '@/core/appContext'
import { arrangeSong } from '@/core/styles/styles'
import type { BarRange } from '@/domain/project'
import { stylesText } from '@/lang/styles'

/** Confirms an arrangement that discards the clips outside `loopBars`. */
export function ArrangeSongDialog({ loopBars, onClose }: { loopBars: BarRange; onClose: () => void }): ReactElement {
  const app = useApp()
  return (
    <Dialog
      title={stylesText.replaceTitle}
      message={stylesText.getReplaceMessage(loopBars)}
      confirmLabel={stylesText.replace}
      isDestructive
      onConfirm={() => arrangeSong(app, loopBars)}
      onClose={onClose}
    />
  )
}
