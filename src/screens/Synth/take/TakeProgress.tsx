import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { ProgressBar } from '@/components/ProgressBar'
import { Text } from '@/components/Text'
import { useApp, useStoreState } from '@/core/appContext'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { cancelTake } from '@/core/synth/recordTake'
import { clampToRange, UNIT_RANGE } from '@/domain/range'
import { commonText } from '@/lang/common'
import { takeText } from '@/lang/synth'

import { BeatDisplay } from '../../shared/BeatDisplay'

export function TakeProgress(): ReactElement | null {
  const app = useApp()
  const project = useOpenProject()
  const take = useStoreState('synth', (state) => state.take)
  const barCount = useStoreState('synth', (state) => state.takeOptions.barCount)
  if (project === undefined || take.status !== 'recording') return null

  const elapsedBars = take.elapsedBeats / project.beatsPerBar
  const isCountIn = elapsedBars < 0
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <View style={styles.heading}>
          <Text
            variant="label"
            color={isCountIn ? 'textPrimary' : 'error'}
            isTabular
            numberOfLines={1}
            maxFontScale={1.2}
            style={styles.label}
          >
            {isCountIn
              ? takeText.getCountInText(Math.min(project.beatsPerBar, Math.ceil(-take.elapsedBeats)))
              : takeText.getProgressText(Math.min(barCount, Math.floor(elapsedBars) + 1), barCount)}
          </Text>
          <BeatDisplay beatsPerBar={project.beatsPerBar} dotSize={6} />
        </View>
        <ProgressBar label={takeText.progress} progress={clampToRange(elapsedBars / barCount, UNIT_RANGE)} />
      </View>
      <Button label={commonText.cancel} tone="neutral" size="small" onPress={() => cancelTake(app)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  status: { flex: 1, gap: 5, paddingLeft: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
})
