import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/Chip'
import { RowGroup } from '@/components/RowGroup'
import { SectionLabel } from '@/components/SectionLabel'
import { Sheet } from '@/components/Sheet'
import { SliderRow } from '@/components/SliderRow'
import { Text } from '@/components/Text'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { previewEdit } from '@/core/playback/loadedProject'
import { applyChanges } from '@/domain/edits/applyChanges'
import { type Key, SCALES, SEMITONES_PER_OCTAVE } from '@/domain/key'
import { setProjectKey } from '@/domain/pattern/setProjectKey'
import { UNIT_RANGE } from '@/domain/range'
import { formatPercent } from '@/lang/format'
import { formatKey, formatPitchClass } from '@/lang/music'
import { keyText } from '@/lang/pattern'

const TONICS = Array.from({ length: SEMITONES_PER_OCTAVE }, (_, tonic) => tonic)
const SWING_RANGE = { ...UNIT_RANGE, step: 0.01 }

export function KeySheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const app = useApp()
  const project = useOpenProject()
  if (project === undefined) return null
  const { key } = project

  function changeKey(changes: Partial<Key>): void {
    const { samples } = app.stores.library.getState()
    editProject(app, (current) => setProjectKey(current, applyChanges(current.key, changes), samples))
  }

  return (
    <Sheet title={keyText.title} subtitle={formatKey(key)} helpTopicId="key-and-swing" onClose={onClose}>
      <SectionLabel>{keyText.key}</SectionLabel>
      <View role="radiogroup" aria-label={keyText.key} style={styles.grid}>
        {TONICS.map((tonic) => (
          <Chip
            key={tonic}
            label={formatPitchClass(tonic)}
            isSelected={tonic === key.tonic}
            onPress={() => changeKey({ tonic })}
            style={styles.tonic}
          />
        ))}
      </View>
      <SectionLabel>{keyText.scale}</SectionLabel>
      <View role="radiogroup" aria-label={keyText.scale} style={styles.grid}>
        {SCALES.map((scale) => (
          <Chip
            key={scale}
            label={keyText.scaleLabels[scale]}
            isSelected={scale === key.scale}
            onPress={() => changeKey({ scale })}
            style={styles.scale}
          />
        ))}
      </View>
      <RowGroup tone="inset">
        <SliderRow
          label={keyText.swing}
          value={project.swing}
          range={SWING_RANGE}
          formatValue={formatPercent}
          onChange={(swing) => previewEdit(app, (current) => applyChanges(current, { swing }))}
          onCommit={(swing) => editProject(app, (current) => applyChanges(current, { swing }))}
        />
      </RowGroup>
      <Text variant="secondary" color="textSecondary" style={styles.hint}>
        {keyText.hint}
      </Text>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3, marginVertical: -6 },
  tonic: { width: '25%', paddingHorizontal: 3 },
  scale: { width: '50%', paddingHorizontal: 3 },
  hint: { marginHorizontal: 4 },
})
