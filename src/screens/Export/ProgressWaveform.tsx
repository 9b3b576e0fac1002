import { type ReactElement, useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { getProgressProps } from '@/components/progressProps'
import { Waveform } from '@/components/Waveform'
import type { App } from '@/core/app'
import { useStoreState } from '@/core/appContext'
import { loadSongWaveform } from '@/core/exports/loadSongWaveform'
import type { Project } from '@/domain/project'
import { exportsText } from '@/lang/exports'

import { useLoadedValue } from '../shared/useLoadedValue'

const HEIGHT = 44

/** The song's waveform, lit as far as its export has progressed. */
export function ProgressWaveform({ project }: { project: Project }): ReactElement {
  const [width, setWidth] = useState(0)
  const waveform = useLoadedValue(useCallback((app: App) => loadSongWaveform(app, project), [project]))
  const peaks = waveform.status === 'ready' ? waveform.value : null
  const progress = useStoreState('exports', ({ job }) => (job?.project.id === project.id ? job.progress : null))
  const isCompleted = useStoreState('exports', ({ outcome }) => outcome?.status === 'completed')
  return (
    <View
      {...(progress !== null && getProgressProps(exportsText.progress, progress))}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      <Waveform
        peaks={peaks}
        width={width}
        height={HEIGHT}
        color={progress === null && !isCompleted ? 'textSecondary' : 'overlayBorder'}
      />
      <View style={[styles.completedPart, { width: isCompleted ? width : width * (progress ?? 0) }]}>
        <Waveform peaks={peaks} width={width} height={HEIGHT} color="accent" />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, overflow: 'hidden' },
  completedPart: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
})
