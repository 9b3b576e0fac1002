// Runs the app's audio code on files, with the phone's engine compiled for Linux.
import path from 'node:path'

import { buildAddonIfStale } from '../buildAddon'

const USAGE = `Usage: npm run audio -- COMMAND
  stretch INPUT_WAV OUTPUT_WAV RATIO   Multiplies the duration by RATIO and keeps the pitch
  import INPUT OUTPUT_WAV              Converts a WAV, AIFF, MP3 or M4A file as an import does
  render PROJECT_JSON OUTPUT_WAV       Exports a stored project record that uses bundled samples`

// Loaded on demand, because `render` imports most of the app.
const COMMANDS = [
  { name: 'stretch', argumentCount: 3, loadModule: () => import('./stretchCommand') },
  { name: 'import', argumentCount: 2, loadModule: () => import('./importCommand') },
  { name: 'render', argumentCount: 2, loadModule: () => import('./renderCommand') },
]

/** npm runs a script in the project's root, and puts the caller's directory in INIT_CWD. */
function resolveCallerPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath)
}

async function runCommandLine([commandName, ...commandArguments]: string[]): Promise<void> {
  const command = COMMANDS.find(({ name }) => name === commandName)
  const [inputPath, outputPath, ratioText] = commandArguments
  if (!inputPath || !outputPath || command?.argumentCount !== commandArguments.length) throw new Error(USAGE)
  await buildAddonIfStale()
  const { runCommand } = await command.loadModule()
  await runCommand({ inputPath: resolveCallerPath(inputPath), outputPath: resolveCallerPath(outputPath), ratioText })
}

runCommandLine(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 1
})
