import { z } from 'zod'

import { MAX_NAME_LENGTH } from '@/config/limits'

/** Counts code points, so that an emoji outside the Basic Multilingual Plane is one character. */
export function getNameLength(name: string): number {
  return Array.from(name).length
}

export function isValidName(name: string): boolean {
  return name.length > 0 && getNameLength(name) <= MAX_NAME_LENGTH
}

export const nameSchema = z.string().refine(isValidName)

/** Trims `text` and collapses each run of whitespace, pasted line breaks included, to one space. */
export function normalizeName(text: string): string {
  return text.replace(/\s+/g, ' ').trim()
}

export function truncateName(name: string, maxLength: number = MAX_NAME_LENGTH): string {
  return Array.from(name).slice(0, maxLength).join('').trimEnd()
}

/** Returns `baseName` followed by the lowest number from `firstNumber` that is absent from `existingNames`. */
export function createNumberedName(baseName: string, existingNames: readonly string[], firstNumber = 1): string {
  const usedNames = new Set(existingNames)
  for (let number = firstNumber; ; number++) {
    const suffix = ` ${number}`
    const name = truncateName(baseName, MAX_NAME_LENGTH - suffix.length) + suffix
    if (!usedNames.has(name)) return name
  }
}

/** Returns `name`, numbered from 2 if `existingNames` contains it. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  return existingNames.includes(name) ? createNumberedName(name, existingNames, 2) : name
}
