import { execFileSync } from 'node:child_process'

import { WaveFile } from 'wavefile'

import { SAMPLE_RATE } from '@/config/limits'
import { convertImport } from '@/core/imports/convertImport'

import { createEngine } from '../support/engine'
import { generateSine } from '../support/signal/generate'
import {
  measureAmplitudeAt,
  measureFrequencyHz,
  measureMaxDifference,
  measurePeak,
  measureRms,
} from '../support/signal/measure'
import { encodeWav, parseWav } from '../support/signal/wav'

const SOURCE_FILE = { root: 'cache', path: 'source' }
const WAV_FILE = { root: 'cache', path: 'converted.wav' }
const WAV_HEADER_SIZE = 44
const SINE = generateSine({ frequencyHz: 440 })

let backend, fileSystem

beforeEach(() => {
  ;({ backend, fileSystem } = createEngine())
})

async function convertBytes(bytes) {
  await fileSystem.writeBytes(SOURCE_FILE, bytes)
  await convertImport(backend, SOURCE_FILE, WAV_FILE)
  return parseWav(await fileSystem.readBytes(WAV_FILE))
}

/** Returns `sine` encoded by the ffmpeg command with `outputOptions`. */
async function encodeSine(outputOptions, sine = SINE) {
  const file = { root: 'cache', path: 'encoded' }
  const outputPath = await fileSystem.getWritablePath(file)
  execFileSync('ffmpeg', ['-v', 'fatal', '-y', '-i', '-', ...outputOptions.split(' '), outputPath], {
    input: encodeWav([sine]),
  })
  return fileSystem.readBytes(file)
}

/** 8-bit at 1 kHz, so that minutes are only kilobytes. */
function encodeSilence(durationSeconds) {
  const wav = new WaveFile()
  wav.fromScratch(1, 1000, '8', new Uint8Array(1000 * durationSeconds).fill(128))
  return wav.toBuffer()
}

test.each([8000, 22_254, 48_000, 96_000])(
  'a one-second mono 440 Hz file at %p Hz stays one second at 440 Hz',
  async (sampleRate) => {
    const sine = generateSine({ frequencyHz: 440, frameCount: sampleRate, sampleRate })

    const wav = await convertBytes(encodeWav([sine], sampleRate))

    expect(wav).toMatchObject({ sampleRate: SAMPLE_RATE, frameCount: SAMPLE_RATE })
    expect(measureFrequencyHz(wav.channels[0])).toBeCloseTo(440, 1)
  },
)

test('resampling keeps the level at 19 kHz', async () => {
  const wav = await convertBytes(encodeWav([generateSine({ frequencyHz: 19_000, sampleRate: 96_000 })], 96_000))

  expect(measureAmplitudeAt(wav.channels[0], 19_000)).toBeCloseTo(0.5, 2)
})

test('resampling does not alias a 30 kHz tone', async () => {
  const wav = await convertBytes(encodeWav([generateSine({ frequencyHz: 30_000, sampleRate: 96_000 })], 96_000))

  expect(measureAmplitudeAt(wav.channels[0], SAMPLE_RATE - 30_000)).toBeLessThan(0.0001)
})

test.each([
  ...['s16le', 's24le', 's32le', 'f32le', 'f64le'].map((format) => `-f wav -c:a pcm_${format}`),
  ...['s16be', 's16le', 's24be', 's32be', 'f32be', 'f64be'].map((format) => `-f aiff -c:a pcm_${format}`),
  '-f wav -rf64 always',
  '-f w64',
  '-f flac',
  '-f ipod -c:a alac',
])('decodes the lossless format "%s" exactly', async (options) => {
  const wav = await convertBytes(await encodeSine(options))

  expect(measureMaxDifference(SINE, wav.channels[0])).toBeLessThan(1 / 32_768)
})

