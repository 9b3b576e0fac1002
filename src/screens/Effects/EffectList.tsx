import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import Animated from 'react-native-reanimated'

import { Card } from '@/components/Card'
import { useScreenHost } from '@/components/screenHost'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { moveEffect } from '@/domain/effects/chainEdits'
import type { EffectSlot } from '@/domain/effects/effectSlot'
import type { Track } from '@/domain/track'
import { effectNames } from '@/lang/effects'
import { createThemedStyles } from '@/theme/theme'

import { CARD_GAP, type CardDrag, COLLAPSED_CARD_HEIGHT, getCardOffset, getDropIndex } from './chainGeometry'
import { EffectControls } from './EffectControls'
import { EffectHeader } from './EffectHeader'
import { ReorderHandle } from './ReorderHandle'

const SHIFT_TRANSITION = { transitionProperty: 'transform', transitionDuration: 140 } as const

interface EffectListProps {
  track: Track
  expandedId: string | null
  onExpand: (effectId: string | null) => void
}

export function EffectList({ track, expandedId, onExpand }: EffectListProps): ReactElement {
  const app = useApp()
  const styles = useStyles()
  const { playHaptic } = useScreenHost()
  // React state rather than a shared value, so that the offsets reset in the same commit that reorders the cards.
  const [drag, setDrag] = useState<CardDrag | null>(null)
  const [controlsHeight, setControlsHeight] = useState(0)
  const heights = track.effects.map(({ id }) => COLLAPSED_CARD_HEIGHT + (id === expandedId ? controlsHeight : 0))

  function handleDrag(nextDrag: CardDrag): void {
    if (drag === null || getDropIndex(heights, drag) !== getDropIndex(heights, nextDrag)) playHaptic('selection')
    setDrag(nextDrag)
  }

  function moveCard(slot: EffectSlot, targetIndex: number): void {
    setDrag(null)
    editProject(app, (project) => moveEffect(project, { trackId: track.id, effectId: slot.id }, targetIndex))
  }

  function renderCard(slot: EffectSlot, index: number): ReactElement {
    const isExpanded = slot.id === expandedId
    const isDragged = drag?.index === index
    const offsetStyle = { transform: [{ translateY: drag ? getCardOffset(heights, drag, index) : 0 }] }
    return (
      <Animated.View key={slot.id} style={[offsetStyle, drag && (isDragged ? styles.front : SHIFT_TRANSITION)]}>
        <Card
          tone="inset"
          role="group"
          aria-label={effectNames[slot.type]}
          style={[styles.card, isDragged && styles.lifted]}
        >
          <View style={styles.header}>
            <ReorderHandle
              name={effectNames[slot.type]}
              index={index}
              count={heights.length}
              onDrag={(translationY) => handleDrag({ index, translationY })}
              onDrop={(translationY) => moveCard(slot, getDropIndex(heights, { index, translationY }))}
              onMove={(targetIndex) => moveCard(slot, targetIndex)}
            />
            <EffectHeader
              trackId={track.id}
              slot={slot}
              isExpanded={isExpanded}
              onToggle={() => onExpand(isExpanded ? null : slot.id)}
            />
          </View>
          {isExpanded && (
            <View onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}>
              <EffectControls trackId={track.id} slot={slot} />
            </View>
          )}
        </Card>
      </Animated.View>
    )
  }

  return <View style={styles.list}>{track.effects.map(renderCard)}</View>
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: CARD_GAP },
  card: { padding: 0 },
  header: { flexDirection: 'row', height: COLLAPSED_CARD_HEIGHT },
  front: { zIndex: 1 },
  lifted: { boxShadow: `0 0 0 1px ${colors.accent}, 0 8px 20px ${colors.shadow}` },
}))
