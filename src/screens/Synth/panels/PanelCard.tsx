import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/Card'

import { useSynthLayout } from '../useSynthLayout'

/** Unless it is compact, a card shares the panel's free height with its siblings. */
export function PanelCard({ isCompact, children }: PropsWithChildren<{ isCompact?: boolean }>): ReactElement {
  const { hasCardColumns } = useSynthLayout()
  return <Card style={[styles.card, isCompact && styles.compact, hasCardColumns && styles.column]}>{children}</Card>
}

export const panelStyles = StyleSheet.create({
  graph: { flexGrow: 1, minHeight: 56 },
  knobRow: { flexDirection: 'row', justifyContent: 'space-evenly' },
  labeledRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 4 },
  insetRow: { paddingHorizontal: 4 },
  fill: { flex: 1 },
})

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-evenly', gap: 8, paddingHorizontal: 12, paddingVertical: 10 },
  compact: { flexGrow: 0 },
  column: { flexGrow: 1, flexBasis: 0, gap: 4, paddingVertical: 6 },
})
