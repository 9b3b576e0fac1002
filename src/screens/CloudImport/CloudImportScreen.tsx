import type { ReactElement } from 'react'

import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'

export function CloudImportScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="CloudImport" helpTopicId="first-beat" />
    </Screen>
  )
}
