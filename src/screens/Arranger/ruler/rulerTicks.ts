const MIN_BAR_LABEL_SPACING = 32
const MIN_BEAT_LABEL_SPACING = 44
const MIN_TICK_SPACING = 16
const SIXTEENTH_BEATS = 0.25

/** The mounted range of the timeline, as distances from beat 0, and its scale. */
export interface GridRange {
  startX: number
  endX: number
  pointsPerBeat: number
  beatsPerBar: number
}

interface RulerTick {
  beat: number
  isBarLine: boolean
  label: string | null
}

/** Returns a sixteenth, a beat, or the smallest power of two of bars that leaves room for a label. */
function getTickStepBeats(pointsPerBeat: number, beatsPerBar: number): number {
  if (pointsPerBeat * SIXTEENTH_BEATS >= MIN_TICK_SPACING) return SIXTEENTH_BEATS
  if (pointsPerBeat >= MIN_TICK_SPACING) return 1
  const exponent = Math.ceil(Math.log2(MIN_BAR_LABEL_SPACING / (pointsPerBeat * beatsPerBar)))
  return beatsPerBar * 2 ** Math.max(0, exponent)
}

export function listRulerTicks({ startX, endX, pointsPerBeat, beatsPerBar }: GridRange): RulerTick[] {
  const stepBeats = getTickStepBeats(pointsPerBeat, beatsPerBar)
  const startIndex = Math.ceil(startX / pointsPerBeat / stepBeats)
  const endIndex = Math.ceil(endX / pointsPerBeat / stepBeats)
  return Array.from({ length: endIndex - startIndex }, (_, index) => {
    const beat = (startIndex + index) * stepBeats
    const barNumber = Math.floor(beat / beatsPerBar) + 1
    const beatInBar = beat % beatsPerBar
    if (beatInBar === 0) return { beat, isBarLine: true, label: String(barNumber) }
    const hasLabel = Number.isInteger(beat) && pointsPerBeat >= MIN_BEAT_LABEL_SPACING
    return { beat, isBarLine: false, label: hasLabel ? `${barNumber}.${beatInBar + 1}` : null }
  })
}
