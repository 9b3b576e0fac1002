import { createFileName } from '@/domain/exports/fileName'

import { buildProject } from '../../tests/support/factories'
import { createExportName, formatStemName } from './exportNames'

test.each([
  { kind: 'mix', existingNames: [], expected: 'Beat' },
  { kind: 'mix', existingNames: ['Beat'], expected: 'Beat 2' },
  { kind: 'take', existingNames: ['Beat take 1'], expected: 'Beat take 2' },
  { kind: 'stems', existingNames: ['Beat'], expected: 'Beat stems' },
])('names a $kind export $expected beside $existingNames', ({ kind, existingNames, expected }) => {
  expect(createExportName(kind, 'Beat', existingNames)).toBe(expected)
})

test('names a stem with the song, BPM, key, number and track', () => {
  const project = buildProject({ name: 'Night Shift', bpm: 150, key: { tonic: 3, scale: 'minor' } })

  expect(formatStemName(project, 2, 'Kick')).toBe('Night Shift 150 BPM Eb minor - 02 Kick')
})

test('keeps the number in the file name of a stem with the longest names', () => {
  const longestName = '🔥'.repeat(60)

  expect(createFileName(formatStemName(buildProject({ name: longestName }), 7, longestName), 'wav')).toContain(' - 07 ')
})
