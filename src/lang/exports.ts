import { MAX_RENDER_DURATION_MS } from '@/config/limits'
import type { ExportPlan } from '@/domain/exports/exportPlan'
import { type ExportRecord, getExportSizeBytes } from '@/domain/exports/exportRecord'
import { MS_PER_MINUTE } from '@/domain/time'

import { formatBytes, formatCount, formatDuration, formatPercent, joinDetails } from './format'

export const exportsText = {
  title: 'Export',
  allTitle: 'Exports',
  format: 'Format',
  formats: { wav: 'WAV 16-bit', m4a: 'M4A' },
  formatHints: { wav: 'Full quality, for other music apps.', m4a: 'A much smaller file, for messages and email.' },
  kind: 'What to export',
  kinds: { mix: 'Full mix', stems: 'Stems' },
  exactLength: 'Exact length',
  exactLengthHint: 'Cut at the last bar, for loops',
  start: { mix: 'Export song', stems: 'Export stems' },
  shareNow: 'Share now',
  ready: 'Ready to send',
  progress: 'Export progress',
  phases: {
    rendering: (progress: number): string => `Rendering… ${formatPercent(progress)}`,
    encoding: (progress: number): string => `Making the M4A… ${formatPercent(progress)}`,
    canceling: (): string => 'Canceling…',
  },
  blockers: {
    empty: 'Nothing to export yet. Add a sound to this song first.',
    silent: 'This song is silent. Unmute a track, turn one up or download its missing sounds.',
    tooLong: `Exports can be up to ${MAX_RENDER_DURATION_MS / MS_PER_MINUTE} minutes long. Shorten the song or raise its tempo.`,
  },
  exportAnyway: 'Export anyway',
  lowSpaceTitle: 'Storage is almost full',
  missingSoundsTitle: 'Some sounds are missing',
  renderFailed: "Couldn't export this song. Check that all its sounds play, then try again.",
  pastExports: 'Past exports',
  emptyTitle: 'No exports yet',
  emptyMessage: 'Open a song and export it. Everything you export or record lands here.',
  emptySongMessage: 'Exports and recorded takes land here.',
  loadFailedTitle: "Couldn't load your exports",
  loadFailedMessage: 'They are still on this phone. Try again.',
  unreadableName: 'Unreadable export',
  deleteMessage: 'Its audio is removed from this phone. Your song and any copies you shared stay.',
  deleteFailed: "Couldn't delete the export. Try again.",
  getSongDetails: ({ durationMs, estimatedSizeBytes, blocker }: ExportPlan): string =>
    joinDetails(
      formatDuration(durationMs),
      '44.1 kHz stereo',
      blocker === null ? `about ${formatBytes(estimatedSizeBytes)}` : null,
    ),
  getStemsHint: (stemCount: number): string =>
    `The full mix and ${formatCount(stemCount, 'track')} as separate WAV files that line up in any studio.`,
  getBusyMessage: (songName: string): string => `“${songName}” is still exporting. This song can go next.`,
  getLowSpaceMessage: (recommendedFreeBytes: number, freeBytes: number): string =>
    `This export needs about ${formatBytes(recommendedFreeBytes)} of room, and your phone has ${formatBytes(freeBytes)} free. It may not finish.`,
  getMissingSoundsMessage: (clipCount: number): string =>
    `${formatCount(clipCount, 'clip')} will be silent. Download the missing packs in the Library to hear everything.`,
  getUnreadableFilesMessage: (sampleNames: readonly string[]): string =>
    `These sounds are damaged or no longer on this phone, so they will be silent: ${sampleNames.join(', ')}.`,
  getReadyMessage: (title: string): string => `${title} is ready`,
  getRecordTitle: ({ name, kind, format }: ExportRecord): string => (kind === 'stems' ? name : `${name}.${format}`),
  getRecordDetails: (record: ExportRecord): string =>
    joinDetails(
      record.kind === 'stems' ? `Mix + ${formatCount(record.stems.length, 'stem')}` : record.format.toUpperCase(),
      formatDuration(record.durationMs),
      formatBytes(getExportSizeBytes(record)),
    ),
  getPlayLabel: (title: string): string => `Play ${title}`,
  getStopLabel: (title: string): string => `Stop ${title}`,
  getSaveLabel: (title: string): string => `Save ${title}`,
  getDeleteLabel: (title: string): string => `Delete ${title}`,
}
