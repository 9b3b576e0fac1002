import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { GainReductionMeter } from '@/components/GainReductionMeter'
import { MeterRow } from '@/components/MeterRow'
import { usePeakHold } from '@/components/usePeakHold'
import { useApp } from '@/core/appContext'
import { readLimiterReductionDb, readMasterMeter } from '@/core/playback/meters'
import { convertGainToDb } from '@/domain/decibels'
import { formatDecibels } from '@/lang/audioUnits'
import { mixerText } from '@/lang/mixer'

import { PlayPauseButton } from '../shared/PlayPauseButton'
import { convertPeakToPosition } from './meterScale'
import { StereoMeter } from './StereoMeter'

const LIMITER_METER_RANGE_DB = 12

function MasterLevel(): ReactElement {
  const app = useApp()
  const [heldPeak, reportPeak] = usePeakHold()
  const isSilent = convertPeakToPosition(heldPeak) === 0
  return (
    <MeterRow
      title={mixerText.master}
      valueText={isSilent ? mixerText.silent : formatDecibels(convertGainToDb(heldPeak))}
      valueColor={isSilent ? 'textSecondary' : 'textPrimary'}
    >
      <StereoMeter origin="left" color="accent" readMeter={() => readMasterMeter(app)} onPeak={reportPeak} />
    </MeterRow>
  )
}

export function MasterCard(): ReactElement {
  const app = useApp()
  return (
    <Card tone="inset" style={styles.card}>
      <PlayPauseButton playLabel={mixerText.play} pauseLabel={mixerText.pause} />
      <View style={styles.meters}>
        <MasterLevel />
        <GainReductionMeter
          title={mixerText.limiter}
          color="error"
          fullScaleDb={LIMITER_METER_RANGE_DB}
          readReductionDb={() => readLimiterReductionDb(app)}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6, paddingLeft: 10, paddingRight: 14 },
  meters: { flex: 1, gap: 2, paddingBottom: 4 },
})
