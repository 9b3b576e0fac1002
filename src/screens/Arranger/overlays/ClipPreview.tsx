import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { getRepeatLengthBeats } from '@/domain/timeline'

import { ClipTile, CONTENT_MARGIN } from '../clips/ClipTile'
import type { ClipDetails } from '../selection/clipDetails'

const PREVIEW_HEIGHT = 64

/** Draws the whole clip across the available width. */
export function ClipPreview({ project, track, clip, sample }: ClipDetails): ReactElement {
  const [width, setWidth] = useState(0)
  const repeatWidth = width / clip.loopCount
  return (
    <Card tone="inset">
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
            pointsPerBeat={repeatWidth / getRepeatLengthBeats(clip, sample, project.bpm)}
          />
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({ frame: { height: PREVIEW_HEIGHT } })
