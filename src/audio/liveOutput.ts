import type { AudioBackend } from '@/services/audio/audioBackend'
import type { BusNode, LiveGraph } from '@/services/audio/audioGraph'
import type { ErrorLogger } from '@/services/device'
import { createSerialQueue } from '@/services/serialQueue'

/** Leaves headroom for the click, which bypasses the master's limiter. */
export const MONITOR_GAIN = 0.7
/** How far ahead of the clock a change is scheduled, so that it reaches every node before it is due. */
export const SCHEDULING_LEAD_FRAMES = 2048
/** How often JavaScript checks the clock for an end of playback. No sound is timed by it. */
export const CLOCK_POLL_INTERVAL_MS = 50
/** Long enough for an effect tail to end. */
export const IDLE_TIMEOUT_MS = 15_000

interface OutputGraph {
  graph: LiveGraph
  master: BusNode
}

export interface OutputLease extends OutputGraph {
  release: () => void
}

export interface LiveOutput {
  /** Resolves when the output runs. It keeps running until `IDLE_TIMEOUT_MS` after the last lease is released. */
  acquireOutput: () => Promise<OutputLease>
  /** Gives the output up to the system until the next `acquireOutput`, whatever leases are held. */
  suspendOutput: () => void
  /** Null before the first lease. */
  getOutputGraph: () => OutputGraph | null
}

async function createOutputGraph(backend: AudioBackend): Promise<OutputGraph> {
  const graph = await backend.createLiveGraph()
  const master = graph.createBusNode()
  master.setGain(MONITOR_GAIN)
  master.connectTo('destination')
  return { graph, master }
}

export function createLiveOutput(backend: AudioBackend, logError: ErrorLogger): LiveOutput {
  const leases = new Set<OutputLease>()
  let outputGraph: OutputGraph | null = null
  let idleTimer: ReturnType<typeof setTimeout> | undefined
  // A slow suspend must not finish after a later resume.
  const enqueueTransition = createSerialQueue()

  function suspendWhen(shouldSuspend: () => boolean): void {
    enqueueTransition(async () => {
      if (shouldSuspend()) await outputGraph?.graph.suspendOutput()
    }).catch(logError)
  }

  function releaseLease(lease: OutputLease): void {
    leases.delete(lease)
    clearTimeout(idleTimer)
    idleTimer = setTimeout(() => suspendWhen(() => leases.size === 0), IDLE_TIMEOUT_MS)
  }

  async function createLease(): Promise<OutputLease> {
    outputGraph ??= await createOutputGraph(backend)
    await outputGraph.graph.resumeOutput()
    const lease: OutputLease = { ...outputGraph, release: () => releaseLease(lease) }
    leases.add(lease)
    return lease
  }

  return {
    acquireOutput: () => enqueueTransition(createLease),
    suspendOutput: () => suspendWhen(() => true),
    getOutputGraph: () => outputGraph,
  }
}
