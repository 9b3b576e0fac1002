import type { SampleSection } from '@/core/library/sampleSections'
import { clampToRange } from '@/domain/range'
import type { Sample } from '@/domain/sample'
import type { UnreadableDocument } from '@/services/documents'

/** Width of a sample row's play tile, buttons and gaps. */
const CONTROLS_WIDTH = 160
/** Fits the usual name and description on one line each, at font scale 1. */
const PREFERRED_TEXT_WIDTH = 132
/** Fits them on two lines each. */
const MIN_TEXT_WIDTH = 100
const WAVEFORM_WIDTH_RANGE = { min: 28, max: 160 }

export type BrowserRow = { key: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'sample'; sample: Sample }
  | { kind: 'unreadable'; document: UnreadableDocument }
)

export function listBrowserRows(
  sections: readonly SampleSection[],
  unreadableSamples: readonly UnreadableDocument[],
): BrowserRow[] {
  const rows: BrowserRow[] = []
  for (const { title, samples } of sections) {
    rows.push({ key: `heading/${title}`, kind: 'heading', title })
    for (const sample of samples) rows.push({ key: sample.id, kind: 'sample', sample })
  }
  for (const document of unreadableSamples) rows.push({ key: document.key, kind: 'unreadable', document })
  return rows
}

/** Returns the width that a row of `rowWidth` has left for its waveform, or 0 if that is too little. */
export function getWaveformWidth(rowWidth: number, fontScale: number): number {
  const freeWidth = rowWidth - CONTROLS_WIDTH
  if (freeWidth - WAVEFORM_WIDTH_RANGE.min < MIN_TEXT_WIDTH * fontScale) return 0
  return clampToRange(freeWidth - PREFERRED_TEXT_WIDTH * fontScale, WAVEFORM_WIDTH_RANGE)
}
