import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Svg, { Path } from 'react-native-svg'

import { getAdjustableProps } from '@/components/adjustableProps'
import { synthText } from '@/lang/synth'
import { createThemedStyles, useTheme } from '@/theme/theme'

import { BLACK_KEY_HEIGHT_FRACTION, getWhitePitch, type KeyRange, listKeys, WHITE_KEY_COUNT } from './keyboardGeometry'

const TARGET_HEIGHT = 44
const STRIP_HEIGHT = 22
const ALL_KEYS = listKeys({ firstWhiteIndex: 0, whiteKeyCount: WHITE_KEY_COUNT })

interface KeyboardOverviewProps {
  range: KeyRange
  onScroll: (firstWhiteIndex: number) => void
}

function createKeysPath(isBlack: boolean, whiteKeyWidth: number): string {
  const height = STRIP_HEIGHT * (isBlack ? BLACK_KEY_HEIGHT_FRACTION : 1)
  return ALL_KEYS.filter((key) => key.isBlack === isBlack)
    .map(({ left, width }) => `M${left * whiteKeyWidth + 0.5} 0v${height}h${width * whiteKeyWidth - 1}V0Z`)
    .join('')
}

/** All five octaves in miniature. A touch centers the keyboard on that position. */
export function KeyboardOverview({ range, onScroll }: KeyboardOverviewProps): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  const [width, setWidth] = useState(0)
  const { firstWhiteIndex, whiteKeyCount } = range
  const whiteKeyWidth = width / WHITE_KEY_COUNT

  const scrollToTouch = ({ x }: { x: number }): void => onScroll(Math.round(x / whiteKeyWidth - whiteKeyCount / 2))
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(scrollToTouch).onUpdate(scrollToTouch)
  const adjustableProps = getAdjustableProps({
    label: synthText.keyboardRange,
    value: firstWhiteIndex,
    range: { min: 0, max: Math.max(1, WHITE_KEY_COUNT - whiteKeyCount), step: 1 },
    formatValue: (index) => synthText.formatKeyRange(getWhitePitch(index), getWhitePitch(index + whiteKeyCount - 1)),
    onCommit: onScroll,
  })

  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.target}>
        <View style={styles.strip}>
          <Svg width="100%" height={STRIP_HEIGHT}>
            <Path d={createKeysPath(false, whiteKeyWidth)} fill={colors.textSecondary} fillOpacity={0.4} />
            <Path d={createKeysPath(true, whiteKeyWidth)} fill={colors.scrim} />
          </Svg>
        </View>
        <View
          style={[styles.window, { left: firstWhiteIndex * whiteKeyWidth, width: whiteKeyCount * whiteKeyWidth }]}
        />
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flex: 1, height: TARGET_HEIGHT, justifyContent: 'center' },
  strip: { height: STRIP_HEIGHT, borderRadius: 6, overflow: 'hidden' },
  window: {
    position: 'absolute',
    height: STRIP_HEIGHT + 6,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
}))
