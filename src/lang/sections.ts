import type { SectionKind } from '@/domain/project'

export const sectionNames: Record<SectionKind, string> = {
  intro: 'Intro',
  hook: 'Hook',
  verse: 'Verse',
  bridge: 'Bridge',
  outro: 'Outro',
}

export const sectionText = {
  section: 'Section',
  add: 'Add section',
  label: 'Label',
  firstBar: 'First bar',
  lastBar: 'Last bar',
  loop: 'Loop this section',
  duplicate: 'Duplicate with its clips',
  arrangeSong: 'Make a song from this section',
  removeLabel: 'Remove the label only',
  delete: 'Delete with its clips',
  getDeletedText: (name: string): string => `Deleted the ${name.toLowerCase()} and its clips`,
  getEndLabel: (name: string): string => `End of ${name}`,
  getLabel: (name: string, bars: string): string => `${name} section, ${bars}`,
}
