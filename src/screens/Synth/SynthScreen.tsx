import type { ReactElement } from 'react'

import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'

export function SynthScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Synth" helpTopicId="first-beat" />
    </Screen>
  )
}
