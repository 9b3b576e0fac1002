// The files of the fake cloud storage, made from the bundled samples.
import { strToU8 as encodeUtf8 } from 'fflate'

import type { FileSystem } from '@/services/fileSystem'

import { resizeWav } from './resizeWav'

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
  { path: 'Café Clap #1 (100% wet).WAV', sampleName: 'clap-dry' },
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

export async function readFakeFile(
  fileSystem: FileSystem,
  { sampleName, durationSeconds }: FakeFile,
): Promise<Uint8Array> {
  if (sampleName === undefined) return encodeUtf8('This file contains no audio.')
  const wav = await fileSystem.readBytes({ root: 'bundledSamples', path: `essentials/${sampleName}.wav` })
  return durationSeconds === undefined ? wav : resizeWav(wav, durationSeconds)
}
