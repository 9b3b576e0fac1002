import { SAMPLE_RATE } from '@/config/limits'

import type { BeatRange } from './beatRange'
import { createSampleEvent, type SampleEvent } from './events/sampleEvent'
import type { MetronomeSettings, Project } from './project'
import { convertBeatToFrame } from './time'

const CLICK_FRAMES = 1536
const CLICK_FREQUENCY_HZ = 1320
const CLICK_DECAY_FRAMES = 220
const ACCENT_RATE = 1.5
const UNACCENTED_GAIN = 0.65

export type Meter = Pick<Project, 'bpm' | 'beatsPerBar'>

/** Returns the meter of the free-running click. A recording uses the project's own. */
export function getMetronomeMeter({ bpm, metronome }: Project): Meter {
  return { bpm: metronome.bpmOverride ?? bpm, beatsPerBar: metronome.beatsPerBar }
}

export function getRecordingClickGain({ onRecord, volume }: MetronomeSettings): number {
  return onRecord ? volume : 0
}

export function setMetronomeSettings(project: Project, changes: Partial<MetronomeSettings>): Project {
  return { ...project, metronome: { ...project.metronome, ...changes } }
}

/** A decaying sine with a peak just below 1. */
export function synthesizeClick(): Float32Array {
  return Float32Array.from(
    { length: CLICK_FRAMES },
    (_, frame) =>
      Math.sin((2 * Math.PI * CLICK_FREQUENCY_HZ * frame) / SAMPLE_RATE) * Math.exp(-frame / CLICK_DECAY_FRAMES),
  )
}

/** Returns a click on each whole beat of `range`, `delayFrames` late. The first of a bar is higher and louder. */
export function compileClickEvents({ bpm, beatsPerBar }: Meter, range: BeatRange, delayFrames = 0): SampleEvent[] {
  const firstBeat = Math.ceil(range.startBeat)
  return Array.from({ length: Math.ceil(range.endBeat) - firstBeat }, (_, index) => {
    const isAccent = (firstBeat + index) % beatsPerBar === 0
    const rate = isAccent ? ACCENT_RATE : 1
    const gain = isAccent ? 1 : UNACCENTED_GAIN
    return createSampleEvent({
      startFrame: convertBeatToFrame(firstBeat + index, bpm) + delayFrames,
      lengthFrames: CLICK_FRAMES / rate,
      bufferIndex: 0,
      rate,
      startGain: gain,
      endGain: gain,
    })
  })
}
