import { getEffectSettings } from '@/domain/effects/effectSettings'
import { retargetEvent } from '@/domain/events/bufferSource'
import { compileGainEnvelope, type MixTrack } from '@/domain/events/mix'
import type { AudioGraph, BusNode, Sequence, TrackNode, Transport } from '@/services/audio/audioGraph'

import type { BufferCache, BufferLease } from './bufferCache'

export interface NodeTarget {
  graph: AudioGraph
  master: BusNode | 'destination'
}

export interface TrackTransport extends Transport {
  /** Plays from song frame 0 at the next rendered block, which `contextFrame` then only estimates. */
  isImmediate?: boolean
}

/** Holds the buffers and the node of one track. */
export interface TrackPlayer {
  /** Starts loading the buffers. The node changes at the next `syncNode`. */
  setTrack: (mixTrack: MixTrack) => void
  /** Sends the node whatever changed since the previous call. */
  syncNode: (target: NodeTarget, bpm: number, transport: TrackTransport | null) => void
  stopNode: () => void
  getTrack: () => MixTrack
  getLeases: () => readonly BufferLease[]
  getNode: () => TrackNode | null
  dispose: () => void
}

interface NodeState {
  mixTrack: MixTrack
  bpm: number
  transport: TrackTransport | null
}

/** Events whose buffer is not loaded resample a substitute, or are omitted if there is none. */
function createSequence({ trackEvents, sources }: MixTrack, cache: BufferCache): Sequence {
  const { events } = trackEvents.getValue()
  const lookups = sources.map((source) => cache.findBuffer(source))
  const loadedBuffers = lookups.filter((loaded) => loaded !== undefined)
  const buffers = loadedBuffers.map((loaded) => loaded.buffer)
  if (lookups.every((loaded, index) => loaded?.source === sources[index])) return { events, buffers }
  const playableEvents = events.flatMap((event) => {
    const source = sources[event.bufferIndex]
    const loaded = lookups[event.bufferIndex]
    if (source === undefined || loaded === undefined) return []
    return { ...retargetEvent(event, source, loaded.source), bufferIndex: loadedBuffers.indexOf(loaded) }
  })
  return { events: playableEvents, buffers }
}

function syncChannel(node: TrackNode, { mixTrack, bpm }: NodeState, previous: NodeState | null): void {
  const { track, gain, duckingEvents } = mixTrack
  if (track.effects !== previous?.mixTrack.track.effects || bpm !== previous.bpm) {
    node.setEffects(track.effects.map((slot) => getEffectSettings(slot, bpm)))
  }
  if (gain !== previous?.mixTrack.gain) node.setGain(gain)
  if (track.pan !== previous?.mixTrack.track.pan) node.setPan(track.pan)
  if (duckingEvents !== previous?.mixTrack.duckingEvents || track.ducking !== previous.mixTrack.track.ducking) {
    node.setGainEnvelope(compileGainEnvelope(mixTrack))
  }
}

/** Calls `onLoad` each time one of the track's buffers finishes loading or fails to. */
export function createTrackPlayer(initialTrack: MixTrack, cache: BufferCache, onLoad: () => void): TrackPlayer {
  let mixTrack = initialTrack
  let leases: BufferLease[] = []
  let node: TrackNode | null = null
  let nodeState: NodeState | null = null
  let isSequenceStale = true

  function handleLoad(lease: BufferLease): void {
    if (!leases.includes(lease)) return
    isSequenceStale = true
    onLoad()
  }

  /** Acquires before it releases, so that a buffer that is still needed keeps loading. */
  function replaceLeases(sources: MixTrack['sources']): void {
    const previousLeases = leases
    leases = sources.map((source) => cache.acquireBuffer(source))
    isSequenceStale = true
    for (const lease of previousLeases) lease.release()
    for (const lease of leases.filter(({ getStatus }) => getStatus() !== 'ready')) {
      for (const stage of new Set([lease.decoding, lease.loading])) void stage.then(() => handleLoad(lease))
    }
  }

  function setTrack(nextTrack: MixTrack): void {
    if (nextTrack.trackEvents !== mixTrack.trackEvents) replaceLeases(nextTrack.sources)
    mixTrack = nextTrack
  }

  /** Changed events are timed for the tempo of `transport`, so both take effect at the same frame. */
  function startTransport(trackNode: TrackNode, transport: TrackTransport): void {
    if (transport.isImmediate === true) trackNode.triggerSequence(createSequence(mixTrack, cache))
    else if (isSequenceStale) trackNode.setSequence(createSequence(mixTrack, cache), transport)
    else trackNode.setTransport(transport)
  }

  function syncNode({ graph, master }: NodeTarget, bpm: number, transport: TrackTransport | null): void {
    if (transport === null) stopNode()
    const previousState = nodeState
    const isTransportNew = transport !== previousState?.transport
    node ??= graph.createTrackNode()
    nodeState = { mixTrack, bpm, transport }
    syncChannel(node, nodeState, previousState)
    if (isTransportNew && transport !== null) startTransport(node, transport)
    else if (isSequenceStale) node.setSequence(createSequence(mixTrack, cache))
    isSequenceStale = false
    if (previousState === null) node.connectTo(master)
  }

  function stopNode(): void {
    if (nodeState === null) return
    if (nodeState.transport !== null) node?.setTransport(null)
    nodeState = { ...nodeState, transport: null }
  }

  function dispose(): void {
    replaceLeases([])
    node?.dispose()
  }

  replaceLeases(mixTrack.sources)
  return {
    setTrack,
    syncNode,
    stopNode,
    dispose,
    getTrack: () => mixTrack,
    getLeases: () => leases,
    getNode: () => node,
  }
}
