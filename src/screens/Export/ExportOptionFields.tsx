import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SegmentedControl } from '@/components/SegmentedControl'
import { SwitchRow } from '@/components/SwitchRow'
import { Text } from '@/components/Text'
import type { ExportOptions, ExportPlan } from '@/domain/exports/exportPlan'
import { exportsText } from '@/lang/exports'

import { FormatControl } from '../shared/FormatControl'

const KIND_OPTIONS = (['mix', 'stems'] as const).map((kind) => ({ value: kind, label: exportsText.kinds[kind] }))

interface ExportOptionFieldsProps {
  options: ExportOptions
  plan: ExportPlan
  disabled: boolean
  onChange: (changes: Partial<ExportOptions>) => void
}

export function ExportOptionFields({ options, plan, disabled, onChange }: ExportOptionFieldsProps): ReactElement {
  const hasStems = options.kind === 'stems'
  return (
    <View style={styles.fields}>
      <View style={styles.controls}>
        <FormatControl
          value={plan.format}
          // Stems are always WAV, so choosing M4A returns to the full mix.
          onChange={(format) => onChange({ format, kind: format === 'm4a' ? 'mix' : options.kind })}
          disabled={disabled}
          style={styles.control}
        />
        <SegmentedControl
          label={exportsText.kind}
          options={KIND_OPTIONS}
          value={options.kind}
          onChange={(kind) => onChange({ kind })}
          disabled={disabled}
          style={styles.control}
        />
      </View>
      {hasStems && (
        <Text variant="secondary" color="textSecondary" style={styles.hint}>
          {exportsText.getStemsHint(plan.stemTracks.length)}
        </Text>
      )}
      <SwitchRow
        label={exportsText.exactLength}
        subtitle={exportsText.exactLengthHint}
        isOn={options.exactLength}
        onChange={(exactLength) => onChange({ exactLength })}
        disabled={disabled}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: 4 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  control: { flexGrow: 1, flexBasis: 240 },
  hint: { marginTop: 6 },
})
