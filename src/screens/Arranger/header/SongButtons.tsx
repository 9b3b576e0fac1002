import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import type { Project } from '@/domain/project'
import { sectionText } from '@/lang/sections'
import { MAX_CONTENT_WIDTH } from '@/theme/metrics'

import { useSongActions } from './useSongActions'

/** The ways to give a project its first sections. */
export function SongButtons({ project }: { project: Project }): ReactElement {
  const { addSection, makeSong } = useSongActions(project)
  return (
    <View style={styles.row}>
      <Button {...makeSong} tone="tonal" size="small" style={styles.mainButton} />
      <Button {...addSection} aria-label={addSection.label} label={sectionText.section} tone="neutral" size="small" />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, width: '100%', maxWidth: MAX_CONTENT_WIDTH, marginTop: 2, marginBottom: -6 },
  mainButton: { flex: 1 },
})
