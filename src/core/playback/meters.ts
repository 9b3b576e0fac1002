// Each reading holds the peaks since the previous one, so a meter has a single reader.
import { MONITOR_GAIN } from '@/audio/liveOutput'
import type { MeterReading } from '@/services/audio/audioGraph'

import type { App } from '../app'

const SILENT_READING: MeterReading = { leftPeak: 0, rightPeak: 0 }

export function readTrackMeter(app: App, trackId: string): MeterReading {
  return app.audio.songPlayer.getTrackNode(trackId)?.readMeter() ?? SILENT_READING
}

/** Returns the level that an export would have. */
export function readMasterMeter(app: App): MeterReading {
  const { leftPeak, rightPeak } = app.audio.output.getOutputGraph()?.master.readMeter() ?? SILENT_READING
  return { leftPeak: leftPeak / MONITOR_GAIN, rightPeak: rightPeak / MONITOR_GAIN }
}

export function readLimiterReductionDb(app: App): number {
  return app.audio.output.getOutputGraph()?.master.readGainReductionDb() ?? 0
}

export function readEffectGainReductionDb(app: App, trackId: string, effectId: string): number {
  return app.audio.songPlayer.getTrackNode(trackId)?.readGainReductionDb(effectId) ?? 0
}
