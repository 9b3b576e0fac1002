import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { Button } from '@/components/Button'
import { useApp, useStoreState } from '@/core/appContext'
import { setSelection } from '@/core/editor/editor'
import { addSampleToProject } from '@/core/editor/sampleEditing'
import { createPatternOnLane } from '@/core/pattern/openPattern'
import { clampToRange } from '@/domain/range'
import type { Sample } from '@/domain/sample'
import { getMainSampleId, type Track } from '@/domain/track'
import { arrangerText } from '@/lang/arranger'

import { convertBeatToX } from '../viewport/timeAxis'
import { useViewport } from '../viewport/viewport'

const OFFER_WIDTH = 220

interface LaneOfferProps {
  track: Track
  rowIndex: number
  beat: number
}

/** The buttons that a tap on an empty part of a lane shows: each adds a clip of the track's sample there. */
export function LaneOffer({ track, rowIndex, beat }: LaneOfferProps): ReactElement | null {
  const app = useApp()
  const { layout, timeAxis } = useViewport()
  const sample = useStoreState('library', (state) => state.samples[getMainSampleId(track)])
  const positionStyle = useAnimatedStyle(() => {
    const left = convertBeatToX(beat, timeAxis.get()) - OFFER_WIDTH / 2
    return { transform: [{ translateX: clampToRange(left, { min: 0, max: layout.laneWidth - OFFER_WIDTH }) }] }
  })
  const frame = { left: layout.laneLeft, top: rowIndex * layout.rowHeight + layout.clipTop, height: layout.clipHeight }

  function addAudioClip(trackSample: Sample): void {
    setSelection(app, null)
    addSampleToProject(app, trackSample, { trackId: track.id, startBeat: beat })
  }

  if (sample === undefined) return null
  return (
    <Animated.View pointerEvents="box-none" style={[styles.offer, frame, positionStyle]}>
      <Button
        aria-label={arrangerText.addPatternHere}
        label={arrangerText.pattern}
        icon={Plus}
        size="small"
        onPress={() => createPatternOnLane(app, track.id, beat)}
      />
      <Button
        aria-label={arrangerText.addClipHere}
        label={arrangerText.clip}
        icon={Plus}
        size="small"
        onPress={() => addAudioClip(sample)}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  offer: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    width: OFFER_WIDTH,
  },
})
