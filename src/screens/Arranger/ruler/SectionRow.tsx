import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { useApp } from '@/core/appContext'
import { addSectionAtBeat } from '@/core/editor/sectionEditing'
import { findSectionAtBar, getSectionLimits } from '@/domain/edits/sectionEdits'
import type { Project, SectionKind } from '@/domain/project'
import type { SampleCategory } from '@/domain/sample'
import { formatBarRange } from '@/lang/position'
import { sectionNames, sectionText } from '@/lang/sections'
import { useTheme } from '@/theme/theme'

import { useSetOverlay } from '../overlays/overlayState'
import { convertXToBeat } from '../viewport/timeAxis'
import { TimeLayer } from '../viewport/TimeLayer'
import { useViewport } from '../viewport/viewport'
import type { RenderWindow } from '../viewport/viewportGeometry'
import type { GridRange } from './rulerTicks'
import { findTappedSection, listSectionBlocks, type SectionBlock } from './sectionBlocks'
import { SectionEndHandle } from './SectionEndHandle'

const MIN_FULL_NAME_WIDTH = 45
const MIN_RESIZABLE_WIDTH = 64
const SECTION_COLORS: Record<SectionKind, SampleCategory> = {
  intro: 'other',
  hook: 'drums',
  verse: 'synth',
  bridge: 'sfx',
  outro: 'bass',
}

interface SectionRowProps {
  project: Project
  renderWindow: RenderWindow
  gridRange: GridRange
  scrollPan: PanGesture
}

/** A tap on a section opens its sheet, and a tap between sections adds one. */
export function SectionRow({ project, renderWindow, gridRange, scrollPan }: SectionRowProps): ReactElement {
  const app = useApp()
  const { colors } = useTheme()
  const setOverlay = useSetOverlay()
  const { layout, timeAxis } = useViewport()
  const pointsPerBar = gridRange.pointsPerBeat * project.beatsPerBar
  const wideSections = project.sections.filter(
    ({ startBar, endBar }) => (endBar - startBar) * pointsPerBar >= MIN_RESIZABLE_WIDTH,
  )

  function openSectionAtBeat(beat: number): void {
    const section =
      findSectionAtBar(project.sections, beat / project.beatsPerBar) ?? addSectionAtBeat(app, project, beat)
    setOverlay({ kind: 'section', sectionId: section.id })
  }

  function handleTap(beat: number): void {
    const section = findTappedSection(project.sections, beat / project.beatsPerBar, pointsPerBar)
    openSectionAtBeat(section ? section.startBar * project.beatsPerBar : beat)
  }

  const tap = Gesture.Tap().onStart((event) => scheduleOnRN(handleTap, convertXToBeat(event.x, timeAxis.get())))

  function renderBlock({ section, startBar, left, width }: SectionBlock): ReactElement {
    const name = section ? sectionNames[section.kind] : ''
    const backgroundColor = colors[section ? SECTION_COLORS[section.kind] : 'controlFill']
    return (
      <View
        key={startBar}
        accessible
        role="button"
        aria-label={section ? sectionText.getLabel(name, formatBarRange(section)) : sectionText.add}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => openSectionAtBeat(startBar * project.beatsPerBar)}
        style={[styles.block, { left, width: Math.max(1, width - 2), backgroundColor }]}
      >
        {section ? (
          <Text variant="caption" color="background" maxFontScale={1}>
            {width < MIN_FULL_NAME_WIDTH ? name.charAt(0) : name}
          </Text>
        ) : (
          <Icon source={Plus} color="textSecondary" size={14} />
        )}
      </View>
    )
  }

  return (
    <GestureDetector gesture={Gesture.Race(scrollPan, tap)}>
      <View collapsable={false} style={[styles.row, { marginLeft: layout.laneLeft }]}>
        <TimeLayer renderWindow={renderWindow}>
          {listSectionBlocks(project.sections, gridRange).map(renderBlock)}
        </TimeLayer>
        {wideSections.map((section) => (
          <SectionEndHandle
            key={section.id}
            section={section}
            maxEndBar={getSectionLimits(project.sections, section).endBar}
            beatsPerBar={project.beatsPerBar}
            color={colors[SECTION_COLORS[section.kind]]}
            scrollPan={scrollPan}
          />
        ))}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  row: { height: 30, overflow: 'hidden' },
  block: {
    position: 'absolute',
    top: 6,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    borderRadius: 6,
    overflow: 'hidden',
  },
})
