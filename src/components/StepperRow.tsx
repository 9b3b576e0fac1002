import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { NumberRange } from '@/config/limits'
import { commonText } from '@/lang/common'

import { IconButton } from './IconButton'
import { ListRow } from './ListRow'
import { Text } from './Text'

interface StepperRowProps {
  label: string
  value: number
  range: NumberRange
  step?: number
  formatValue?: (value: number) => string
  onChange: (value: number) => void
}

/** A list row with its value between a minus and a plus button. */
export function StepperRow({
  label,
  value,
  range,
  step = 1,
  formatValue = String,
  onChange,
}: StepperRowProps): ReactElement {
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        label={commonText.getDecreaseLabel(label)}
        icon={Minus}
        tone="neutral"
        disabled={value - step < range.min}
        onPress={() => onChange(value - step)}
      />
      <Text aria-live="polite" variant="rowTitle" isTabular style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        label={commonText.getIncreaseLabel(label)}
        icon={Plus}
        tone="neutral"
        disabled={value + step > range.max}
        onPress={() => onChange(value + step)}
      />
    </View>
  )
  return <ListRow title={label} trailing={stepper} />
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -4 },
  value: { minWidth: 52, textAlign: 'center' },
})
