import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'

import { IconButton } from '@/components/IconButton'
import { useApp } from '@/core/appContext'
import { pausePlayback } from '@/core/playback/transport'
import { arrangerText } from '@/lang/arranger'

export function ExportButton({ projectId }: { projectId: string }): ReactElement {
  const app = useApp()

  /** The export screen has no transport. Pausing also ends a take, which then appears in its list. */
  function openExportScreen(): void {
    pausePlayback(app)
    app.services.navigator.pushScreen('export', { projectId })
  }

  return <IconButton label={arrangerText.export} icon={Share} onPress={openExportScreen} />
}
