import type { OfflineGraph } from '@/services/audio/audioGraph'
import { createNodeFactory, type NodeDriver } from '@/services/audio/graphNodes'
import { encodeNodeKind, encodeRange } from '@/services/audio/nodeProtocol'

import { type NativeBuffer, type OfflineNodeHandle, runNativeTask } from './nativeBindings'
import type { NativeEngine } from './nativeEngine'

type NodeTarget = OfflineNodeHandle | 'destination'
/** The output of each node, which is null until the node is connected. */
type NodeTargets = Map<OfflineNodeHandle, NodeTarget | null>

function createOfflineDriver(
  { bindings, getBufferHandle }: NativeEngine,
  targets: NodeTargets,
): NodeDriver<OfflineNodeHandle> {
  return {
    createNode: (kind) => {
      const node = bindings.createOfflineNode(encodeNodeKind(kind))
      targets.set(node, null)
      return node
    },
    connectNode: (node, target) => void targets.set(node, target),
    applyCommand: (node, values, buffers = []) => bindings.applyCommand(node, values, buffers.map(getBufferHandle)),
    takeReading: bindings.takeReading,
    startRecording: () => Promise.reject(new Error('startRecording requires a bus of a live graph')),
    removeNode: (node) => {
      targets.delete(node)
      bindings.releaseNode(node)
    },
  }
}

/** Returns the nodes whose output reaches `target`, each after its own inputs. */
function listUpstreamNodes(targets: NodeTargets, target: NodeTarget): OfflineNodeHandle[] {
  const inputs: OfflineNodeHandle[] = []
  targets.forEach((nodeTarget, node) => {
    if (nodeTarget === target) inputs.push(...listUpstreamNodes(targets, node), node)
  })
  return inputs
}

function createRenderOrder(targets: NodeTargets): { nodes: OfflineNodeHandle[]; targetIndices: Float64Array } {
  const nodes = listUpstreamNodes(targets, 'destination')
  const orderedTargets: unknown[] = [...nodes, 'destination']
  return { nodes, targetIndices: Float64Array.from(nodes, (node) => orderedTargets.indexOf(targets.get(node))) }
}

export function createOfflineGraph(engine: NativeEngine): OfflineGraph {
  const targets: NodeTargets = new Map()
  const driver = createOfflineDriver(engine, targets)
  let renderOrder: ReturnType<typeof createRenderOrder> | undefined
  let requestedFrameCount = 0
  let currentFrame = 0
  return {
    ...createNodeFactory(driver),
    getCurrentFrame: () => currentFrame,
    renderFrames: async (frameCount) => {
      const { nodes, targetIndices } = (renderOrder ??= createRenderOrder(targets))
      const range = encodeRange({ startFrame: requestedFrameCount, endFrame: requestedFrameCount + frameCount })
      requestedFrameCount += frameCount
      const rendered = await runNativeTask<NativeBuffer>((callback) =>
        engine.bindings.renderNodes(nodes, targetIndices, range, callback),
      )
      currentFrame += frameCount
      return engine.adoptBuffer(rendered)
    },
    dispose: () => [...targets.keys()].forEach(driver.removeNode),
  }
}
