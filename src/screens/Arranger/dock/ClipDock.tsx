import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'

import { Dock } from '@/components/Dock'
import { IconButton } from '@/components/IconButton'
import { useApp } from '@/core/appContext'
import { setSelection } from '@/core/editor/editor'
import { commonText } from '@/lang/common'
import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

import type { ClipDetails } from '../selection/clipDetails'
import { ClipButtons } from './ClipButtons'
import { DockButton } from './DockButton'
import { useHistoryActions } from './useHistoryActions'

export function ClipDock({ details }: { details: ClipDetails }): ReactElement {
  const app = useApp()
  const { undo } = useHistoryActions()
  return (
    <Dock>
      <ClipButtons details={details} />
      <DockButton {...undo} isStacked />
      <IconButton
        label={commonText.done}
        icon={Check}
        tone="primary"
        diameter={TOUCH_TARGET_SIZE}
        onPress={() => setSelection(app, null)}
      />
    </Dock>
  )
}
