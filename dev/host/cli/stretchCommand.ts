import { writeWholeBuffer } from '@/services/audio/wavWriter'

import { createHostEngine } from '../hostEngine'
import { type CommandArguments, INPUT_FILE, OUTPUT_FILE, runOnHostFiles } from './command'

/** Wider than the ratios that tempo, pitch and key can combine to. */
const RATIO_RANGE = { min: 0.05, max: 20 }

export async function runCommand(commandArguments: CommandArguments): Promise<void> {
  const { min, max } = RATIO_RANGE
  const ratio = Number(commandArguments.ratioText)
  if (!(ratio >= min && ratio <= max)) {
    throw new RangeError(`RATIO must be in [${min}, ${max}], received ${String(commandArguments.ratioText)}`)
  }

  const engine = createHostEngine()
  const { audioBackend } = engine
  await runOnHostFiles(engine, commandArguments, async () => {
    const input = await audioBackend.decodeFile(INPUT_FILE)
    const outputFrameCount = Math.max(1, Math.round(input.frameCount * ratio))
    const request = { range: { startFrame: 0, endFrame: input.frameCount }, outputFrameCount, isLoop: false }
    const output = await audioBackend.stretchBuffer(input, request, new AbortController().signal)
    await writeWholeBuffer(audioBackend.createWavWriter(OUTPUT_FILE), output)
  })
}
