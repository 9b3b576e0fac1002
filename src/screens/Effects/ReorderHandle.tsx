import GripVertical from 'lucide-react-native/icons/grip-vertical'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { getAdjustableProps } from '@/components/adjustableProps'
import { Icon } from '@/components/Icon'
import { effectsText } from '@/lang/effects'
import { formatListPosition } from '@/lang/format'

interface ReorderHandleProps {
  name: string
  index: number
  count: number
  onDrag: (translationY: number) => void
  onDrop: (translationY: number) => void
  onCancel: () => void
  /** Called for an accessibility action. */
  onMove: (targetIndex: number) => void
}

export function ReorderHandle({
  name,
  index,
  count,
  onDrag,
  onDrop,
  onCancel,
  onMove,
}: ReorderHandleProps): ReactElement {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    // Activates before the sheet's scroll view can.
    .minDistance(3)
    .onUpdate((event) => onDrag(event.translationY))
    .onEnd((event, isCompleted) => (isCompleted ? onDrop(event.translationY) : onCancel()))
  const adjustableProps = getAdjustableProps({
    label: effectsText.getReorderLabel(name),
    value: index,
    range: { min: 0, max: Math.max(1, count - 1), step: 1 },
    formatValue: (value) => formatListPosition(value + 1, count),
    onCommit: onMove,
  })
  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} style={styles.target}>
        <Icon source={GripVertical} color="textSecondary" size={18} />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({ target: { width: 44, alignItems: 'center', justifyContent: 'center' } })
