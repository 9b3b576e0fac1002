import AudioLines from 'lucide-react-native/icons/audio-lines'
import Copy from 'lucide-react-native/icons/copy'
import Download from 'lucide-react-native/icons/download'
import Grid3x3 from 'lucide-react-native/icons/grid-3x3'
import Scissors from 'lucide-react-native/icons/scissors'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Trash from 'lucide-react-native/icons/trash'
import ZoomIn from 'lucide-react-native/icons/zoom-in'

import type { SheetAction } from '@/components/ActionSheet'
import { useApp } from '@/core/appContext'
import { duplicateSelectedClip, splitClipAtPlayhead } from '@/core/editor/clipEditing'
import { editProject } from '@/core/editor/editor'
import { editClipAsPattern } from '@/core/pattern/openPattern'
import { deleteClip } from '@/domain/edits/clipEdits'
import { canEditAsPattern } from '@/domain/pattern/patternClips'
import { getClipEndBeat } from '@/domain/timeline'
import { clipText } from '@/lang/clips'
import { commonText } from '@/lang/common'

import { useSetOverlay } from '../overlays/overlayState'
import { useViewport } from '../viewport/viewport'
import { zoomToBeats } from '../viewport/viewportCommands'
import type { ClipDetails } from './clipDetails'

/** The space for the handles on each side of a clip that was zoomed to, as a fraction of its length. */
const ZOOM_MARGIN_FRACTION = 0.35

interface ClipActions extends Record<'duplicate' | 'split' | 'effects' | 'sound' | 'zoom' | 'delete', SheetAction> {
  /** Null for a loop. */
  pattern: SheetAction | null
  /** Null unless the pack of the clip's sample was removed. */
  download: SheetAction | null
}

export function useClipActions({ project, clip, address, sample }: ClipDetails): ClipActions {
  const app = useApp()
  const viewport = useViewport()
  const setOverlay = useSetOverlay()
  const packId = sample?.downloaded === false ? sample.packId : null
  const patternLabel = clip.kind === 'pattern' ? clipText.editPattern : clipText.makePattern

  function zoomToClip(): void {
    const endBeat = getClipEndBeat(clip, sample, project.bpm)
    const marginBeats = (endBeat - clip.startBeat) * ZOOM_MARGIN_FRACTION
    zoomToBeats(viewport, clip.startBeat - marginBeats, endBeat + marginBeats, project.bpm)
  }

  return {
    pattern: canEditAsPattern(clip, sample)
      ? { label: patternLabel, icon: Grid3x3, onPress: () => editClipAsPattern(app, address) }
      : null,
    download:
      packId === null
        ? null
        : {
            label: clipText.download,
            detail: clipText.downloadDetail,
            icon: Download,
            onPress: () => setOverlay({ kind: 'pack', packId }),
          },
    duplicate: { label: commonText.duplicate, icon: Copy, onPress: () => duplicateSelectedClip(app, address) },
    split: { label: clipText.splitAtPlayhead, icon: Scissors, onPress: () => splitClipAtPlayhead(app, address) },
    effects: {
      label: clipText.effects,
      icon: SlidersHorizontal,
      onPress: () => setOverlay({ kind: 'effects', trackId: address.trackId }),
    },
    sound: { label: clipText.sound, icon: AudioLines, onPress: () => setOverlay({ kind: 'clipSound', address }) },
    zoom: { label: clipText.zoomToClip, icon: ZoomIn, onPress: zoomToClip },
    delete: {
      label: commonText.delete,
      icon: Trash,
      isDestructive: true,
      onPress: () => editProject(app, (openProject) => deleteClip(openProject, address)),
    },
  }
}
