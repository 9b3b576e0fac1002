import { convertMsToFrames } from '../time'
import type { Ducking } from '../track'
import type { GainPoint } from './sampleEvent'

/** The dip starts this long before a hit, so that it is complete when the hit sounds. */
const ATTACK_FRAMES = convertMsToFrames(5)

/** Returns an envelope that dips at each of the sorted `onsetFrames` and recovers linearly. */
export function compileDuckingEnvelope(onsetFrames: readonly number[], { depth, releaseMs }: Ducking): GainPoint[] {
  const releaseFrames = Math.max(1, convertMsToFrames(releaseMs))
  const points: GainPoint[] = []
  let previousFrame = -Infinity

  function addRecoveryPoint(frame: number): void {
    const progress = Math.min(1, (frame - previousFrame) / releaseFrames)
    if (frame >= 0) points.push({ frame, gain: 1 - depth * (1 - progress) })
  }

  for (const frame of new Set(onsetFrames)) {
    const attackFrame = frame - ATTACK_FRAMES
    if (attackFrame > previousFrame + releaseFrames) addRecoveryPoint(previousFrame + releaseFrames)
    if (attackFrame > previousFrame) addRecoveryPoint(attackFrame)
    points.push({ frame, gain: 1 - depth })
    previousFrame = frame
  }
  addRecoveryPoint(previousFrame + releaseFrames)
  return points
}
