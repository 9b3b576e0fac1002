import type { MixTrack } from '@/domain/events/mix'
import type { TrackNode } from '@/services/audio/audioGraph'

import type { BufferCache, BufferLease } from './bufferCache'
import { createTrackPlayer, type NodeTarget, type TrackPlayer, type TrackTransport } from './trackPlayer'

export interface LoadProgress {
  /** The clips whose audio is being decoded or stretched. */
  preparingClipIds: ReadonlySet<string>
  /** After a failed decode the clips are silent. After a failed stretch they are resampled, and so off pitch. */
  failedLeases: readonly BufferLease[]
}

/** Plays a list of tracks on a live or an offline graph. Only tracks whose identity changed cause work. */
export interface MixPlayer {
  setTracks: (tracks: readonly MixTrack[]) => void
  syncNodes: (target: NodeTarget, bpm: number, transport: TrackTransport | null) => void
  stopNodes: () => void
  getTrackNode: (trackId: string) => TrackNode | null
  /** Returns the leases that are loading or have failed. */
  listUnreadyLeases: () => BufferLease[]
  getLoadProgress: () => LoadProgress
}

function listPreparingClipIds(player: TrackPlayer): string[] {
  const loadingLeases = player.getLeases().filter((lease) => lease.getStatus() === 'loading')
  const sampleIds = new Set(loadingLeases.map((lease) => lease.source.sample.id))
  return player.getTrack().track.clips.flatMap((clip) => (sampleIds.has(clip.sampleId) ? clip.id : []))
}

function isUnready(lease: BufferLease): boolean {
  return lease.getStatus() !== 'ready'
}

export function createMixPlayer(cache: BufferCache, onLoad?: () => void): MixPlayer {
  const players = new Map<string, TrackPlayer>()
  const stalePlayers = new Set<TrackPlayer>()
  const unreadyPlayers = new Set<TrackPlayer>()
  let currentTracks: readonly MixTrack[] = []
  let syncedTransport: TrackTransport | null = null

  function markChanged(player: TrackPlayer): void {
    stalePlayers.add(player)
    if (player.getLeases().some(isUnready)) unreadyPlayers.add(player)
    else unreadyPlayers.delete(player)
  }

  function addPlayer(mixTrack: MixTrack): TrackPlayer {
    const player = createTrackPlayer(mixTrack, cache, () => {
      markChanged(player)
      onLoad?.()
    })
    players.set(mixTrack.track.id, player)
    return player
  }

  function removeUnusedPlayers(): void {
    const trackIds = new Set(currentTracks.map(({ track }) => track.id))
    for (const [trackId, player] of players) {
      if (trackIds.has(trackId)) continue
      player.dispose()
      players.delete(trackId)
      stalePlayers.delete(player)
      unreadyPlayers.delete(player)
    }
  }

  function setTracks(tracks: readonly MixTrack[]): void {
    const changedTracks = tracks.filter((mixTrack, index) => mixTrack !== currentTracks[index])
    currentTracks = tracks
    for (const mixTrack of changedTracks) {
      const player = players.get(mixTrack.track.id) ?? addPlayer(mixTrack)
      player.setTrack(mixTrack)
      markChanged(player)
    }
    if (players.size > tracks.length) removeUnusedPlayers()
  }

  function syncNodes(target: NodeTarget, bpm: number, transport: TrackTransport | null): void {
    for (const player of transport === syncedTransport ? stalePlayers : players.values()) {
      player.syncNode(target, bpm, transport)
    }
    stalePlayers.clear()
    syncedTransport = transport
  }

  function stopNodes(): void {
    for (const player of players.values()) player.stopNode()
    syncedTransport = null
  }

  function listUnreadyLeases(): BufferLease[] {
    return [...unreadyPlayers].flatMap((player) => player.getLeases().filter(isUnready))
  }

  function getLoadProgress(): LoadProgress {
    return {
      preparingClipIds: new Set([...unreadyPlayers].flatMap(listPreparingClipIds)),
      failedLeases: listUnreadyLeases().filter((lease) => lease.getStatus() !== 'loading'),
    }
  }

  return {
    setTracks,
    syncNodes,
    stopNodes,
    listUnreadyLeases,
    getLoadProgress,
    getTrackNode: (trackId) => players.get(trackId)?.getNode() ?? null,
  }
}
