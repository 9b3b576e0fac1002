import type { ReactElement } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { Text } from '@/components/Text'
import { useApp, useStoreState } from '@/core/appContext'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { playShortNote } from '@/core/synth/playing'
import { isInKey, SEMITONES_PER_OCTAVE } from '@/domain/key'
import { formatNote } from '@/lang/music'
import { synthText } from '@/lang/synth'
import { applyOpacity } from '@/theme/palette'
import { createThemedStyles } from '@/theme/theme'

import { BLACK_KEY_HEIGHT_FRACTION, type KeyRange, type KeyShape, listKeys } from './keyboardGeometry'
import { useKeyboardGesture } from './useKeyboardGesture'

const KEY_GAP = 2

interface KeyboardProps {
  range: KeyRange
  width: number
  height: number
}

interface KeyProps extends KeyShape {
  whiteKeyWidth: number
  isInSongKey: boolean
  isTonic: boolean
}

function Key({ pitch, isBlack, left, width, whiteKeyWidth, isInSongKey, isTonic }: KeyProps): ReactElement {
  const app = useApp()
  const styles = useStyles()
  const isActive = useStoreState('synth', (state) => state.keys.activePitches.includes(pitch))
  const position = { left: left * whiteKeyWidth + KEY_GAP / 2, width: width * whiteKeyWidth - KEY_GAP }
  const markStyle = [isBlack ? styles.lightMark : styles.darkMark, isActive && styles.activeMark]

  return (
    <View
      accessible
      role="button"
      aria-label={formatNote(pitch)}
      accessibilityHint={isInSongKey ? synthText.inKey : undefined}
      aria-selected={isActive}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => playShortNote(app, pitch)}
      style={[styles.key, isBlack ? styles.blackKey : styles.whiteKey, isActive && styles.activeKey, position]}
    >
      {pitch % SEMITONES_PER_OCTAVE === 0 && (
        <Text variant="caption" maxFontScale={1.2} style={isActive ? styles.activeLabel : styles.label}>
          {formatNote(pitch)}
        </Text>
      )}
      <View style={[styles.mark, isTonic && styles.tonicMark, isInSongKey && markStyle]} />
    </View>
  )
}

export function Keyboard({ range, width, height }: KeyboardProps): ReactElement {
  const songKey = useOpenProject()?.key
  return (
    <GestureDetector gesture={useKeyboardGesture(range, width, height)}>
      <View collapsable={false} style={{ width, height }}>
        {listKeys(range).map((key) => (
          <Key
            key={key.left}
            {...key}
            whiteKeyWidth={width / range.whiteKeyCount}
            isInSongKey={songKey !== undefined && isInKey(key.pitch, songKey)}
            isTonic={key.pitch % SEMITONES_PER_OCTAVE === songKey?.tonic}
          />
        ))}
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles(({ colors, isDark }) => {
  const [lightColor, darkColor] = isDark ? [colors.textPrimary, colors.surface] : [colors.surface, colors.textPrimary]
  return {
    key: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingBottom: 8,
      borderTopLeftRadius: 3,
      borderTopRightRadius: 3,
    },
    whiteKey: {
      height: '100%',
      borderRadius: 9,
      borderWidth: isDark ? 0 : 1,
      borderColor: applyOpacity(darkColor, 0.35),
      backgroundColor: lightColor,
    },
    blackKey: {
      top: -1,
      height: `${BLACK_KEY_HEIGHT_FRACTION * 100}%`,
      borderRadius: 7,
      borderWidth: 1.5,
      borderColor: isDark ? colors.background : darkColor,
      backgroundColor: darkColor,
    },
    activeKey: { backgroundColor: colors.synth },
    mark: { width: 6, height: 6, marginTop: 3, borderRadius: 3, opacity: 0.6 },
    tonicMark: { width: 16 },
    lightMark: { backgroundColor: lightColor },
    darkMark: { backgroundColor: darkColor },
    activeMark: { backgroundColor: colors.onAccent },
    label: { color: darkColor, opacity: 0.75 },
    activeLabel: { color: colors.onAccent },
  }
})
