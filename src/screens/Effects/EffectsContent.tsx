import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Text } from '@/components/Text'
import type { EffectType } from '@/domain/effects/effectSlot'
import type { Track } from '@/domain/track'
import { effectsText } from '@/lang/effects'
import { SCREEN_MARGIN } from '@/theme/metrics'

import { CARD_GAP, COLLAPSED_CARD_HEIGHT } from './chainGeometry'
import { EffectList } from './EffectList'
import { EffectPicker } from './EffectPicker'
import { TrackSoundCard } from './TrackSoundCard'
import { useCardDrag } from './useCardDrag'

interface EffectsContentProps {
  track: Track
  expandedId: string | null
  onExpand: (effectId: string | null) => void
  onPick: (type: EffectType) => void
}

export function EffectsContent({ track, expandedId, onExpand, onPick }: EffectsContentProps): ReactElement {
  const scrollView = useRef<ScrollView>(null)
  const { scrollViewProps, ...dragControl } = useCardDrag(scrollView)
  const scrollToEffect = useEffectEvent((effectId: string | null) => {
    const index = track.effects.findIndex((slot) => slot.id === effectId)
    if (index >= 0) scrollView.current?.scrollTo({ y: index * (COLLAPSED_CARD_HEIGHT + CARD_GAP) })
  })
  useEffect(() => scrollToEffect(expandedId), [expandedId])

  const isEmpty = track.effects.length === 0
  return (
    <ScrollView
      ref={scrollView}
      {...scrollViewProps}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {!isEmpty && <EffectList track={track} expandedId={expandedId} dragControl={dragControl} onExpand={onExpand} />}
      <TrackSoundCard track={track} />
      {isEmpty && (
        <>
          <Text variant="secondary" color="textSecondary" style={styles.hint}>
            {effectsText.emptyHint}
          </Text>
          <EffectPicker onPick={onPick} />
        </>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  hint: { marginTop: 6, marginHorizontal: 4 },
})
