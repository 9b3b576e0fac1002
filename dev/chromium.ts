import which from 'which'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Returns `CHROMIUM_PATH`, or the first Chromium on the PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find((found) => found !== null)
  if (executablePath === undefined) {
    throw new Error(
      `Chromium was not found: put one of ${EXECUTABLE_NAMES.join(', ')} on the PATH or set CHROMIUM_PATH`,
    )
  }
  return executablePath
}
