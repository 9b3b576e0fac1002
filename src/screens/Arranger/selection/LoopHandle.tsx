import Repeat from 'lucide-react-native/icons/repeat'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { useApp } from '@/core/appContext'
import { changeLoopCount } from '@/core/editor/clipEditing'
import { clipText } from '@/lang/clips'
import { formatLoopCount } from '@/lang/position'
import { RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { useSetOverlay } from '../overlays/overlayState'
import { DragHandle } from '../viewport/DragHandle'
import { useWorkletState } from '../viewport/useWorkletState'
import { LOOP_HANDLE_WIDTH } from './selectionGeometry'
import { type DraggableClip, useClipDrag } from './useClipDrag'

/** A drag sets the loop count, and a tap opens the clip's sheet. */
export function LoopHandle(draggableClip: DraggableClip): ReactElement {
  const { details, placement, draft } = draggableClip
  const app = useApp()
  const styles = useStyles()
  const setOverlay = useSetOverlay()
  const drag = useClipDrag('loop', draggableClip)
  const loopCount = useWorkletState(() => {
    'worklet'
    return draft.get().loopCount
  }, placement.loopCount)

  function openClipSheet(): void {
    setOverlay({ kind: 'clipSound', address: details.address })
  }

  const tap = Gesture.Tap().onStart(() => scheduleOnRN(openClipSheet))

  return (
    <DragHandle
      label={clipText.loopCount}
      valueText={formatLoopCount(loopCount)}
      gesture={Gesture.Race(drag, tap)}
      onStep={(direction) => changeLoopCount(app, details.address, placement.loopCount + direction)}
      style={styles.target}
    >
      <View style={styles.capsule}>
        <Icon source={Repeat} color="onAccent" size={13} />
        <Text variant="label" color="onAccent" maxFontScale={1} isTabular>
          {formatLoopCount(loopCount)}
        </Text>
      </View>
    </DragHandle>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flex: 1, justifyContent: 'center', width: LOOP_HANDLE_WIDTH },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    height: 30,
    borderRadius: RADII.capsule,
    backgroundColor: colors.accent,
    boxShadow: `0 1px 6px ${colors.shadow}`,
  },
}))
