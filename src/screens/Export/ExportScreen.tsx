import type { ReactElement } from 'react'

import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'

export function ExportScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Export" helpTopicId="first-beat" />
    </Screen>
  )
}
