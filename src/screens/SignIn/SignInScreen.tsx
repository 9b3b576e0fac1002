import type { ReactElement } from 'react'

import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'

export function SignInScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="SignIn" helpTopicId="first-beat" />
    </Screen>
  )
}
