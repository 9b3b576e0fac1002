import { FlashList } from '@shopify/flash-list'
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/Chip'
import { ListState } from '@/components/ListState'
import { SectionLabel } from '@/components/SectionLabel'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { DEFAULT_DUCKING_SHAPE, setDucking } from '@/domain/effects/ducking'
import { findTrack } from '@/domain/projectTree'
import type { Track } from '@/domain/track'
import { mixerText } from '@/lang/mixer'
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/theme/metrics'

import { DuckingShapeCard } from './DuckingShapeCard'

function SourceChips({ track, sources }: { track: Track; sources: readonly Track[] }): ReactElement {
  const app = useApp()
  const options = [null, ...sources]
  const isSelected = (source: Track | null): boolean => source?.id === track.ducking?.sourceTrackId

  function selectSource(source: Track | null): void {
    const ducking = source && { ...DEFAULT_DUCKING_SHAPE, ...track.ducking, sourceTrackId: source.id }
    editProject(app, (project) => setDucking(project, track.id, ducking))
  }

  return (
    <View role="radiogroup" aria-label={mixerText.duckingSource} style={styles.list}>
      <FlashList
        horizontal
        data={options}
        initialScrollIndex={Math.max(0, options.findIndex(isSelected) - 1)}
        keyExtractor={(source) => source?.id ?? 'off'}
        renderItem={({ item }) => (
          <Chip
            label={item?.name ?? mixerText.duckingOff}
            dotColor={item?.category}
            isSelected={isSelected(item)}
            onPress={() => selectSource(item)}
            style={styles.chip}
          />
        )}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  )
}

export function DuckingSheet({ trackId, onClose }: { trackId: string; onClose: () => void }): ReactElement | null {
  const project = useOpenProject()
  const track = project && findTrack(project, trackId)
  if (project === undefined || track === undefined) return null
  const sources = project.tracks.filter((other) => other !== track)
  return (
    <Sheet title={mixerText.duckingTitle} subtitle={track.name} helpTopicId="mixer" onClose={onClose}>
      {sources.length === 0 ? (
        <ListState
          status="empty"
          icon={ArrowDownToLine}
          title={mixerText.noSourceTitle}
          message={mixerText.noSourceMessage}
        />
      ) : (
        <>
          <View>
            <SectionLabel>{mixerText.duckingSource}</SectionLabel>
            <SourceChips track={track} sources={sources} />
          </View>
          {track.ducking === null ? (
            <Text color="textSecondary">{mixerText.duckingHint}</Text>
          ) : (
            <DuckingShapeCard trackId={trackId} ducking={track.ducking} color={track.category} />
          )}
        </>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  list: { height: TOUCH_TARGET_SIZE, marginTop: 4, marginRight: -SCREEN_MARGIN },
  chip: { maxWidth: 200, marginRight: 6 },
})
