import type { BaseAudioContext } from 'react-native-audio-api'

import { SAMPLE_RATE } from '@/config/limits'
import type { LiveGraph } from '@/services/audio/audioGraph'
import { createNodeFactory } from '@/services/audio/graphNodes'
import { createStockNodeFactory, type StockNodeFactory } from '@/services/audio/stockNodes'

import type { NativeEngine } from './nativeEngine'
import { createNativeNodeDriver } from './nativeNodeDriver'

const MEAN_STOCK_NODE_BYTES = 44 * 1024

/** The library does not report a stock node's size, so Hermes would let the nodes of finished notes accumulate. */
function createStockNodes({ audioApi, bindings }: NativeEngine, context: BaseAudioContext): StockNodeFactory {
  const factory = createStockNodeFactory(audioApi, context)

  function reportSize<Node extends object>(node: Node): Node {
    bindings.setMemoryPressure(node, Float64Array.of(MEAN_STOCK_NODE_BYTES))
    return node
  }

  return {
    ...factory,
    createGain: (gain) => reportSize(factory.createGain(gain)),
    createOscillator: (type, frequencyHz) => reportSize(factory.createOscillator(type, frequencyHz)),
    createFilter: (type, frequencyHz, q) => reportSize(factory.createFilter(type, frequencyHz, q)),
  }
}

export function createLiveGraph(engine: NativeEngine): LiveGraph {
  const context = new engine.audioApi.AudioContext({ sampleRate: SAMPLE_RATE })
  const nodeFactory = createNodeFactory(createNativeNodeDriver(engine, context))
  return {
    ...nodeFactory,
    stockNodes: createStockNodes(engine, context),
    connectStockNode: (node, bus) => {
      node.connect(nodeFactory.getBusHandle(bus).audioNode)
      return () => node.disconnect()
    },
    getCurrentFrame: () => Math.round(context.currentTime * SAMPLE_RATE),
    resumeOutput: () => context.resume(),
    suspendOutput: () => context.suspend(),
  }
}
