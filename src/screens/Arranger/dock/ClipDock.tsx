import Check from 'lucide-react-native/icons/check'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'

import { Dock } from '@/components/Dock'
import { IconButton } from '@/components/IconButton'
import { useApp } from '@/core/appContext'
import { setSelection } from '@/core/editor/editor'
import { clipText } from '@/lang/clips'
import { commonText } from '@/lang/common'

import type { ClipDetails } from '../selection/clipDetails'
import { useClipActions } from '../selection/useClipActions'
import { DockButton } from './DockButton'
import { useHistoryActions } from './useHistoryActions'

export function ClipDock({ details }: { details: ClipDetails }): ReactElement {
  const app = useApp()
  const actions = useClipActions(details)
  const { undo } = useHistoryActions()
  const edit = { ...(actions.pattern ?? actions.sound), label: clipText.edit, icon: Pencil }
  const split = { ...actions.split, label: clipText.split }
  return (
    <Dock>
      {[actions.download ?? edit, split, actions.duplicate, actions.delete, undo].map((action) => (
        <DockButton
          key={action.label}
          label={action.label}
          icon={action.icon}
          color={action.isDestructive ? 'error' : 'textPrimary'}
          disabled={action.disabled}
          isStacked
          onPress={action.onPress}
        />
      ))}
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
