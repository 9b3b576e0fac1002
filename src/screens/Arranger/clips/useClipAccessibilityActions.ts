import type { ViewProps } from 'react-native'

import { useApp } from '@/core/appContext'
import { moveClipToAdjacentTrack } from '@/core/editor/clipEditing'
import { setSelection } from '@/core/editor/editor'
import type { ClipAddress } from '@/domain/projectTree'
import { clipText } from '@/lang/clips'

import { useSetOverlay } from '../overlays/overlayState'

const ACTIONS = [
  { name: 'activate' },
  { name: 'longpress', label: clipText.menu },
  { name: 'moveUp', label: clipText.moveToTrackAbove },
  { name: 'moveDown', label: clipText.moveToTrackBelow },
]

/** Returns a screen reader's equivalents of a tap, a long press and a vertical drag on a clip. */
export function useClipAccessibilityActions(address: ClipAddress): ViewProps {
  const app = useApp()
  const setOverlay = useSetOverlay()
  return {
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      setSelection(app, address)
      if (actionName === 'longpress') setOverlay({ kind: 'clipMenu', address })
      if (actionName === 'moveUp') moveClipToAdjacentTrack(app, address, -1)
      if (actionName === 'moveDown') moveClipToAdjacentTrack(app, address, 1)
    },
  }
}
