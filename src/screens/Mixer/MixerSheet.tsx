import { FlashList } from '@shopify/flash-list'
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical'
import { type ReactElement, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { ListState } from '@/components/ListState'
import { Sheet } from '@/components/Sheet'
import type { NumberRange } from '@/config/limits'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { clampToRange } from '@/domain/range'
import { isTrackAudible, type Track } from '@/domain/track'
import { mixerText } from '@/lang/mixer'
import { SCREEN_MARGIN } from '@/theme/metrics'

import { EffectsSheet } from '../Effects/EffectsSheet'
import { ChannelStrip, type TrackSheet } from './ChannelStrip'
import { DuckingSheet } from './DuckingSheet'
import { MasterCard } from './MasterCard'

const STRIP_HEIGHT_RANGE: NumberRange = { min: 330, max: 460 }
/** The sheet's margins and header, and the master card. */
const HEIGHT_AROUND_STRIPS = 220

interface StripListProps {
  tracks: readonly Track[]
  onOpenSheet: (sheet: TrackSheet) => void
}

function StripList({ tracks, onOpenSheet }: StripListProps): ReactElement {
  const height = clampToRange(useWindowDimensions().height - HEIGHT_AROUND_STRIPS, STRIP_HEIGHT_RANGE)
  const isAnyTrackSoloed = tracks.some((track) => track.solo)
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
  listContent: { paddingHorizontal: SCREEN_MARGIN - 3 },
})
