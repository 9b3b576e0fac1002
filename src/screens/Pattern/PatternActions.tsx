import Dices from 'lucide-react-native/icons/dices'
import Eraser from 'lucide-react-native/icons/eraser'
import Headphones from 'lucide-react-native/icons/headphones'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'

import { IconButton } from '@/components/IconButton'
import { useApp, useStoreState } from '@/core/appContext'
import { undoEdit } from '@/core/editor/editor'
import { randomizePattern } from '@/core/pattern/editPattern'
import { togglePlayback } from '@/core/playback/transport'
import { createRandom } from '@/domain/random'
import { commonText } from '@/lang/common'
import { patternText } from '@/lang/pattern'
import { playbackText } from '@/lang/playback'

import type { EditorProps } from './editorView'

export function PatternActions(props: EditorProps & { playDiameter: number }): ReactElement {
  const { openPattern, view, updateView, playDiameter } = props
  const app = useApp()
  const isPlaying = useStoreState('playback', (state) => state.isPlaying)
  const canUndo = useStoreState(
    'editor',
    ({ undoStack }) => undoStack.length > 0 && undoStack.at(-1) !== view.undoLimit,
  )
  return (
    <>
      <IconButton label={commonText.undo} icon={Undo2} tone="plain" disabled={!canUndo} onPress={() => undoEdit(app)} />
      <IconButton
        label={patternText.dice}
        icon={Dices}
        tone="plain"
        onPress={() => randomizePattern(app, openPattern, createRandom())}
      />
      <IconButton
        label={isPlaying ? playbackText.pause : playbackText.play}
        icon={isPlaying ? Pause : Play}
        tone="primary"
        diameter={playDiameter}
        isIconFilled
        onPress={() => togglePlayback(app, openPattern.project.id)}
      />
      <IconButton
        role="switch"
        aria-checked={view.isSolo}
        label={patternText.solo}
        icon={Headphones}
        tone={view.isSolo ? 'tonal' : 'plain'}
        onPress={() => updateView({ isSolo: !view.isSolo })}
      />
      <IconButton
        label={patternText.erase}
        icon={Eraser}
        tone="plain"
        onPress={() => updateView({ overlay: 'erase' })}
      />
    </>
  )
}
