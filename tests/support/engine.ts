import { createFaultStore } from '../../dev/faults'
import { createHostEngine } from '../../dev/host/hostEngine'
import { createMemoryTable } from '../../dev/storage/table'
import { createTableFileSystem } from '../../dev/storage/tableFileSystem'
import { createWasmAudioBackend } from '../../dev/wasm/wasmAudioBackend'

const FROM_SONG_START = { contextFrame: 0, songFrame: 0, loop: null }

const hostEngines = []

afterEach(() => {
  for (const engine of hostEngines.splice(0)) engine.dispose()
})

/** Returns the phone's engine under `npm run test:native`, and otherwise its WebAssembly build. */
export function createEngine() {
  if (globalThis.IS_NATIVE_ENGINE) {
    const engine = createHostEngine()
    hostEngines.push(engine)
    return { fileSystem: engine.fileSystem, backend: engine.audioBackend }
  }
  const fileSystem = createTableFileSystem(createMemoryTable(), jest.fn(), createFaultStore())
  return { fileSystem, backend: createWasmAudioBackend(fileSystem) }
}

function createSampleEvent(overrides = {}) {
  return {
    startFrame: 0,
    lengthFrames: 1024,
    bufferIndex: 0,
    offsetFrames: 0,
    rate: 1,
    glideStartRate: 1,
    glideFrames: 0,
    startGain: 1,
    endGain: 1,
    fadeInFrames: 0,
    fadeOutFrames: 0,
    ringsAcrossLoop: false,
    ...overrides,
  }
}

/** Adds a track that plays the mono `signal`. Each of `events` defaults to the whole signal at frame 0. */
export function addSignalTrack(
  backend,
  graph,
  { signal, events = [{}], transport = FROM_SONG_START, target = 'destination' },
) {
  const buffer = backend.createBuffer([signal])
  const createSequence = (eventOverrides) => ({
    events: eventOverrides.map((overrides) => createSampleEvent({ lengthFrames: signal.length, ...overrides })),
    buffers: [buffer],
  })
  const track = graph.createTrackNode()
  track.setSequence(createSequence(events), transport ?? undefined)
  track.connectTo(target)
  return { track, buffer, createSequence }
}

/** Starts a live graph with one track. `renderLeft` continues the output, and `readOutput` returns all of it so far. */
export async function startLiveTrack({ hasBus = false, ...trackOptions }) {
  const { backend, fileSystem } = createEngine()
  const graph = await backend.createLiveGraph()
  const bus = hasBus ? graph.createBusNode() : undefined
  bus?.connectTo('destination')
  const trackParts = addSignalTrack(backend, graph, { ...trackOptions, target: bus })
  await graph.resumeOutput()

  let output = new Float32Array()
  function renderLeft(frameCount) {
    const [left] = backend.renderLiveFrames(frameCount)
    const previousOutput = output
    output = new Float32Array(previousOutput.length + left.length)
    output.set(previousOutput)
    output.set(left, previousOutput.length)
    return left
  }
  return { backend, fileSystem, graph, bus, ...trackParts, renderLeft, readOutput: () => output }
}
