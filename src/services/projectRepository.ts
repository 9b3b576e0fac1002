import { type Project, projectSchema } from '@/domain/project'
import type { Track } from '@/domain/track'

import { type DocumentList, loadDocuments, saveDocument } from './documents'
import type { KeyValueStore } from './keyValueStore'
import { encodeProject, projectRecordSchema } from './storedProject'

const KEY_PREFIX = 'project/'

/** Tracks are immutable, so each needs validating once. This keeps a save's validation proportional to the edit. */
const validatedTracks = new WeakSet<Track>()

function markTracksValidated(project: Project): void {
  project.tracks.forEach((track) => validatedTracks.add(track))
}

function getProjectKey(projectId: string): string {
  return KEY_PREFIX + projectId
}

export async function loadProjects(store: KeyValueStore): Promise<DocumentList<Project>> {
  const list = await loadDocuments(store, KEY_PREFIX, projectRecordSchema)
  list.documents.forEach(markTracksValidated)
  return list
}

/** Rejects an invalid `project`, which would otherwise replace a readable save with an unreadable one. */
export async function saveProject(store: KeyValueStore, project: Project): Promise<void> {
  projectSchema.parse({ ...project, tracks: project.tracks.filter((track) => !validatedTracks.has(track)) })
  markTracksValidated(project)
  await saveDocument(store, getProjectKey(project.id), encodeProject(project))
}

export function removeProject(store: KeyValueStore, projectId: string): Promise<void> {
  return store.removeItem(getProjectKey(projectId))
}
