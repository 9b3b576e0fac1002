import SlidersVertical from 'lucide-react-native/icons/sliders-vertical'
import { memo, type ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'

import { Button } from '@/components/Button'
import { Dock } from '@/components/Dock'
import { IconButton } from '@/components/IconButton'
import { arrangerText } from '@/lang/arranger'
import { useTheme } from '@/theme/theme'

import { useSetOverlay } from '../overlays/overlayState'
import { DockButton } from './DockButton'
import { SnapButton } from './SnapButton'
import { useAddAction } from './useAddAction'
import { useHistoryActions } from './useHistoryActions'

const MIN_INLINE_LABELS_WIDTH = 385
const MIN_REGULAR_BUTTON_WIDTH = 350

export const ProjectDock = memo(function ProjectDock(): ReactElement {
  const setOverlay = useSetOverlay()
  const addAction = useAddAction()
  const { undo, redo } = useHistoryActions()
  const { width } = useWindowDimensions()
  const isStacked = width < MIN_INLINE_LABELS_WIDTH * useTheme().fontScale
  return (
    <Dock>
      <Button {...addAction} size={width < MIN_REGULAR_BUTTON_WIDTH ? 'small' : undefined} />
      <SnapButton isStacked={isStacked} />
      <DockButton
        label={arrangerText.mixer}
        icon={SlidersVertical}
        isStacked={isStacked}
        onPress={() => setOverlay({ kind: 'mixer' })}
      />
      {[undo, redo].map((action) =>
        isStacked ? (
          <DockButton key={action.label} {...action} isStacked />
        ) : (
          <IconButton key={action.label} {...action} tone="plain" />
        ),
      )}
    </Dock>
  )
})
