import { createNumberedName, createUniqueName, isValidName, normalizeName } from './name'

test('rejects an empty name', () => {
  expect(isValidName('')).toBe(false)
})

test('rejects a name of 61 characters', () => {
  expect(isValidName('a'.repeat(61))).toBe(false)
})

test('counts an emoji as one character', () => {
  expect(isValidName('🔥'.repeat(60))).toBe(true)
})

test('normalizes pasted whitespace', () => {
  expect(normalizeName('\uFEFF Night\u00A0\r\n Shift\t')).toBe('Night Shift')
})

test('takes the lowest unused number', () => {
  expect(createNumberedName('Beat', ['Beat 1', 'Beat 3'])).toBe('Beat 2')
})

test('keeps a name that is unused', () => {
  expect(createUniqueName('Kick', ['Snare'])).toBe('Kick')
})

test('truncates a name to fit its number', () => {
  const name = 'a'.repeat(60)

  expect(createUniqueName(name, [name])).toBe(`${'a'.repeat(58)} 2`)
})
