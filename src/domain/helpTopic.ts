/** In reading order. Each topic is the file `src/resources/help/<id>.md`. */
export const HELP_TOPIC_GROUPS = [
  { id: 'start', topicIds: ['first-beat', 'songs', 'styles', 'questions'] },
  { id: 'arrange', topicIds: ['arranger', 'tracks', 'trimming', 'clip-sound', 'tempo', 'sections'] },
  { id: 'patterns', topicIds: ['steps', 'notes', 'key-and-swing'] },
  { id: 'sounds', topicIds: ['library', 'packs', 'my-samples', 'importing', 'synth', 'synth-recording'] },
  { id: 'mix', topicIds: ['effects', 'mixer', 'metronome', 'recording'] },
  { id: 'share', topicIds: ['exporting', 'stems', 'sharing'] },
  { id: 'app', topicIds: ['accounts', 'settings', 'credits'] },
] as const

export type HelpGroupId = (typeof HELP_TOPIC_GROUPS)[number]['id']
export type HelpTopicId = (typeof HELP_TOPIC_GROUPS)[number]['topicIds'][number]

export const HELP_TOPIC_IDS: readonly HelpTopicId[] = HELP_TOPIC_GROUPS.flatMap((group) => group.topicIds)

export interface HelpTopic {
  id: HelpTopicId
  title: string
  /** The first paragraph, as plain text. */
  summary: string
  /** The section headings, one on each line. */
  headings: string
  /** Everything after the title, as plain text with one line for each block. */
  text: string
  markdown: string
}

function convertToPlainLines(markdown: string): string[] {
  return markdown
    .replace(/\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/[*`]|\b_|_\b/g, '')
    .split(/\n\s*\n|\n(?=\s*(?:-|\d+\.) )/)
    .map((block) =>
      block
        .replace(/^\s*(#+|-|>|\d+\.) /, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
}

/** `markdown` starts with the title as a heading, followed by a summary paragraph. */
export function parseHelpTopic(id: HelpTopicId, markdown: string): HelpTopic {
  const [title = '', ...lines] = convertToPlainLines(markdown)
  const headings = [...markdown.matchAll(/^## (.*)/gm)].map((match) => match[1]).join('\n')
  return { id, title, summary: lines[0] ?? '', headings, text: lines.join('\n'), markdown }
}