test.each([
  ...['pcm_u8', 'pcm_alaw', 'pcm_mulaw', 'adpcm_ima_wav', 'adpcm_ms'].map((codec) => `-f wav -c:a ${codec}`),
  ...['pcm_s8', 'pcm_u8', 'pcm_alaw', 'pcm_mulaw', 'adpcm_ima_qt'].map((codec) => `-f aiff -c:a ${codec}`),
  '-f mp3',
  '-f ipod -c:a aac -b:a 192k',
])('decodes the lossy format "%s" in time and with under 10%% error', async (options) => {
  const [decoded] = (await convertBytes(await encodeSine(options))).channels

  const error = SINE.map((value, frame) => value - decoded[frame])
  expect(measureRms(error)).toBeLessThan(0.1 * measureRms(SINE))
})

test.each(['-f wav -c:a libmp3lame', '-f adts', '-f ipod -movflags empty_moov'])(
  'decodes "%s", which does not record its encoder delay',
  async (options) => {
    const wav = await convertBytes(await encodeSine(options))

    expect(measureAmplitudeAt(wav.channels[0], 440)).toBeCloseTo(0.5, 1)
  },
)

test('decodes big-endian WAV', async () => {
  const source = new WaveFile(encodeWav([SINE]))
  source.toRIFX()

  const wav = await convertBytes(source.toBuffer())

  expect(measureMaxDifference(SINE, wav.channels[0])).toBeLessThan(1 / 32_768)
})

test("removes an MP3 encoder's padding", async () => {
  expect((await convertBytes(await encodeSine('-f mp3'))).frameCount).toBe(SINE.length)
})

describe("an AAC encoder's padding", () => {
  /** One bar at 140 BPM, which is neither whole packets nor whole milliseconds. */
  const BAR = generateSine({ frequencyHz: 440, frameCount: 75_600 })

  function createBox(type, ...contents) {
    const box = Buffer.concat([Buffer.alloc(4), ...[type, ...contents].map((content) => Buffer.from(content))])
    box.writeUInt32BE(box.length)
    return box
  }

  /** ffmpeg writes the tag list last, so appending a tag only grows the boxes around it. */
  function appendGaplessTag(m4aBytes, value) {
    const tag = createBox(
      '----',
      createBox('mean', [0, 0, 0, 0], 'com.apple.iTunes'),
      createBox('name', [0, 0, 0, 0], 'iTunSMPB'),
      createBox('data', [0, 0, 0, 1, 0, 0, 0, 0], value),
    )
    const bytes = Buffer.concat([m4aBytes, tag])
    for (const type of ['moov', 'udta', 'meta', 'ilst']) {
      const sizeOffset = bytes.lastIndexOf(type) - 4
      bytes.writeUInt32BE(bytes.readUInt32BE(sizeOffset) + tag.length, sizeOffset)
    }
    return bytes
  }

  test('is removed by the edit list and the sample table', async () => {
    const wav = await convertBytes(await encodeSine('-f ipod', BAR))

    expect(wav.frameCount).toBe(BAR.length)
  })

  test("is removed by Apple's gapless tag", async () => {
    const bytes = await encodeSine('-f ipod -use_editlist 0', BAR)

    const wav = await convertBytes(appendGaplessTag(bytes, ' 00000000 00000840 000003C0 0000000000012000'))

    expect(wav.frameCount).toBe(0x12000)
  })

  test('is kept when the gapless tag would cut most of the audio', async () => {
    const bytes = await encodeSine('-f ipod -use_editlist 0', BAR)

    const wav = await convertBytes(appendGaplessTag(bytes, ' 00000000 00000400 00000000 0000000000001000'))

    expect(wav.frameCount).toBeGreaterThan(BAR.length)
  })

  test('is kept in a fragmented file, whose sample table covers only the first fragment', async () => {
    const wav = await convertBytes(await encodeSine('-f ipod -frag_duration 500000', BAR))

    expect(wav.frameCount).toBeGreaterThan(BAR.length)
  })
})

test('keeps the left and right channels separate', async () => {
  const wav = await convertBytes(encodeWav([SINE, new Float32Array(SINE.length)]))

  expect(wav.channels.map(measurePeak)).toEqual([0.5, 0])
})

