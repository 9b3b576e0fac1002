import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { useFocusedLoop } from '@/core/playback/useFocusedLoop'
import { useIsRecording } from '@/core/playback/useIsRecording'
import { convertBarsToBeats } from '@/domain/beatRange'
import { getClipEndBeat, getRepeatLengthBeats, roundUpToBars } from '@/domain/timeline'
import { clipText } from '@/lang/clips'

import { ClipTile, CONTENT_MARGIN } from '../clips/ClipTile'
import type { ClipDetails } from '../selection/clipDetails'

const PREVIEW_HEIGHT = 64

/** Draws the whole clip across the available width, with a button that loops its bars solo. */
export function ClipPreview({ project, track, clip, sample }: ClipDetails): ReactElement {
  const [width, setWidth] = useState(0)
  const repeatWidth = width / clip.loopCount
  const [isLooping, setIsLooping] = useState(false)
  const isRecording = useIsRecording()
  const { bpm, beatsPerBar } = project
  const startBar = Math.floor(clip.startBeat / beatsPerBar)
  const endBar = roundUpToBars(getClipEndBeat(clip, sample, bpm), project)
  useFocusedLoop(isLooping ? { ...convertBarsToBeats({ startBar, endBar }, beatsPerBar), soloTrackId: track.id } : null)

  return (
    <Card tone="inset" style={styles.card}>
      <IconButton
        label={isLooping ? clipText.stopClip : clipText.playClip}
        icon={isLooping ? Square : Play}
        tone="tonal"
        isIconFilled
        disabled={isRecording}
        onPress={() => setIsLooping(!isLooping)}
      />
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.frame}>
        {width > 0 && (
          <ClipTile
            clip={clip}
            sample={sample}
            category={track.category}
            contentTop={CONTENT_MARGIN}
            offsetX={0}
            width={width}
            height={PREVIEW_HEIGHT}
            repeatWidth={repeatWidth}
            pointsPerBeat={repeatWidth / getRepeatLengthBeats(clip, sample, bpm)}
          />
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 10 },
  frame: { flex: 1, height: PREVIEW_HEIGHT },
})
