import { Fragment, memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/Text'
import { createThemedStyles } from '@/theme/theme'

import { type GridRange, listRulerTicks } from './rulerTicks'

interface GridLinesProps extends GridRange {
  /** Makes the lines short and numbers them. */
  isRuler?: boolean
}

export const GridLines = memo(function GridLines({ isRuler = false, ...range }: GridLinesProps): ReactElement {
  const styles = useStyles()
  const [barStyle, beatStyle] = isRuler ? [styles.rulerBar, styles.rulerBeat] : [styles.laneBar, styles.laneBeat]
  return (
    <View aria-hidden style={styles.layer}>
      {listRulerTicks(range).map(({ beat, isBarLine, label }) => {
        const position = { left: beat * range.pointsPerBeat }
        return (
          <Fragment key={beat}>
            <View style={[styles.line, isBarLine ? barStyle : beatStyle, position]} />
            {isRuler && label !== null && (
              <Text variant="caption" color="textSecondary" maxFontScale={1.15} style={[styles.label, position]}>
                {label}
              </Text>
            )}
          </Fragment>
        )
      })}
    </View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: { position: 'absolute', bottom: 0, width: 1, backgroundColor: colors.border },
  rulerBar: { height: 24 },
  rulerBeat: { height: 6 },
  laneBar: { top: 0, opacity: 0.8 },
  laneBeat: { top: 0, opacity: 0.3 },
  label: { position: 'absolute', bottom: 9, width: 44, paddingLeft: 5 },
}))
