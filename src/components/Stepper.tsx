import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { NumberRange } from '@/config/limits'
import { clampToRange } from '@/domain/range'
import { commonText } from '@/lang/common'

import { IconButton } from './IconButton'
import { Text } from './Text'

const REPEAT_INTERVAL_MS = 70

interface StepperProps {
  /** Names the quantity in the buttons' accessible names. */
  label: string
  value: number
  range: NumberRange
  /** Called for each tap, and once when a held button is released. */
  onChange: (value: number) => void
  /** Replaces the numeral, except while a button is held. */
  children?: ReactNode
}

/** A large integer between a minus and a plus button, which repeat while held. */
export function Stepper({ label, value, range, onChange, children }: StepperProps): ReactElement {
  const [heldOffset, setHeldOffset] = useState(0)
  const heldDirection = Math.sign(heldOffset)
  const heldValue = clampToRange(value + heldOffset, range)

  useEffect(() => {
    if (heldDirection === 0) return undefined
    const timer = setInterval(() => setHeldOffset((offset) => offset + Math.sign(offset)), REPEAT_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [heldDirection])

  function releaseButton(): void {
    if (heldOffset !== 0) onChange(heldValue)
    setHeldOffset(0)
  }

  function renderButton(direction: 1 | -1): ReactElement {
    return (
      <IconButton
        label={direction === 1 ? commonText.getIncreaseLabel(label) : commonText.getDecreaseLabel(label)}
        icon={direction === 1 ? Plus : Minus}
        disabled={clampToRange(value + direction, range) === value}
        onPress={() => onChange(value + direction)}
        onLongPress={() => setHeldOffset(direction)}
        onPressOut={releaseButton}
      />
    )
  }

  const numeral = (
    <Text aria-live="polite" variant="numeral" isTabular maxFontScale={1}>
      {heldValue}
    </Text>
  )
  return (
    <View style={styles.row}>
      {renderButton(-1)}
      <View style={styles.value}>{heldOffset === 0 ? (children ?? numeral) : numeral}</View>
      {renderButton(1)}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  value: { width: 150, alignItems: 'center' },
})
