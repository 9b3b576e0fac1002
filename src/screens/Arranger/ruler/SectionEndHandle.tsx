import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { PanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { resizeSection } from '@/domain/edits/sectionEdits'
import type { Section } from '@/domain/project'
import { sectionNames, sectionText } from '@/lang/sections'
import { createThemedStyles } from '@/theme/theme'

import { DragHandle } from '../viewport/DragHandle'
import { convertBeatToX } from '../viewport/timeAxis'
import { useViewport } from '../viewport/viewport'
import { useBarRangeDrag, useDraftRange } from './useBarRangeDrag'

const HANDLE_WIDTH = 44
const GRIP_WIDTH = 16

interface SectionEndHandleProps {
  section: Section
  maxEndBar: number
  beatsPerBar: number
  color: string
  scrollPan: PanGesture
}

export function SectionEndHandle(props: SectionEndHandleProps): ReactElement {
  const { section, maxEndBar, beatsPerBar, color, scrollPan } = props
  const app = useApp()
  const styles = useStyles()
  const { timeAxis } = useViewport()
  const draft = useDraftRange(section)
  const handleProps = useBarRangeDrag('end', {
    beatsPerBar,
    maxEndBar,
    range: section,
    draft,
    onCommit: (range) => editProject(app, (project) => resizeSection(project, section.id, range)),
  })
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: convertBeatToX(draft.get().endBar * beatsPerBar, timeAxis.get()) }],
  }))
  return (
    <Animated.View style={[styles.frame, positionStyle]}>
      <DragHandle
        {...handleProps}
        gesture={handleProps.gesture.blocksExternalGesture(scrollPan)}
        label={sectionText.getEndLabel(sectionNames[section.kind])}
        style={styles.target}
      >
        <View style={[styles.grip, { backgroundColor: color }]}>
          <View style={styles.gripMark} />
        </View>
      </DragHandle>
    </Animated.View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { position: 'absolute', top: 0, bottom: 0, left: -(HANDLE_WIDTH + GRIP_WIDTH) / 2 - 2 },
  target: { flex: 1, alignItems: 'center', width: HANDLE_WIDTH, paddingTop: 6 },
  grip: { flex: 1, alignItems: 'center', justifyContent: 'center', width: GRIP_WIDTH, borderRadius: 6 },
  gripMark: { width: 2, height: 10, borderRadius: 1, backgroundColor: colors.background },
}))
