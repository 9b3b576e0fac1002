// Lookup and immutable replacement of tracks and clips. Unchanged objects keep their identity, which the
// player and the screens rely on to skip work.
import type { Clip } from './clip'
import type { Project } from './project'
import type { Track } from './track'

export interface ClipAddress {
  trackId: string
  clipId: string
}

export function findTrack(project: Project, trackId: string): Track | undefined {
  return project.tracks.find((track) => track.id === trackId)
}

export function findClip(project: Project, address: ClipAddress): Clip | undefined {
  return findTrack(project, address.trackId)?.clips.find((clip) => clip.id === address.clipId)
}

export function hasAnyClip(project: Project): boolean {
  return project.tracks.some((track) => track.clips.length > 0)
}

/** Returns `items` itself if `id` is absent or `update` returns its argument. */
export function updateById<Item extends { id: string }>(
  items: Item[],
  id: string,
  update: (item: Item) => Item,
): Item[] {
  const index = items.findIndex((item) => item.id === id)
  const item = items[index]
  if (item === undefined) return items
  const updatedItem = update(item)
  if (updatedItem === item) return items
  const updatedItems = items.slice()
  updatedItems[index] = updatedItem
  return updatedItems
}

export function updateTrack(project: Project, trackId: string, update: (track: Track) => Track): Project {
  const tracks = updateById(project.tracks, trackId, update)
  return tracks === project.tracks ? project : { ...project, tracks }
}

export function updateAllTracks(project: Project, update: (track: Track) => Track): Project {
  const tracks = project.tracks.map(update)
  return tracks.every((track, index) => track === project.tracks[index]) ? project : { ...project, tracks }
}

export function updateClip(project: Project, address: ClipAddress, update: (clip: Clip) => Clip): Project {
  return updateTrack(project, address.trackId, (track) => {
    const clips = updateById(track.clips, address.clipId, update)
    return clips === track.clips ? track : { ...track, clips }
  })
}
