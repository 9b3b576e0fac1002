import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { SEMITONES_PER_OCTAVE } from '@/domain/key'
import { createNote, type Note } from '@/domain/pattern/pattern'
import type { SampleCategory } from '@/domain/sample'
import { formatNote } from '@/lang/music'
import { notesText } from '@/lang/pattern'
import { SCREEN_MARGIN } from '@/theme/metrics'
import { applyOpacity } from '@/theme/palette'
import { createThemedStyles, useTheme } from '@/theme/theme'

import { ROW_HEIGHT } from './noteGeometry'

export const PITCH_LABEL_WIDTH = 52
const ROOT_ROW_OPACITY = 0.08

interface PitchRowsProps {
  pitches: readonly number[]
  /** This pitch and its octaves are highlighted. */
  rootPitch: number
  category: SampleCategory
  onPlay: (note: Note) => void
}

export function PitchRows({ pitches, rootPitch, category, onPlay }: PitchRowsProps): ReactElement {
  const styles = useStyles()
  const rootStyle = { backgroundColor: applyOpacity(useTheme().colors[category], ROOT_ROW_OPACITY) }
  return (
    <>
      {pitches.map((pitch) => {
        const isRoot = (pitch - rootPitch) % SEMITONES_PER_OCTAVE === 0
        return (
          <View key={pitch} style={[styles.row, isRoot && rootStyle]}>
            <Touchable
              aria-label={notesText.getPitchLabel(pitch)}
              onPress={() => onPlay(createNote({ startBeat: 0, lengthBeats: 1, pitch }))}
              style={styles.label}
            >
              <Text variant="caption" color={isRoot ? category : 'textSecondary'} maxFontScale={1.2}>
                {formatNote(pitch)}
              </Text>
            </Touchable>
          </View>
        )
      })}
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { height: ROW_HEIGHT, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.controlFill },
  label: { flex: 1, justifyContent: 'center', width: PITCH_LABEL_WIDTH, paddingLeft: SCREEN_MARGIN },
}))
