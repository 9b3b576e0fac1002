// The standard Web Audio nodes from which the synthesizer is built. Times are in seconds on the graph's clock.
import { SAMPLE_RATE } from '@/config/limits'

const NOISE_FRAMES = SAMPLE_RATE
/** With any other mode, react-native-audio-api processes in the input's buffer, which breaks fan-out. */
const MONO = { channelCount: 1, channelCountMode: 'explicit' } as const

type OscillatorType = 'sine' | 'sawtooth' | 'square' | 'triangle'
type FilterType = 'lowpass' | 'highpass' | 'bandpass'

export interface StockParam {
  setValueAtTime(value: number, time: number): unknown
  linearRampToValueAtTime(value: number, time: number): unknown
  setTargetAtTime(target: number, time: number, timeConstant: number): unknown
  cancelAndHoldAtTime(time: number): unknown
}

export interface StockNode {
  connect(target: StockNode | StockParam): unknown
  disconnect(target?: StockNode | StockParam): void
}

interface StockSource extends StockNode {
  start(time: number): void
  stop(time: number): void
}

interface StockOscillator extends StockSource {
  readonly frequency: StockParam
  readonly detune: StockParam
}

export interface StockGain extends StockNode {
  readonly gain: StockParam
}

interface StockFilter extends StockNode {
  type: string
  readonly frequency: StockParam
  readonly detune: StockParam
  readonly Q: StockParam
}

export interface StockNodeFactory {
  createGain: (gain: number) => StockGain
  createOscillator: (type: OscillatorType, frequencyHz: number) => StockOscillator
  createFilter: (type: FilterType, frequencyHz: number, q: number) => StockFilter
  createNoise: () => StockSource
}

interface StockBuffer {
  getChannelData(channel: number): Float32Array
}

interface StockContext {
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): StockBuffer
  createBufferSource(): StockSource & { buffer: StockBuffer | null; loop: boolean }
}

interface StockConstructors<Context> {
  GainNode: new (context: Context, options: typeof MONO & { gain: number }) => StockGain
  OscillatorNode: new (context: Context, options: { type: OscillatorType; frequency: number }) => StockOscillator
  BiquadFilterNode: new (
    context: Context,
    options: typeof MONO & { type: FilterType; frequency: number; Q: number },
  ) => StockFilter
}

export function createStockNodeFactory<Context extends StockContext>(
  constructors: StockConstructors<Context>,
  context: Context,
): StockNodeFactory {
  let noiseBuffer: StockBuffer | undefined

  function createNoiseBuffer(): StockBuffer {
    const buffer = context.createBuffer(1, NOISE_FRAMES, SAMPLE_RATE)
    buffer.getChannelData(0).set(new Float32Array(NOISE_FRAMES).map(() => 2 * Math.random() - 1))
    return buffer
  }

  return {
    createGain: (gain) => new constructors.GainNode(context, { ...MONO, gain }),
    createOscillator: (type, frequency) => new constructors.OscillatorNode(context, { type, frequency }),
    createFilter: (type, frequency, Q) => new constructors.BiquadFilterNode(context, { ...MONO, type, frequency, Q }),
    createNoise: () => {
      const source = context.createBufferSource()
      noiseBuffer ??= createNoiseBuffer()
      source.buffer = noiseBuffer
      source.loop = true
      return source
    },
  }
}
