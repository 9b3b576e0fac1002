import type { ReactElement } from 'react'

import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'

export function ArrangerScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Arranger" helpTopicId="first-beat" />
    </Screen>
  )
}
