import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { listConcurrentPatterns, listOnsetBeats, type TrackPattern } from '@/domain/pattern/concurrentClips'
import { getPatternOriginBeat, skipRepeatsBefore } from '@/domain/pattern/patternClips'
import { getStepIndex } from '@/domain/pattern/stepEdits'
import type { Project } from '@/domain/project'
import { stepsText } from '@/lang/pattern'
import { applyOpacity } from '@/theme/palette'
import { createThemedStyles, useTheme } from '@/theme/theme'

import { type EditorProps, getShownBarIndex } from '../editorView'

const ROW_HEIGHT = 32
/** Half a row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 4.5
const OTHER_PATTERN_OPACITY = 0.55

interface OverviewRowProps extends TrackPattern {
  project: Project
  /** The song beat at which the shown bar starts. */
  startBeat: number
  isSelected: boolean
  onPress: () => void
}

function OverviewRow({ project, track, clip, startBeat, isSelected, onPress }: OverviewRowProps): ReactElement {
  const styles = useStyles()
  const { stepsPerBeat } = clip.pattern
  const onsetBeats = listOnsetBeats(clip, undefined, project.bpm, {
    startBeat,
    endBeat: startBeat + project.beatsPerBar,
  })
  const activeSteps = new Set(onsetBeats.map((beat) => getStepIndex(beat, stepsPerBeat)))
  const backgroundColor = applyOpacity(useTheme().colors[track.category], isSelected ? 1 : OTHER_PATTERN_OPACITY)
  return (
    <Touchable
      role="radio"
      aria-label={track.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        maxFontScale={1.2}
        style={styles.name}
      >
        {track.name}
      </Text>
      {Array.from({ length: project.beatsPerBar * stepsPerBeat }, (_, stepIndex) => (
        <View
          key={stepIndex}
          style={[
            styles.cell,
            stepIndex % stepsPerBeat === 0 && styles.beatCell,
            activeSteps.has(stepIndex) && { backgroundColor },
          ]}
        />
      ))}
    </Touchable>
  )
}

/** The shown bar of every pattern that plays at the same time. A tap switches the editor to one. */
export function PatternOverview(props: EditorProps): ReactElement {
  const styles = useStyles()
  const { project, clip: openClip } = props.openPattern
  const startBeat = getPatternOriginBeat(openClip) + getShownBarIndex(props) * project.beatsPerBar
  const barRange = { startBeat, endBeat: startBeat + project.beatsPerBar }

  function switchPattern({ track, clip }: TrackPattern): void {
    const songBeat = Math.max(startBeat, openClip.startBeat, clip.startBeat)
    const patternBeat = songBeat - getPatternOriginBeat(skipRepeatsBefore(clip, songBeat))
    const barIndex = Math.floor(patternBeat / project.beatsPerBar)
    props.updateView({ address: { trackId: track.id, clipId: clip.id }, songBeat, barIndex, selection: null })
  }

  return (
    <Card role="radiogroup" aria-label={stepsText.overview} style={styles.card}>
      <ScrollView nestedScrollEnabled alwaysBounceVertical={false} style={styles.list}>
        {listConcurrentPatterns(project, openClip, barRange).map(({ track, clip }) => (
          <OverviewRow
            key={track.id}
            project={project}
            track={track}
            clip={clip}
            startBeat={startBeat}
            isSelected={clip.id === openClip.id}
            onPress={() => switchPattern({ track, clip })}
          />
        ))}
      </ScrollView>
    </Card>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginTop: 10, padding: 6 },
  list: { maxHeight: ROW_HEIGHT * MAX_VISIBLE_ROW_COUNT },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: ROW_HEIGHT,
    paddingHorizontal: 8,
    borderRadius: 12,
  },
  selectedRow: { backgroundColor: colors.controlFill },
  name: { width: 76 },
  cell: { flex: 1, height: 14, borderRadius: 4, backgroundColor: colors.controlFill },
  beatCell: { marginLeft: 2 },
}))
