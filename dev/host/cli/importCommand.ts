import { stat } from 'node:fs/promises'

import { convertImport } from '@/core/imports/convertImport'
import { ImportRefusal, isTooLargeToImport } from '@/domain/importRules'
import { importText } from '@/lang/importing'

import { createHostEngine } from '../hostEngine'
import { type CommandArguments, INPUT_FILE, OUTPUT_FILE, runOnHostFiles } from './command'

export async function runCommand(commandArguments: CommandArguments): Promise<void> {
  try {
    if (isTooLargeToImport((await stat(commandArguments.inputPath)).size)) throw new ImportRefusal('tooLarge')
    const engine = createHostEngine()
    await runOnHostFiles(engine, commandArguments, () => convertImport(engine.audioBackend, INPUT_FILE, OUTPUT_FILE))
  } catch (error) {
    throw error instanceof ImportRefusal ? new Error(importText.refusals[error.reason]) : error
  }
}
