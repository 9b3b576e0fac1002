import { type PackManifest, packManifestSchema, type PackSample, type PackSummary } from '@/domain/packManifest'
import { FRAMES_PER_PEAK, getPeaksPath } from '@/domain/sample'
import { convertFramesToMs } from '@/domain/time'

import { getFrameCount, measurePeak, type Sound } from '../dsp/signal'
import { encodeWav } from './encodeWav'

const MAX_PEAK_VALUE = 255

export interface SampleAudio extends Omit<PackSample, 'id' | 'fileName' | 'durationMs'> {
  /** Unique in the pack. The sample's id and file name derive from it. */
  slug: string
  sound: Sound
}

type PackFile = readonly [fileName: string, bytes: Uint8Array]

export interface EncodedSample {
  record: PackSample
  files: readonly PackFile[]
}

export interface Pack {
  summary: PackSummary
  samples: readonly EncodedSample[]
}

/** Returns the ASCII letters and digits of `name` as lowercase words joined by hyphens. The result can be empty. */
export function createSlug(name: string): string {
  const unaccented = name.normalize('NFKD').replace(/\p{Mark}/gu, '')
  return (unaccented.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('-')
}

function encodePeaks(sound: Sound): Uint8Array {
  return Uint8Array.from({ length: Math.ceil(getFrameCount(sound) / FRAMES_PER_PEAK) }, (_, index) => {
    const run = sound.map((channel) => channel.subarray(index * FRAMES_PER_PEAK, (index + 1) * FRAMES_PER_PEAK))
    return Math.round(MAX_PEAK_VALUE * measurePeak(run))
  })
}

export function encodeSample(packId: string, { slug, sound, ...details }: SampleAudio): EncodedSample {
  const fileName = `${slug}.wav`
  return {
    record: { ...details, id: `${packId}/${slug}`, fileName, durationMs: convertFramesToMs(getFrameCount(sound)) },
    files: [
      [fileName, encodeWav(sound)],
      [getPeaksPath(fileName), encodePeaks(sound)],
    ],
  }
}

export function createManifest({ summary, samples }: Pack): PackManifest {
  return packManifestSchema.parse({ ...summary, formatVersion: 1, samples: samples.map((sample) => sample.record) })
}
