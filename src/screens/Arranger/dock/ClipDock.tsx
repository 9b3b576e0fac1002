import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'

import { Dock } from '@/components/Dock'
import { IconButton } from '@/components/IconButton'
import { useApp } from '@/core/appContext'
import { setSelection } from '@/core/editor/editor'
import { commonText } from '@/lang/common'

import type { ClipDetails } from '../selection/clipDetails'
import { ClipButtons } from './ClipButtons'

export function ClipDock({ details }: { details: ClipDetails }): ReactElement {
  const app = useApp()
  return (
    <Dock>
      <ClipButtons details={details} />
      <IconButton
        label={commonText.done}
        icon={Check}
        tone="primary"
        diameter={52}
        onPress={() => setSelection(app, null)}
      />
    </Dock>
  )
}
