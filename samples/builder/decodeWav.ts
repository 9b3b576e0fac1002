import { WaveFile } from 'wavefile'

import { SAMPLE_RATE } from '@/config/limits'

import { resampleSignal } from '../dsp/resample'
import { mixToMono, type Sound } from '../dsp/signal'

interface WavFormat {
  audioFormat: number
  numChannels: number
  sampleRate: number
  bitsPerSample: number
  subformat: number[]
}

type SampleReader = (byteOffset: number) => number

const FORMAT_CODES = { integer: 1, float: 3, aLaw: 6, muLaw: 7, extensible: 0xfffe }
const MIN_SAMPLE_RATE = 4000

function getFormatCode({ audioFormat, subformat }: WavFormat): number | undefined {
  return audioFormat === FORMAT_CODES.extensible ? subformat[0] : audioFormat
}

// wavefile parses the chunks, but its own sample reader takes extensible float data for integers.
function createSampleReader(data: DataView, format: WavFormat, isLittleEndian: boolean): SampleReader {
  const readInt24: SampleReader = (offset) =>
    isLittleEndian
      ? data.getInt16(offset + 1, true) * 256 + data.getUint8(offset)
      : data.getInt16(offset) * 256 + data.getUint8(offset + 2)
  const readers: Record<number, Record<number, SampleReader>> = {
    [FORMAT_CODES.integer]: {
      1: (offset) => data.getUint8(offset) / 2 ** 7 - 1,
      2: (offset) => data.getInt16(offset, isLittleEndian) / 2 ** 15,
      3: (offset) => readInt24(offset) / 2 ** 23,
      4: (offset) => data.getInt32(offset, isLittleEndian) / 2 ** 31,
    },
    [FORMAT_CODES.float]: {
      4: (offset) => data.getFloat32(offset, isLittleEndian),
      8: (offset) => data.getFloat64(offset, isLittleEndian),
    },
  }
  const formatCode = getFormatCode(format) ?? 0
  const readSample = readers[formatCode]?.[Math.ceil(format.bitsPerSample / 8)]
  if (!readSample) throw new Error(`Unsupported ${format.bitsPerSample}-bit encoding ${formatCode}; save it as PCM`)
  return readSample
}

/** Returns the audio at `SAMPLE_RATE`. More than two channels are mixed to mono. */
export function decodeWav(bytes: Uint8Array): Sound {
  const wav = new WaveFile(bytes)
  const storedFormatCode = getFormatCode(wav.fmt as WavFormat)
  if (storedFormatCode === FORMAT_CODES.aLaw) wav.fromALaw()
  if (storedFormatCode === FORMAT_CODES.muLaw) wav.fromMuLaw()

  const format = wav.fmt as WavFormat
  const { numChannels: channelCount, sampleRate } = format
  if (channelCount === 0 || sampleRate < MIN_SAMPLE_RATE) {
    throw new RangeError(`Invalid format: ${channelCount} channels at ${sampleRate} Hz`)
  }
  const { samples } = wav.data as { samples: Uint8Array }
  const data = new DataView(samples.buffer, samples.byteOffset, samples.byteLength)
  const readSample = createSampleReader(data, format, wav.container !== 'RIFX')
  const bytesPerSample = Math.ceil(format.bitsPerSample / 8)
  const channels = Array.from({ length: channelCount }, (_, channelIndex) => {
    const channel = new Float32Array(Math.floor(data.byteLength / (bytesPerSample * channelCount)))
    for (let frame = 0; frame < channel.length; frame++) {
      channel[frame] = readSample((frame * channelCount + channelIndex) * bytesPerSample)
    }
    return channel
  })
  const sound = channelCount > 2 ? [mixToMono(channels)] : channels
  return sound.map((channel) => resampleSignal(channel, sampleRate / SAMPLE_RATE))
}
