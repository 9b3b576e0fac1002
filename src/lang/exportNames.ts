import type { ExportRecord } from '@/domain/exports/exportRecord'
import { truncateToBytes } from '@/domain/exports/fileName'
import { createNumberedName, createUniqueName } from '@/domain/name'
import type { Project } from '@/domain/project'

import { formatBpm } from './format'
import { formatKey } from './music'

/** Leaves room in a stem's file name for the number that makes it unique. */
const MAX_SONG_NAME_BYTES = 120

export function createExportName(
  kind: ExportRecord['kind'],
  songName: string,
  existingNames: readonly string[],
): string {
  if (kind === 'take') return createNumberedName(`${songName} take`, existingNames)
  return createUniqueName(kind === 'stems' ? `${songName} stems` : songName, existingNames)
}

/** Returns a name such as "Night Shift 140 BPM F minor - 01 Kick". The number keeps a set in track order. */
export function formatStemName(project: Project, stemNumber: number, trackName: string): string {
  // Producers search for "Eb", and not every desktop tool displays the flat sign.
  const keyName = formatKey(project.key).replace('♭', 'b')
  const songName = truncateToBytes(project.name, MAX_SONG_NAME_BYTES)
  return `${songName} ${formatBpm(project.bpm)} ${keyName} - ${String(stemNumber).padStart(2, '0')} ${trackName}`
}

export function formatStemMixName(project: Project): string {
  return formatStemName(project, 0, 'Full mix')
}
