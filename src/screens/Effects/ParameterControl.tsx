import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SegmentedControl } from '@/components/SegmentedControl'
import { SliderRow } from '@/components/SliderRow'
import { Switch } from '@/components/Switch'
import { Text } from '@/components/Text'
import type { DragHandlers } from '@/components/useDraggedValue'
import { DISTORTION_MODES, type ParameterName, type ParameterValues } from '@/domain/effects/effectParameters'
import { type EffectSlot, getParameter, getParameterValue, isParameterActive } from '@/domain/effects/effectSlot'
import { formatParameterValue, parameterNames } from '@/lang/effects'

interface ParameterControlProps {
  slot: EffectSlot
  name: ParameterName
  edit: DragHandlers<ParameterValues>
}

export function ParameterControl({ slot, name, edit }: ParameterControlProps): ReactElement {
  const parameter = getParameter(slot.type, name)
  const label = parameterNames[name]
  const value = getParameterValue(slot, name)
  const formatValue = (displayedValue: number): string => formatParameterValue(parameter, displayedValue)
  const commitValue = (changedValue: number): void => edit.onCommit({ [name]: changedValue })

  if (parameter.unit === 'boolean') {
    return (
      <View style={styles.switchRow}>
        <Text aria-hidden variant="secondary" color="textSecondary" maxFontScale={1.2}>
          {label}
        </Text>
        <Switch label={label} isOn={value === 1} onChange={(isOn) => commitValue(Number(isOn))} />
      </View>
    )
  }
  if (parameter.unit === 'distortionMode') {
    const options = DISTORTION_MODES.map((_, index) => ({ value: index, label: formatValue(index) }))
    return <SegmentedControl label={label} options={options} value={value} onChange={commitValue} />
  }
  return (
    <SliderRow
      label={label}
      value={value}
      range={parameter}
      formatValue={formatValue}
      disabled={!isParameterActive(slot, name)}
      onChange={(changedValue) => edit.onChange({ [name]: changedValue })}
      onCommit={commitValue}
    />
  )
}

const styles = StyleSheet.create({
  switchRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})
