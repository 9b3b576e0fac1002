// The waveform of a song without rendering it: the peaks of its samples, placed where its events play them.
import { type BufferSource, getSourceRatio } from '../events/bufferSource'
import { getMixEndBeat, type Mix } from '../events/mix'
import { getBufferPosition, type SampleEvent } from '../events/sampleEvent'
import type { CompiledTrack } from '../events/trackEvents'
import { FRAMES_PER_PEAK, MAX_PEAK_VALUE } from '../sample'
import { convertBeatToFrame } from '../time'

const BIN_COUNT = 128
/** About 23 ms, which spans half a cycle of the lowest bass note. */
const PEAK_WINDOW_LENGTH = 8

type PeaksBySampleId = ReadonlyMap<string, Uint8Array>

function getEventLevel(event: SampleEvent, elapsedFrames: number, source: BufferSource, peaks: Uint8Array): number {
  const sampleFrame = source.range.startFrame + getBufferPosition(event, elapsedFrames) / getSourceRatio(source)
  const peakIndex = Math.max(0, Math.floor(sampleFrame / FRAMES_PER_PEAK))
  const gain = event.startGain + ((event.endGain - event.startGain) * elapsedFrames) / event.lengthFrames
  return gain * Math.max(0, ...peaks.subarray(peakIndex, peakIndex + PEAK_WINDOW_LENGTH))
}

/** Returns the mean square level of a track in each bin. */
function getTrackPowers(
  { trackEvents, sources }: CompiledTrack,
  peaksBySampleId: PeaksBySampleId,
  framesPerBin: number,
): Float32Array {
  const powers = new Float32Array(BIN_COUNT)
  for (const event of trackEvents.getValue().events) {
    const source = sources[event.bufferIndex]
    const peaks = source && peaksBySampleId.get(source.sample.id)
    if (source === undefined || peaks === undefined) continue
    const endFrame = event.startFrame + event.lengthFrames
    const endBin = Math.min(BIN_COUNT, endFrame / framesPerBin)
    for (let bin = Math.floor(event.startFrame / framesPerBin); bin < endBin; bin++) {
      const overlapStartFrame = Math.max(event.startFrame, bin * framesPerBin)
      const overlapFraction = (Math.min(endFrame, (bin + 1) * framesPerBin) - overlapStartFrame) / framesPerBin
      const level = getEventLevel(event, overlapStartFrame - event.startFrame, source, peaks)
      powers[bin] = (powers[bin] ?? 0) + level ** 2 * overlapFraction
    }
  }
  return powers
}

/** Returns levels in the format of a peaks file, normalized to the loudest one. Effects are not applied. */
export function createSongWaveform(mix: Mix, peaksBySampleId: PeaksBySampleId): Uint8Array {
  const framesPerBin = convertBeatToFrame(getMixEndBeat(mix), mix.project.bpm) / BIN_COUNT
  const mixPowers = new Float32Array(BIN_COUNT)
  for (const mixTrack of mix.tracks) {
    getTrackPowers(mixTrack, peaksBySampleId, framesPerBin).forEach((power, bin) => {
      mixPowers[bin] = (mixPowers[bin] ?? 0) + power * mixTrack.gain ** 2
    })
  }
  const maxPower = Math.max(Number.EPSILON, ...mixPowers)
  return Uint8Array.from(mixPowers, (power) => Math.round(MAX_PEAK_VALUE * Math.sqrt(power / maxPower)))
}
