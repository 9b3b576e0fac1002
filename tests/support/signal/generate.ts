import { SAMPLE_RATE } from '@/config/limits'

export function generateSine({ frequencyHz, amplitude = 0.5, frameCount = SAMPLE_RATE, sampleRate = SAMPLE_RATE }) {
  return new Float32Array(frameCount).map(
    (_, frame) => amplitude * Math.sin((2 * Math.PI * frequencyHz * frame) / sampleRate),
  )
}

export function generateImpulse({ amplitude = 0.5, frameCount = 1024 } = {}) {
  const signal = new Float32Array(frameCount)
  signal[0] = amplitude
  return signal
}

export function generateNoise({ amplitude = 0.5, frameCount = SAMPLE_RATE, seed = 1 } = {}) {
  let state = seed
  return new Float32Array(frameCount).map(() => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0
    return (amplitude * state) / 2 ** 31
  })
}
