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
  const { layout } = useViewport()
  const isCompact = layout.laneLeft + layout.laneWidth < MIN_REGULAR_WIDTH
  const projectButtons = (
    <>
      <IconButton label={arrangerText.more} icon={Ellipsis} onPress={() => setOverlay({ kind: 'projectMenu' })} />
      <IconButton label={arrangerText.mixer} icon={SlidersVertical} onPress={() => setOverlay({ kind: 'mixer' })} />
      <ExportButton projectId={project.id} />
    </>
  )
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.title}>
        <TitleBlock title={project.name} subtitle={<PositionText project={project} />} />
      </View>
      <Transport projectId={project.id} bpm={project.bpm} loopEnabled={project.loopEnabled} isCompact={isCompact} />
      <View style={[styles.buttons, (selectedClip !== null || !isCompact) && styles.fixedWidth]}>
        {selectedClip ? <ClipButtons details={selectedClip} /> : projectButtons}
      </View>
      <HelpButton topicId="arranger" />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: 5 },
  buttons: { flexDirection: 'row', flexShrink: 1, justifyContent: 'flex-end', height: TOUCH_TARGET_SIZE },
  // The width of a clip's buttons, so that selecting a clip does not move the transport.
  fixedWidth: { width: 4 * TOUCH_TARGET_SIZE },
  title: { flex: 1, flexDirection: 'row', marginLeft: 4 },
})
