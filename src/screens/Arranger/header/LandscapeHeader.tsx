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

import { useHistoryActions } from '../dock/useHistoryActions'
import { useSetOverlay } from '../overlays/overlayState'
import { useViewport } from '../viewport/viewport'
import { ExportButton } from './ExportButton'
import { PositionText } from './PositionText'
import { Transport } from './Transport'

const MIN_REGULAR_WIDTH = 740

export function LandscapeHeader({ project }: { project: Project }): ReactElement {
  const setOverlay = useSetOverlay()
  const { undo } = useHistoryActions()
  const { layout } = useViewport()
  const isCompact = layout.laneLeft + layout.laneWidth < MIN_REGULAR_WIDTH
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.title}>
        <TitleBlock title={project.name} subtitle={<PositionText project={project} />} />
      </View>
      <Transport projectId={project.id} bpm={project.bpm} loopEnabled={project.loopEnabled} isCompact={isCompact} />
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
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: 5 },
  title: { flex: 1, flexDirection: 'row', marginLeft: 4 },
})
