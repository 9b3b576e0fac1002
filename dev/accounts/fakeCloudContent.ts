// The files of the fake cloud storage, made from the bundled samples.
import { strToU8 as encodeUtf8 } from 'fflate'

import { SAMPLE_RATE } from '@/config/limits'
import type { FileSystem } from '@/services/fileSystem'

const WAV_HEADER_SIZE = 44
const RIFF_SIZE_OFFSET = 4
const FRAME_SIZE_OFFSET = 32
const DATA_SIZE_OFFSET = 40
const BAR_SECONDS_AT_140_BPM = (4 * 60) / 140

export interface FakeFile {
  /** Also the file's id. */
  path: string
  /** The file name of a sample in the Essentials pack. Without it, the file contains text. */
  sampleName?: string
  /** Repeats or cuts the sample to this duration. */
  durationSeconds?: number
  /** Replaces the size in the listing. */
  listedSizeBytes?: number
  downloadFault?: 'deleted' | 'stalled'
}

export const FAKE_FOLDER_PATHS = ['Drum Kit', 'Drum Kit/808s', 'Loops', 'Lyrics', 'Problem Files']

export const FAKE_FILES: FakeFile[] = [
  // 3.0 million bytes.
  { path: 'Midnight Keys.wav', sampleName: 'glass-bells', durationSeconds: 10 * BAR_SECONDS_AT_140_BPM },
  { path: 'Intro Riser.wav', sampleName: 'riser-dust' },
  { path: 'Café 東京 🔥 #1.WAV', sampleName: 'clap-dry' },
  { path: 'Drum Kit/Kick 2.wav', sampleName: 'kick-punch' },
  { path: 'Drum Kit/Kick 10.wav', sampleName: 'kick-punch' },
  { path: 'Drum Kit/Snare.wav', sampleName: 'snare-brick' },
  { path: 'Drum Kit/Hat.wav', sampleName: 'hat-crisp' },
  { path: 'Drum Kit/808s/Basement 808.wav', sampleName: '808-trunk' },
  { path: 'Loops/Bounce 140bpm.wav', sampleName: 'drums-bounce' },
  { path: 'Loops/Rolling Hats From The Late Session At The Old Studio (Final Mix 2).wav', sampleName: 'hat-runner' },
  { path: 'Lyrics/Verse 1.txt' },
  { path: 'Problem Files/Click.wav', sampleName: 'hat-crisp', durationSeconds: 0.005 },
  { path: 'Problem Files/Damaged.mp3' },
  { path: 'Problem Files/Deleted.wav', sampleName: 'snare-brick', downloadFault: 'deleted' },
  { path: 'Problem Files/Full Session.aiff', listedSizeBytes: 84 * 1024 * 1024 },
  { path: 'Problem Files/Long Jam.wav', sampleName: 'kick-punch', durationSeconds: 301 },
  { path: 'Problem Files/Stalled.wav', sampleName: 'glass-bells', downloadFault: 'stalled' },
]

function resizeWav(wav: Uint8Array, durationSeconds: number): Uint8Array {
  const frameSize = new DataView(wav.buffer, wav.byteOffset).getUint16(FRAME_SIZE_OFFSET, true)
  const dataSize = Math.round(durationSeconds * SAMPLE_RATE) * frameSize
  const resized = new Uint8Array(WAV_HEADER_SIZE + dataSize)
  resized.set(wav.subarray(0, WAV_HEADER_SIZE))
  const samples = wav.subarray(WAV_HEADER_SIZE)
  for (let offset = WAV_HEADER_SIZE; offset < resized.length; offset += samples.length) {
    resized.set(samples.subarray(0, resized.length - offset), offset)
  }
  const header = new DataView(resized.buffer)
  header.setUint32(RIFF_SIZE_OFFSET, resized.length - 8, true)
  header.setUint32(DATA_SIZE_OFFSET, dataSize, true)
  return resized
}

export async function readFakeFile(
  fileSystem: FileSystem,
  { sampleName, durationSeconds }: FakeFile,
): Promise<Uint8Array> {
  if (sampleName === undefined) return encodeUtf8('This file contains no audio.')
  const wav = await fileSystem.readBytes({ root: 'bundledSamples', path: `essentials/${sampleName}.wav` })
  return durationSeconds === undefined ? wav : resizeWav(wav, durationSeconds)
}
