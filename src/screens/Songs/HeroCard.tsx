import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { Chip } from '@/components/Chip'
import { type GradientColors, GradientFill } from '@/components/GradientFill'
import { StepRecord } from '@/components/StepRecord'
import { Text } from '@/components/Text'
import { ThemeOverride } from '@/components/ThemeOverride'
import type { Project } from '@/domain/project'
import { formatPastTime } from '@/lang/format'
import { songsText } from '@/lang/songs'
import { RADII } from '@/theme/metrics'

import { useSongSummary } from '../shared/useSongSummary'
import { SongPlayButton } from './SongPlayButton'

const HERO_GRADIENT: GradientColors = ['#263722', '#35502A']
const RECORD_SIZE = 204

interface HeroCardProps {
  project: Project
  onOpen: () => void
}

/** The latest song. The card is dark in both themes. */
export function HeroCard({ project, onOpen }: HeroCardProps): ReactElement {
  const { cover, detailsText } = useSongSummary(project)
  return (
    <ThemeOverride isDark>
      <View style={styles.card}>
        <GradientFill colors={HERO_GRADIENT} />
        <View style={styles.texts}>
          <Text variant="overline" color="accent">
            {songsText.keepGoing}
          </Text>
          <Text variant="headline" numberOfLines={2} maxFontScale={1.15} style={styles.name}>
            {project.name}
          </Text>
          <Text variant="secondary">{detailsText}</Text>
          <Text variant="secondary">{songsText.getEditedText(formatPastTime(project.updatedAt))}</Text>
          <View style={styles.actions}>
            <SongPlayButton project={project} />
            <Chip
              label={songsText.open}
              aria-label={songsText.getOpenLabel(project.name)}
              trailingIcon={ChevronRight}
              onPress={onOpen}
            />
          </View>
        </View>
        <Pressable aria-hidden focusable={false} onPress={onOpen} style={styles.recordColumn}>
          <View style={styles.record}>
            <StepRecord rings={cover.rings} size={RECORD_SIZE} />
          </View>
        </Pressable>
      </View>
    </ThemeOverride>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 8, borderRadius: RADII.hero, overflow: 'hidden' },
  texts: { flex: 1, gap: 2, paddingLeft: 22, paddingTop: 22, paddingBottom: 14 },
  name: { marginVertical: 4 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 6, marginLeft: -4 },
  recordColumn: { width: '40%', maxWidth: RECORD_SIZE + 24, justifyContent: 'center' },
  record: { position: 'absolute' },
})
