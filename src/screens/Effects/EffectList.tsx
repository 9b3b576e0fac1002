import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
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

import { CARD_GAP, COLLAPSED_CARD_HEIGHT, getCardOffset, getCardTop, getDropIndex } from './chainGeometry'
import { EffectControls } from './EffectControls'
import { EffectHeader } from './EffectHeader'
import { ReorderHandle } from './ReorderHandle'
import type { CardDragControl } from './useCardDrag'

const SHIFT_TRANSITION = { transitionProperty: 'transform', transitionDuration: 140 } as const

interface EffectListProps {
  track: Track
  expandedId: string | null
  dragControl: CardDragControl
  onExpand: (effectId: string | null) => void
}

export function EffectList({ track, expandedId, dragControl, onExpand }: EffectListProps): ReactElement {
  const app = useApp()
  const styles = useStyles()
  const { playHaptic } = useScreenHost()
  const { drag, setTouch, scrollDistance } = dragControl
  const [controlsHeight, setControlsHeight] = useState(0)
  const heights = track.effects.map(({ id }) => COLLAPSED_CARD_HEIGHT + (id === expandedId ? controlsHeight : 0))

  const dropIndex = drag && getDropIndex(heights, drag)
  const playSelectionHaptic = useEffectEvent(() => playHaptic('selection'))
  useEffect(() => {
    if (dropIndex !== null) playSelectionHaptic()
  }, [dropIndex])

  function moveCard(slot: EffectSlot, targetIndex: number): void {
    setTouch(null)
    editProject(app, (project) => moveEffect(project, { trackId: track.id, effectId: slot.id }, targetIndex))
  }

  function renderCard(slot: EffectSlot, index: number): ReactElement {
    const isExpanded = slot.id === expandedId
    const isDragged = drag?.index === index
    const startY = getCardTop(heights, index) + COLLAPSED_CARD_HEIGHT / 2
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
              onDrag={(translationY) => setTouch({ index, startY, translationY })}
              onDrop={(translationY) =>
                moveCard(slot, getDropIndex(heights, { index, translationY: translationY + scrollDistance }))
              }
              onCancel={() => setTouch(null)}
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
