import type { ReactElement } from 'react'

import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'

export function PatternScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Pattern" helpTopicId="first-beat" />
    </Screen>
  )
}
