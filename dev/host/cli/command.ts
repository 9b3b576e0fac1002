import { copyFile } from 'node:fs/promises'

import type { DiskFileSystem, FileLocation } from '@/services/fileSystem'

export interface CommandArguments {
  inputPath: string
  outputPath: string
  ratioText?: string
}

export const INPUT_FILE: FileLocation = { root: 'cache', path: 'input' }
export const OUTPUT_FILE: FileLocation = { root: 'cache', path: 'output.wav' }

/** Runs `processFiles`, which turns `INPUT_FILE` into `OUTPUT_FILE`. A failure leaves `outputPath` unchanged. */
export async function runOnHostFiles(
  { fileSystem, dispose }: { fileSystem: DiskFileSystem; dispose: () => void },
  { inputPath, outputPath }: CommandArguments,
  processFiles: () => Promise<unknown>,
): Promise<void> {
  try {
    await copyFile(inputPath, await fileSystem.getWritablePath(INPUT_FILE))
    await processFiles()
    await copyFile(await fileSystem.getReadablePath(OUTPUT_FILE), outputPath)
  } finally {
    dispose()
  }
}
