import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/Text'
import { createThemedStyles } from '@/theme/theme'

import { convertBeatsToPercent } from './noteGeometry'

export const RULER_HEIGHT = 20

interface GridLinesProps {
  lengthBeats: number
  beatsPerBar: number
  stepsPerBeat: number
}

/** The vertical lines of steps, beats and bars, and the bar numbers above them. */
export const GridLines = memo(function GridLines({
  lengthBeats,
  beatsPerBar,
  stepsPerBeat,
}: GridLinesProps): ReactElement {
  const styles = useStyles()
  const lineBeats = Array.from({ length: lengthBeats * stepsPerBeat + 1 }, (_, index) => index / stepsPerBeat)
  const barBeats = lineBeats.filter((beat) => beat % beatsPerBar === 0 && beat < lengthBeats)
  return (
    <>
      {lineBeats.map((beat) => (
        <View
          key={beat}
          style={[
            styles.stepLine,
            Number.isInteger(beat) && styles.beatLine,
            beat % beatsPerBar === 0 && styles.barLine,
            { left: convertBeatsToPercent(beat, lengthBeats) },
          ]}
        />
      ))}
      {barBeats.map((beat, barIndex) => (
        <Text
          key={beat}
          variant="caption"
          color="textSecondary"
          maxFontScale={1.15}
          style={[styles.barNumber, { left: convertBeatsToPercent(beat, lengthBeats) }]}
        >
          {barIndex + 1}
        </Text>
      ))}
    </>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  stepLine: {
    position: 'absolute',
    top: RULER_HEIGHT,
    bottom: 0,
    width: 1,
    backgroundColor: colors.border,
    opacity: 0.4,
  },
  beatLine: { opacity: 1 },
  barLine: { top: 0, backgroundColor: colors.textSecondary, opacity: 0.5 },
  barNumber: { position: 'absolute', top: 3, marginLeft: 6 },
}))
