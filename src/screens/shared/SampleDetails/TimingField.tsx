import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/Chip'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Text } from '@/components/Text'
import { TextField } from '@/components/TextField'
import { useIsShort } from '@/components/useIsShort'
import { BPM_RANGE, DEFAULT_BPM } from '@/config/limits'
import { parseBpm } from '@/domain/library/parseBpm'
import type { Sample } from '@/domain/sample'
import { detectBpm } from '@/domain/tempoDetection'
import { sampleDetailsText } from '@/lang/library'

const TIMING_OPTIONS = [
  { value: false, label: sampleDetailsText.oneShot },
  { value: true, label: sampleDetailsText.loop },
]

const TEMPO_FACTORS = [
  { factor: 0.5, symbol: '×½', label: sampleDetailsText.halveTempo },
  { factor: 2, symbol: '×2', label: sampleDetailsText.doubleTempo },
]

/** `bpm` keeps the precision that `text` rounds away, and is null while `text` is invalid. */
interface TempoDraft {
  text: string
  bpm: number | null
}

interface TimingInput {
  isLoop: boolean
  tempo: TempoDraft
  isValid: boolean
  originalBpm: number | null
  setIsLoop: (isLoop: boolean) => void
  setTempo: (tempo: TempoDraft) => void
}

function createTempoDraft(bpm: number): TempoDraft {
  return { text: String(Number(bpm.toFixed(2))), bpm }
}

export function useTimingInput({ name, durationMs, originalBpm }: Sample): TimingInput {
  const [isLoop, setIsLoop] = useState(originalBpm !== null)
  const [tempo, setTempo] = useState(() => createTempoDraft(originalBpm ?? detectBpm(name, durationMs) ?? DEFAULT_BPM))
  return {
    isLoop,
    tempo,
    isValid: !isLoop || tempo.bpm !== null,
    originalBpm: isLoop ? tempo.bpm : null,
    setIsLoop,
    setTempo,
  }
}

function TempoField({ tempo, onChange }: { tempo: TempoDraft; onChange: (tempo: TempoDraft) => void }): ReactElement {
  return (
    <View style={styles.tempoRow}>
      <View style={styles.fill}>
        <TextField
          label={sampleDetailsText.tempo}
          value={tempo.text}
          onChangeText={(text) => onChange({ text, bpm: parseBpm(text) })}
          errorText={tempo.bpm === null ? sampleDetailsText.tempoInvalid : null}
          inputMode="decimal"
          selectTextOnFocus
          trailing={
            <Text variant="label" color="textSecondary">
              {sampleDetailsText.tempoUnit}
            </Text>
          }
        />
      </View>
      {TEMPO_FACTORS.map(({ factor, symbol, label }) => {
        const scaledBpm = (tempo.bpm ?? 0) * factor
        return (
          <Chip
            key={symbol}
            label={symbol}
            aria-label={label}
            disabled={scaledBpm < BPM_RANGE.min || scaledBpm > BPM_RANGE.max}
            onPress={() => onChange(createTempoDraft(scaledBpm))}
          />
        )
      })}
    </View>
  )
}

export function TimingField({ input, durationMs }: { input: TimingInput; durationMs: number }): ReactElement {
  const { isLoop, isValid, originalBpm } = input
  const isShort = useIsShort()
  return (
    <>
      <View style={[styles.controls, isShort && styles.sideBySide]}>
        <SegmentedControl
          label={sampleDetailsText.timing}
          options={TIMING_OPTIONS}
          value={isLoop}
          onChange={input.setIsLoop}
          style={isShort && styles.fill}
        />
        {isLoop && (
          <View style={isShort && styles.tempoColumn}>
            <TempoField tempo={input.tempo} onChange={input.setTempo} />
          </View>
        )}
      </View>
      {isValid && (
        <Text variant="secondary" color="textSecondary">
          {originalBpm === null
            ? sampleDetailsText.oneShotHint
            : sampleDetailsText.getLoopHint(durationMs, originalBpm)}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  controls: { gap: 12 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  tempoRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  tempoColumn: { flex: 1.5 },
  fill: { flex: 1 },
})
