import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'

import type { HelpTopicId } from '@/domain/helpTopic'

import { IconTile } from './IconTile'
import { ListRow } from './ListRow'
import { RowGroup } from './RowGroup'
import { Sheet } from './Sheet'

export interface SheetAction {
  label: string
  detail?: string
  icon: LucideIcon
  isDestructive?: boolean
  disabled?: boolean
  /** Called after `onClose`, so it can open another overlay. */
  onPress: () => void
}

interface ActionSheetProps {
  title: string
  subtitle?: string
  helpTopicId: HelpTopicId
  actions: readonly SheetAction[]
  onClose: () => void
  /** Controls above the actions. */
  children?: ReactNode
}

export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose()
    action.onPress()
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <RowGroup tone="inset">
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? 'error' : 'textPrimary'}
            subtitle={action.detail}
            leading={<IconTile icon={action.icon} color={action.isDestructive ? 'error' : 'accent'} />}
            disabled={action.disabled}
            onPress={() => runAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
