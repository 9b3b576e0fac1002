import type { AudioFormat } from './audioFormat'

/** File systems allow 255 bytes. The rest is for the extension and for the " (1)" that a recipient may add. */
const MAX_BASE_NAME_BYTES = 240
/** Reserved on at least one of the recipients' systems. */
const RESERVED_CHARACTERS = '/\\:*?"<>|'
const REPLACEMENT_CHARACTER = '-'

function getCodePoint(character: string): number {
  return character.codePointAt(0) ?? 0
}

function getUtf8Length(character: string): number {
  const codePoint = getCodePoint(character)
  if (codePoint < 0x80) return 1
  if (codePoint < 0x800) return 2
  return codePoint < 0x10000 ? 3 : 4
}

function isAllowedCharacter(character: string): boolean {
  const codePoint = getCodePoint(character)
  const isControl = codePoint < 0x20 || codePoint === 0x7f
  const isUnpairedSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff
  return !isControl && !isUnpairedSurrogate && !RESERVED_CHARACTERS.includes(character)
}

/** Returns the longest prefix of whole code points that takes at most `maxByteCount` bytes in UTF-8. */
export function truncateToBytes(text: string, maxByteCount: number): string {
  let prefix = ''
  let byteCount = 0
  for (const character of text) {
    byteCount += getUtf8Length(character)
    if (byteCount > maxByteCount) break
    prefix += character
  }
  return prefix
}

/** Turns the user's `name` into a single path segment that is not a hidden file. */
export function createFileName(name: string, format: AudioFormat): string {
  const baseName = Array.from(name, (character) => (isAllowedCharacter(character) ? character : REPLACEMENT_CHARACTER))
    .join('')
    .replace(/^\./, REPLACEMENT_CHARACTER)
  return `${truncateToBytes(baseName, MAX_BASE_NAME_BYTES)}.${format}`
}
