export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20)
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain)
}
