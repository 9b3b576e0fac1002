import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { ScreenHeader } from '@/components/ScreenHeader'
import type { Project } from '@/domain/project'
import { getGlassStyle } from '@/theme/glass'
import { MAX_CONTENT_WIDTH, RADII } from '@/theme/metrics'
import { createThemedStyles, useTheme } from '@/theme/theme'

import { ExportButton } from './ExportButton'
import { PositionText } from './PositionText'
import { SongButtons } from './SongButtons'
import { Transport } from './Transport'

const MIN_REGULAR_WIDTH = 375
const MIN_KEY_WIDTH = 385

interface PortraitHeaderProps {
  project: Project
  lengthBars: number
}

export function PortraitHeader({ project, lengthBars }: PortraitHeaderProps): ReactElement {
  const styles = useStyles()
  const { width } = useWindowDimensions()
  const isCompact = width < MIN_REGULAR_WIDTH
  const showsKey = width >= MIN_KEY_WIDTH * useTheme().fontScale
  return (
    <>
      <ScreenHeader
        title={project.name}
        subtitle={<PositionText project={project} lengthBars={lengthBars} showsKey={showsKey} />}
        helpTopicId="arranger"
        actions={<ExportButton projectId={project.id} />}
      />
      <View style={[styles.frame, isCompact && styles.compactFrame]}>
        <View style={styles.capsule}>
          <Transport projectId={project.id} bpm={project.bpm} loopEnabled={project.loopEnabled} isCompact={isCompact} />
        </View>
        {lengthBars > 0 && project.sections.length === 0 && <SongButtons project={project} />}
      </View>
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', paddingHorizontal: 12, paddingBottom: 8 },
  compactFrame: { paddingHorizontal: 8 },
  capsule: {
    ...getGlassStyle(colors, 'low'),
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: RADII.capsule,
  },
}))
