import Ellipsis from 'lucide-react-native/icons/ellipsis'
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { BackButton } from '@/components/BackButton'
import { HelpButton } from '@/components/HelpButton'
import { IconButton } from '@/components/IconButton'
import { TitleBlock } from '@/components/TitleBlock'
import type { Project } from '@/domain/project'
import { arrangerText } from '@/lang/arranger'
import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

import { ClipButtons } from '../dock/ClipButtons'
import { useHistoryActions } from '../dock/useHistoryActions'
import { useSetOverlay } from '../overlays/overlayState'
import type { ClipDetails } from '../selection/clipDetails'
import { useViewport } from '../viewport/viewport'
import { ExportButton } from './ExportButton'
import { PositionText } from './PositionText'
import { Transport } from './Transport'

const MIN_REGULAR_WIDTH = 740

interface LandscapeHeaderProps {
  project: Project
  selectedClip: ClipDetails | null
}

export function LandscapeHeader({ project, selectedClip }: LandscapeHeaderProps): ReactElement {
  const setOverlay = useSetOverlay()
  const { undo } = useHistoryActions()
  const { layout } = useViewport()
  const isCompact = layout.laneLeft + layout.laneWidth < MIN_REGULAR_WIDTH
  const projectButtons = (
    <>
      <IconButton {...undo} tone="plain" />
      <IconButton
        label={arrangerText.more}
        icon={Ellipsis}
        tone="plain"
        onPress={() => setOverlay({ kind: 'projectMenu' })}
      />
      {!isCompact && (
        <IconButton label={arrangerText.mixer} icon={SlidersVertical} onPress={() => setOverlay({ kind: 'mixer' })} />
      )}
      <ExportButton projectId={project.id} />
      <HelpButton topicId="arranger" />
    </>
  )
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.title}>
        <TitleBlock title={project.name} subtitle={<PositionText project={project} />} />
      </View>
      <Transport projectId={project.id} bpm={project.bpm} loopEnabled={project.loopEnabled} isCompact={isCompact} />
      {selectedClip ? (
        <View style={styles.clipButtons}>
          <ClipButtons details={selectedClip} />
        </View>
      ) : (
        projectButtons
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: 5 },
  // As wide as the buttons that they replace, so that the transport does not move.
  clipButtons: { flexDirection: 'row', flexShrink: 1, width: 5 * TOUCH_TARGET_SIZE },
  title: { flex: 1, flexDirection: 'row', marginLeft: 4 },
})
