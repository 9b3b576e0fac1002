import type { ComponentProps, ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { useDockClearance } from '@/components/Dock'
import { ListState } from '@/components/ListState'

/** A list state that fills the screen, and scrolls if the window is too low for it. */
export function CenteredState(props: ComponentProps<typeof ListState>): ReactElement {
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: useDockClearance() }]}>
      <ListState {...props} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
