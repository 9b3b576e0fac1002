import { type ReactElement, useEffect, useState } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { Text } from '@/components/Text'
import { useApp, useStoreState } from '@/core/appContext'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { getTakeElapsedMs } from '@/core/playback/recording'
import type { Meter } from '@/domain/metronome'
import { clampToRange } from '@/domain/range'
import { convertMsToBeats } from '@/domain/time'
import { formatDuration } from '@/lang/format'
import { recordingText } from '@/lang/playback'
import type { PlaybackState } from '@/store/playbackStore'
import { getGlassStyle } from '@/theme/glass'
import { RADII } from '@/theme/metrics'
import { createThemedStyles, useTheme } from '@/theme/theme'

import { BeatDisplay } from '../../shared/BeatDisplay'

const CLOCK_INTERVAL_MS = 40

/** Returns the beats left in the count-in, and after it the length of the take. */
function formatTakeClock(elapsedMs: number | null, { bpm, beatsPerBar }: Meter): string {
  if (elapsedMs !== null && elapsedMs >= 0) return formatDuration(Math.floor(elapsedMs / 1000) * 1000)
  const remainingBeats = elapsedMs === null ? beatsPerBar : Math.ceil(convertMsToBeats(-elapsedMs, bpm))
  return String(clampToRange(remainingBeats, { min: 1, max: beatsPerBar }))
}

function TakeClock({ bpm, beatsPerBar }: Meter): ReactElement {
  const app = useApp()
  const [text, setText] = useState(() => formatTakeClock(getTakeElapsedMs(app), { bpm, beatsPerBar }))
  useEffect(() => {
    const updateText = (): void => setText(formatTakeClock(getTakeElapsedMs(app), { bpm, beatsPerBar }))
    const timer = setInterval(updateText, CLOCK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [app, bpm, beatsPerBar])
  return (
    <Text variant="title" isTabular maxFontScale={1.15}>
      {text}
    </Text>
  )
}

function TakeStatus({ status }: { status: Exclude<PlaybackState['recordingStatus'], 'idle'> }): ReactElement | null {
  const styles = useStyles()
  const { colors } = useTheme()
  const project = useOpenProject()
  if (project === undefined) return null
  return (
    <View style={styles.banner}>
      {status === 'saving' ? <ActivityIndicator aria-hidden color={colors.error} /> : <View style={styles.light} />}
      <Text aria-live="polite" variant="label" color="error" maxFontScale={1.15}>
        {recordingText[status]}
      </Text>
      {status !== 'saving' && <TakeClock bpm={project.bpm} beatsPerBar={project.beatsPerBar} />}
      {status === 'recording' && <BeatDisplay beatsPerBar={project.beatsPerBar} />}
    </View>
  )
}

/** The count-in and progress of a take. Renders nothing otherwise. */
export function RecordingBanner(): ReactElement | null {
  const status = useStoreState('playback', (state) => state.recordingStatus)
  return status === 'idle' ? null : <TakeStatus status={status} />
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    ...getGlassStyle(colors, 'high'),
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    height: 44,
    paddingHorizontal: 18,
    borderRadius: RADII.capsule,
    pointerEvents: 'none',
  },
  light: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.error },
}))