test.each([0, 1, 2, 3, 4, 5])('mixes channel %p of a 5.1 file into stereo', async (soundingChannel) => {
  const channels = Array.from({ length: 6 }, (_, channel) =>
    generateSine({ frequencyHz: 440, frameCount: 1000, amplitude: channel === soundingChannel ? 0.5 : 0 }),
  )

  const [left, right] = (await convertBytes(encodeWav(channels))).channels

  expect(measurePeak(left) + measurePeak(right)).toBeGreaterThan(0.1)
})

test('scales a float file that is 12 dB over full scale instead of clipping it', async () => {
  const wav = await convertBytes(await encodeSine('-af volume=8 -f wav -c:a pcm_f32le'))

  expect(measureRms(wav.channels[0])).toBeCloseTo(Math.SQRT1_2, 2)
})

describe('a malformed file', () => {
  test('is decoded up to where it is truncated', async () => {
    const wav = await convertBytes(encodeWav([SINE]).subarray(0, WAV_HEADER_SIZE + 2 * 1000 + 1))

    expect(wav.frameCount).toBe(1000)
  })

  test.each([0x00, 0xff])('is decoded in full when its size fields are filled with %p', async (byte) => {
    const bytes = encodeWav([SINE])
      .fill(byte, 4, 8)
      .fill(byte, WAV_HEADER_SIZE - 4, WAV_HEADER_SIZE)

    expect((await convertBytes(bytes)).frameCount).toBe(SINE.length)
  })

  test('is decoded after an ID3 tag in front of its WAV header', async () => {
    const id3Tag = Buffer.concat([Buffer.from('ID3'), Buffer.from([3, 0, 0, 0, 0, 1, 0]), Buffer.alloc(128)])

    expect((await convertBytes(Buffer.concat([id3Tag, encodeWav([SINE])]))).frameCount).toBe(SINE.length)
  })

  test('is decoded beyond a corrupt MP3 frame', async () => {
    const bytes = (await encodeSine('-f mp3')).fill(0x55, 2000, 2300)

    expect((await convertBytes(bytes)).frameCount).toBeGreaterThan(0.9 * SINE.length)
  })

  test('keeps its pitch after the sample rate changes', async () => {
    const bytes = Buffer.concat([await encodeSine('-f mp3'), await encodeSine('-ar 22050 -f mp3')])

    const [decoded] = (await convertBytes(bytes)).channels

    expect(measureFrequencyHz(decoded.subarray(1.5 * SAMPLE_RATE, 1.9 * SAMPLE_RATE))).toBeCloseTo(440, 0)
  })
})

describe('limits', () => {
  test.each([
    ['an empty file', new Uint8Array()],
    ['text', Buffer.from('These are lyrics, not audio.')],
    ['a playlist', Buffer.from('#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nsource\n#EXT-X-ENDLIST\n')],
    ['half a WAV header', encodeSilence(1).subarray(0, 30)],
    ['a WAV file with no channels', encodeSilence(1).fill(0, 22, 24)],
    ['a WAV file with a sample rate of 0', encodeSilence(1).fill(0, 24, 28)],
  ])('refuses %s as unsupported', async (_description, bytes) => {
    await expect(convertBytes(bytes)).rejects.toMatchObject({ reason: 'unsupported' })
  })

  test('accepts exactly 10 ms', async () => {
    expect((await convertBytes(encodeWav([SINE.subarray(0, 441)]))).frameCount).toBe(441)
  })

  test('refuses less than 10 ms', async () => {
    await expect(convertBytes(encodeWav([SINE.subarray(0, 440)]))).rejects.toMatchObject({ reason: 'tooShort' })
  })

  test('accepts exactly 5 minutes', async () => {
    await fileSystem.writeBytes(SOURCE_FILE, encodeSilence(300))

    expect(await convertImport(backend, SOURCE_FILE, WAV_FILE)).toBe(300_000)
  })

  test('refuses 301 seconds', async () => {
    await expect(convertBytes(encodeSilence(301))).rejects.toMatchObject({ reason: 'tooLong' })
  })

  test('decodes nothing when the header gives 6 minutes', async () => {
    await expect(convertBytes(encodeSilence(360))).rejects.toThrow()

    expect(await fileSystem.getFileSize(WAV_FILE)).toBeNull()
  })
})
