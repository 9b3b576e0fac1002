import { z } from 'zod'

import { AccountError } from '../accountError'
import type { CloudEntry } from '../cloudFiles'
import { parseSuccessBody } from '../http/httpResponse'
import { type DropboxCall, getRouteErrorTag } from './dropboxApi'
import { callDropbox, type DropboxClient } from './dropboxClient'

const ROOT_PATH = ''
const MAX_PAGE_SIZE = 2000

const entrySchema = z.discriminatedUnion('.tag', [
  z.object({ '.tag': z.literal('folder'), id: z.string(), name: z.string() }),
  z.object({
    '.tag': z.literal('file'),
    id: z.string(),
    name: z.string(),
    size: z.number(),
    is_downloadable: z.boolean().default(true),
  }),
  z.object({ '.tag': z.literal('deleted') }),
])
const pageSchema = z.object({ entries: z.array(entrySchema), cursor: z.string(), has_more: z.boolean() })

/** Returns null for an entry that cannot be opened. */
function convertEntry(entry: z.infer<typeof entrySchema>): CloudEntry | null {
  if (entry['.tag'] === 'folder') return { kind: 'folder', id: entry.id, name: entry.name }
  if (entry['.tag'] === 'deleted' || !entry.is_downloadable) return null
  return { kind: 'file', id: entry.id, name: entry.name, sizeBytes: entry.size }
}

/** Returns null if Dropbox invalidates the cursor before the last page. */
async function fetchAllPages(client: DropboxClient, path: string): Promise<CloudEntry[] | null> {
  // A later page repeats an entry that changed during the listing.
  const entriesById = new Map<string, CloudEntry>()
  let call: DropboxCall = { route: 'files/list_folder', argument: { path, limit: MAX_PAGE_SIZE } }
  for (;;) {
    const response = await callDropbox(client, call)
    if (getRouteErrorTag(response) === 'reset') return null
    const page = parseSuccessBody(call.route, response, pageSchema)
    for (const entry of page.entries.map(convertEntry)) {
      if (entry) entriesById.set(entry.id, entry)
    }
    if (!page.has_more) return [...entriesById.values()]
    call = { route: 'files/list_folder/continue', argument: { cursor: page.cursor } }
  }
}

export async function listDropboxFolder(client: DropboxClient, folderId: string | null): Promise<CloudEntry[]> {
  const path = folderId ?? ROOT_PATH
  const entries = (await fetchAllPages(client, path)) ?? (await fetchAllPages(client, path))
  if (entries === null) throw new AccountError('serviceFailure', 'files/list_folder/continue returned reset twice')
  return entries
}
