import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'

import { IconButton } from '@/components/IconButton'
import { useApp } from '@/core/appContext'
import { arrangerText } from '@/lang/arranger'

export function ExportButton({ projectId }: { projectId: string }): ReactElement {
  const { navigator } = useApp().services
  return (
    <IconButton
      label={arrangerText.export}
      icon={Share}
      onPress={() => navigator.pushScreen('export', { projectId })}
    />
  )
}
