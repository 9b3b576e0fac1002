import { FlashList } from '@shopify/flash-list'
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical'
import { type ReactElement, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { ListState } from '@/components/ListState'
import { Sheet } from '@/components/Sheet'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { hasSoloedTrack, isTrackAudible, type Track } from '@/domain/track'
import { mixerText } from '@/lang/mixer'
import { SCREEN_MARGIN } from '@/theme/metrics'

import { EffectsSheet } from '../Effects/EffectsSheet'
import { ChannelStrip, type TrackSheet } from './ChannelStrip'
import { DuckingSheet } from './DuckingSheet'
import { MasterCard } from './MasterCard'
import { getStripHeight, STRIP_GAP } from './stripLayout'

/** Fewer strips would leave much of a wide sheet empty on a tablet. */
const MIN_WIDE_TRACK_COUNT = 6

interface StripListProps {
  tracks: readonly Track[]
  onOpenSheet: (sheet: TrackSheet) => void
}

function StripList({ tracks, onOpenSheet }: StripListProps): ReactElement {
  const height = getStripHeight(useWindowDimensions().height)
  const isAnyTrackSoloed = hasSoloedTrack(tracks)
  return (
    <View style={[styles.list, { height }]}>
      <FlashList
        horizontal
        data={tracks}
        keyExtractor={(track) => track.id}
        renderItem={({ item }) => (
          <ChannelStrip
            track={item}
            isAudible={isTrackAudible(item, isAnyTrackSoloed)}
            height={height}
            onOpenSheet={onOpenSheet}
          />
        )}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.listContent}
      />
    </View>
  )
}

/** The mixer of the open project. */
export function MixerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const tracks = useOpenProject()?.tracks ?? []
  const [trackSheet, setTrackSheet] = useState<TrackSheet | null>(null)
  const closeTrackSheet = (): void => setTrackSheet(null)
  return (
    <>
      <Sheet
        title={mixerText.title}
        subtitle={mixerText.getSubtitle(tracks.length)}
        helpTopicId="mixer"
        isWide={tracks.length >= MIN_WIDE_TRACK_COUNT}
        isCovered={trackSheet !== null}
        onClose={onClose}
      >
        {tracks.length === 0 ? (
          <ListState
            status="empty"
            icon={SlidersVertical}
            title={mixerText.emptyTitle}
            message={mixerText.emptyMessage}
          />
        ) : (
          <>
            <StripList tracks={tracks} onOpenSheet={setTrackSheet} />
            <MasterCard />
          </>
        )}
      </Sheet>
      {trackSheet?.kind === 'effects' && <EffectsSheet trackId={trackSheet.trackId} onClose={closeTrackSheet} />}
      {trackSheet?.kind === 'ducking' && <DuckingSheet trackId={trackSheet.trackId} onClose={closeTrackSheet} />}
    </>
  )
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_MARGIN },
  listContent: { paddingHorizontal: SCREEN_MARGIN - STRIP_GAP / 2 },
})
