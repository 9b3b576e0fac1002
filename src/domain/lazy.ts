/** A value that is computed at its first use and then kept. */
export interface Lazy<Value> {
  getValue: () => Value
  isComputed: () => boolean
}

export function createLazy<Value extends object>(computeValue: () => Value): Lazy<Value> {
  let value: Value | undefined
  return { getValue: () => (value ??= computeValue()), isComputed: () => value !== undefined }
}
