import type { ReactElement } from 'react'

import { Text } from '@/components/Text'
import type { Project } from '@/domain/project'
import { convertBeatsToMs } from '@/domain/time'
import { arrangerText } from '@/lang/arranger'
import { formatDuration, joinDetails } from '@/lang/format'
import { formatKey } from '@/lang/music'
import { formatPosition } from '@/lang/position'

import { useWorkletState } from '../viewport/useWorkletState'
import { useViewport } from '../viewport/viewport'

/** A position that was rounded to a frame can be just before its beat. */
const BEAT_TOLERANCE = 0.001

interface PositionTextProps {
  project: Project
  /** Adds the song's duration. */
  lengthBars?: number
  showsKey?: boolean
}

/** The playhead's position. It renders once per beat. */
export function PositionText({ project, lengthBars, showsKey = false }: PositionTextProps): ReactElement {
  const { bpm, beatsPerBar, key } = project
  const { playheadBeat } = useViewport()
  const beat = useWorkletState(() => {
    'worklet'
    return Math.max(0, Math.floor(playheadBeat.get() + BEAT_TOLERANCE))
  }, 0)
  const formatBeats = (beats: number): string => formatDuration(convertBeatsToMs(beats, bpm))
  const timeText =
    lengthBars === undefined
      ? formatBeats(beat)
      : arrangerText.getElapsedText(formatBeats(beat), formatBeats(lengthBars * beatsPerBar))
  return (
    <Text variant="secondary" color="textSecondary" numberOfLines={1} maxFontScale={1.2} isTabular>
      {joinDetails(formatPosition(beat, beatsPerBar), timeText, showsKey ? formatKey(key) : null)}
    </Text>
  )
}
