import { memo, type ReactElement, useMemo } from 'react'
import Svg, { Path } from 'react-native-svg'

import { getMaxPeak, WAVEFORM_BAR_WIDTH } from '@/components/waveformPath'
import { usePeaks } from '@/core/library/usePeaks'
import type { Clip } from '@/domain/clip'
import type { Sample, SampleCategory } from '@/domain/sample'
import { useTheme } from '@/theme/theme'

import {
  createAudioPath,
  createFadesPath,
  createHitsPath,
  createNotesPath,
  createRepeatDividersPath,
  getNoteStrokeWidth,
  HIT_STROKE_WIDTH,
  type TileGeometry,
} from './clipPaths'

export const CONTENT_MARGIN = 4
const NO_PEAKS = new Uint8Array()

interface ClipTileProps extends TileGeometry {
  clip: Clip
  sample: Sample | undefined
  category: SampleCategory
  /** The y below which the waveform or the notes are drawn. */
  contentTop: number
}

export const ClipTile = memo(function ClipTile({
  clip,
  sample,
  category,
  contentTop,
  ...tile
}: ClipTileProps): ReactElement {
  const color = useTheme().colors[category]
  const peaks = usePeaks(clip.kind === 'audio' ? sample : undefined) ?? NO_PEAKS
  const maxPeak = useMemo(() => getMaxPeak(peaks, 0, peaks.length), [peaks])
  const contentTile = { ...tile, height: tile.height - contentTop - CONTENT_MARGIN }
  const dividersPath = createRepeatDividersPath(clip, tile)
  const fadesPath = createFadesPath(clip, tile)

  function getContentProps(): { d: string; strokeWidth: number } {
    if (clip.kind === 'audio') {
      return { d: createAudioPath(clip, peaks, maxPeak, contentTile), strokeWidth: WAVEFORM_BAR_WIDTH }
    }
    return category === 'drums'
      ? { d: createHitsPath(clip, contentTile), strokeWidth: HIT_STROKE_WIDTH }
      : { d: createNotesPath(clip, contentTile), strokeWidth: getNoteStrokeWidth(tile) }
  }

  return (
    <Svg aria-hidden width={tile.width} height={tile.height}>
      <Path {...getContentProps()} transform={`translate(0 ${contentTop})`} stroke={color} strokeLinecap="round" />
      {dividersPath !== '' && <Path d={dividersPath} stroke={color} strokeOpacity={0.5} strokeDasharray="3 3" />}
      {fadesPath !== '' && <Path d={fadesPath} stroke={color} strokeOpacity={0.7} />}
    </Svg>
  )
})
