import { type ReactElement, useEffect, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { useBlockSecondTap } from '@/components/DoubleTapGuard'
import { SongCover } from '@/components/SongCover'
import { Text } from '@/components/Text'
import { useApp, useStoreState } from '@/core/appContext'
import { clearExportOutcome, listExportWarnings, runExportJob, watchExportOutcome } from '@/core/exports/exportJob'
import { createCover } from '@/domain/cover'
import { createExportPlan, type ExportOptions } from '@/domain/exports/exportPlan'
import type { Project } from '@/domain/project'
import { exportsText } from '@/lang/exports'

import { usePreferredFormat } from '../shared/FormatControl'
import { ExportOptionFields } from './ExportOptionFields'
import type { OpenExportOverlay } from './ExportOverlay'
import { ExportStatus } from './ExportStatus'
import { ProgressWaveform } from './ProgressWaveform'

const COVER_SIZE = 68

interface ExportCardProps {
  project: Project
  onOpenOverlay: OpenExportOverlay
}

export function ExportCard({ project, onOpenOverlay }: ExportCardProps): ReactElement {
  const app = useApp()
  const blockSecondTap = useBlockSecondTap()
  const samples = useStoreState('library', (state) => state.samples)
  const runningOptions = useStoreState('exports', ({ job }) => (job?.project.id === project.id ? job.options : null))
  const format = usePreferredFormat()
  const [options, setOptions] = useState<ExportOptions>(runningOptions ?? { kind: 'mix', format, exactLength: false })
  const plan = useMemo(() => createExportPlan(project, samples, options), [project, samples, options])
  const cover = useMemo(() => createCover(project, samples), [project, samples])

  useEffect(() => watchExportOutcome(app, project.id), [app, project.id])

  function changeOptions(changes: Partial<ExportOptions>): void {
    setOptions({ ...options, ...changes })
    clearExportOutcome(app)
  }

  function startJob(): void {
    void runExportJob(app, project, options)
  }

  async function confirmAndStartJob(): Promise<void> {
    blockSecondTap()
    const warnings = await listExportWarnings(app, plan)
    if (warnings.length === 0) startJob()
    else onOpenOverlay({ kind: 'warnings', warnings, onConfirm: startJob })
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <SongCover cover={cover} size={COVER_SIZE} />
        <View style={styles.texts}>
          <Text role="heading" variant="title" numberOfLines={2} maxFontScale={1.3}>
            {project.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {exportsText.getSongDetails(plan)}
          </Text>
        </View>
      </View>
      <ExportOptionFields
        options={options}
        plan={plan}
        disabled={runningOptions !== null || plan.blocker !== null}
        onChange={changeOptions}
      />
      <View style={styles.footer}>
        <View style={styles.footerPart}>
          <ProgressWaveform project={project} />
        </View>
        <View style={styles.footerPart}>
          <ExportStatus
            projectId={project.id}
            kind={options.kind}
            blocker={plan.blocker}
            onStart={() => void confirmAndStartJob()}
          />
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  footerPart: { flexGrow: 1, flexBasis: 240, minWidth: 0, gap: 12 },
  texts: { flex: 1, gap: 2 },
})
