import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createThemedStyles } from '@/theme/theme'

import { Slider, type SliderProps } from './Slider'
import { Text } from './Text'
import { useDraggedValue } from './useDraggedValue'

const MAX_FONT_SCALE = 1.2

interface SliderRowProps extends SliderProps {
  /** The visible label, when it is shorter than the accessible name. */
  title?: string
}

/** A slider between its label and its current value. */
export function SliderRow({ title, style, ...props }: SliderRowProps): ReactElement {
  const styles = useStyles()
  const [draggedValue, handlers] = useDraggedValue(props)

  return (
    <View style={[styles.row, style]}>
      <Text aria-hidden variant="secondary" color="textSecondary" maxFontScale={MAX_FONT_SCALE} style={styles.title}>
        {title ?? props.label}
      </Text>
      <Slider {...props} {...handlers} style={styles.slider} />
      <Text aria-hidden variant="label" isTabular maxFontScale={MAX_FONT_SCALE} style={styles.value}>
        {props.formatValue(draggedValue ?? props.value)}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles(({ fontScale }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { width: 68 * Math.min(fontScale, MAX_FONT_SCALE) },
  slider: { flex: 1 },
  value: { width: 64 * Math.min(fontScale, MAX_FONT_SCALE), textAlign: 'right' },
}))
