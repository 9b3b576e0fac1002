import Music from 'lucide-react-native/icons/music'
import { type ReactElement, useEffect } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Dock, useDockClearance } from '@/components/Dock'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Text } from '@/components/Text'
import { useContentStyle } from '@/components/useContentStyle'
import { useApp } from '@/core/appContext'
import type { OpenPattern } from '@/core/pattern/editPattern'
import { stopAudition } from '@/core/playback/audition'
import { useFocusedLoop } from '@/core/playback/useFocusedLoop'
import { getBarCount } from '@/domain/pattern/barEdits'
import { overlapsOtherPattern } from '@/domain/pattern/concurrentClips'
import { getFirstRepeatRange } from '@/domain/pattern/patternClips'
import { hasSoloedTrack, isTrackAudible } from '@/domain/track'
import { formatCount, joinDetails } from '@/lang/format'
import { keyText, patternText } from '@/lang/pattern'

import type { EditorProps } from './editorView'
import { NoteEditor } from './notes/NoteEditor'
import { PatternActions } from './PatternActions'
import { PatternOverlay } from './PatternOverlay'
import { StepEditor } from './steps/StepEditor'

const TABS = [
  { value: 'steps', label: patternText.steps },
  { value: 'notes', label: patternText.notes },
] as const
/** Below this height the tabs and the dock's actions move into the header. */
const MIN_DOCK_WINDOW_HEIGHT = 500

function getNotice({ project, track, clip, sample }: OpenPattern): string | null {
  if (sample?.downloaded !== true) return patternText.missingSound
  if (!isTrackAudible(track, hasSoloedTrack(project.tracks))) return patternText.silentTrack
  if (overlapsOtherPattern({ track, clip }, project.bpm)) return patternText.overlapping
  return clip.trimStartBeat > 0 || clip.trimEndBeat < clip.pattern.lengthBeats ? patternText.trimmed : null
}

export function PatternEditor(props: EditorProps): ReactElement {
  const { openPattern, view, updateView } = props
  const { project, track, clip } = openPattern
  const app = useApp()
  const isLandscape = useWindowDimensions().height < MIN_DOCK_WINDOW_HEIGHT
  const { paddingHorizontal, paddingBottom } = useContentStyle()
  const dockClearance = useDockClearance()
  useFocusedLoop({ ...getFirstRepeatRange(clip), soloTrackId: view.isSolo ? track.id : null })
  useEffect(() => () => stopAudition(app), [app])

  const notice = getNotice(openPattern)
  const tabs = (
    <SegmentedControl
      kind="tabs"
      label={patternText.editor}
      options={TABS}
      value={view.tab}
      onChange={(tab) => updateView({ tab })}
      style={isLandscape ? styles.headerTabs : { marginHorizontal: paddingHorizontal }}
    />
  )
  return (
    <Screen overlay={view.overlay !== null && <PatternOverlay {...props} />}>
      <ScreenHeader
        title={track.name}
        subtitle={joinDetails(clip.pattern.name, formatCount(getBarCount(clip.pattern, project.beatsPerBar), 'bar'))}
        helpTopicId={view.tab}
        actions={
          <>
            {isLandscape && tabs}
            {isLandscape && <PatternActions {...props} playDiameter={44} />}
            <IconButton label={keyText.title} icon={Music} onPress={() => updateView({ overlay: 'key' })} />
          </>
        }
      />
      {!isLandscape && tabs}
      {notice !== null && (
        <Text variant="secondary" color="textSecondary" style={[styles.notice, { paddingHorizontal }]}>
          {notice}
        </Text>
      )}
      <View style={[styles.editor, { marginBottom: isLandscape ? paddingBottom / 2 : dockClearance }]}>
        {view.tab === 'steps' ? (
          <StepEditor {...props} isLandscape={isLandscape} />
        ) : (
          <NoteEditor {...props} isLandscape={isLandscape} />
        )}
      </View>
      {!isLandscape && (
        <Dock>
          <PatternActions {...props} playDiameter={54} />
        </Dock>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  headerTabs: { flexBasis: 130, flexShrink: 1, marginRight: 4 },
  notice: { marginTop: 8, textAlign: 'center' },
  editor: { flex: 1 },
})
