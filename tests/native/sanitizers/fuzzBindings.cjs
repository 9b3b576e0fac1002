// Calls every JSI binding with each of its arguments in turn missing, mistyped or out of range.
// Usage: node fuzzBindings.cjs, in an empty working directory. A call may throw, but the process must not crash.
const assert = require('node:assert')

const { audioApi, bindings, host } = require('../../../dev/host/loadEngine.cjs')

const EXTREME_NUMBERS = [NaN, Infinity, -Infinity, -1, 0, 0.5, 2 ** 31, 2 ** 40, 1e300]
const TASK_NAMES = [
  'startRecording',
  'renderNodes',
  'decodeFile',
  'stretchBuffer',
  'measurePeaks',
  'writeWav',
  'convertToWav',
  'computeCrc32',
]

const context = new audioApi.AudioContext({ sampleRate: 44_100 })
const encodeValues = (...numbers) => Float64Array.from(numbers)
const createBuffer = (frameCount) => bindings.createBuffer(new Float32Array(frameCount).fill(0.5)).handle

function createConnectedNode(kind) {
  const node = bindings.createNode(context.context, encodeValues(kind))
  new audioApi.AudioNode(context, node).connect(context.destination)
  return node
}

function createInvalidArguments() {
  const [releasedBuffer, releasedNode] = [createBuffer(10), createConnectedNode(1)]
  bindings.releaseBuffer(releasedBuffer)
  bindings.releaseNode(releasedNode)
  const releasedOfflineNode = bindings.createOfflineNode(encodeValues(0))
  bindings.releaseNode(releasedOfflineNode)
  const forgedArrays = [
    { buffer: new ArrayBuffer(8), byteOffset: 0, byteLength: 800 },
    { buffer: new ArrayBuffer(8), byteOffset: -8, byteLength: 8 },
    { buffer: {}, byteOffset: 0, byteLength: 8 },
    new Uint8Array(17).subarray(1),
  ]
  const handles = [
    releasedBuffer,
    [releasedBuffer],
    releasedNode,
    releasedOfflineNode,
    [releasedOfflineNode],
    createBuffer(0),
    [createBuffer(0)],
    createConnectedNode(0),
  ]
  return [undefined, null, 7, '', 'missing/file', {}, [], [null], encodeValues(), ...forgedArrays, ...handles]
}

function createValidCalls() {
  const [track, bus, buffer] = [createConnectedNode(0), createConnectedNode(1), createBuffer(500)]
  const offlineNodes = [0, 1].map((kind) => bindings.createOfflineNode(encodeValues(kind)))
  const loopedSequence = encodeValues(5, 0, 0, 1, 0, 400, 0, 500, 0, 0, 1.5, 1, 100, 1, 1, 10, 10, 1)
  return {
    createNode: [context.context, encodeValues(0)],
    applyCommand: [track, loopedSequence, [buffer]],
    takeReading: [track, encodeValues(2, 1)],
    setMemoryPressure: [{}, encodeValues(1000)],
    startRecording: [bus, encodeValues(0, 1000), 'take.wav'],
    createOfflineNode: [encodeValues(0)],
    renderNodes: [offlineNodes, encodeValues(1, 2), encodeValues(0, 1000)],
    createBuffer: [new Float32Array(4), new Float32Array(4)],
    writeWav: [buffer, encodeValues(0, 500, 0), 'audio.wav'],
    decodeFile: ['audio.wav', encodeValues(10, 100)],
    convertToWav: ['audio.wav', 'converted.wav', encodeValues(1000)],
    stretchBuffer: [buffer, encodeValues(0, 500, 700, 1)],
    measurePeaks: [buffer, encodeValues(100)],
    computeCrc32: [new Uint8Array(9)],
    releaseBuffer: [buffer],
    releaseNode: [track],
  }
}

/** Returns whether the call succeeded. */
async function callBinding(name, callArguments) {
  try {
    const errorMessage = await new Promise((resolve) => {
      const isTask = TASK_NAMES.includes(name)
      const result = bindings[name](...callArguments, ...(isTask ? [resolve] : []))
      host.renderLiveFrames(new Float32Array(1024), new Float32Array(1024))
      if (name === 'startRecording') result()
      if (!isTask) resolve(null)
    })
    return errorMessage === null
  } catch {
    return false
  }
}

function listReplacements(argument, invalidArguments) {
  if (!(argument instanceof Float64Array)) return invalidArguments
  const corrupted = [...argument.keys()].flatMap((index) =>
    EXTREME_NUMBERS.map((number) => argument.with(index, number)),
  )
  return [...invalidArguments, ...corrupted]
}

async function fuzzBindings() {
  await context.resume()
  const invalidArguments = createInvalidArguments()
  const validCalls = createValidCalls()
  assert.deepStrictEqual(Object.keys(validCalls).sort(), Object.keys(bindings).sort())

  for (const [name, validArguments] of Object.entries(validCalls)) {
    for (const [index, argument] of validArguments.entries()) {
      await callBinding(name, validArguments.slice(0, index))
      for (const replacement of listReplacements(argument, invalidArguments)) {
        await callBinding(name, validArguments.with(index, replacement))
      }
    }
    assert(await callBinding(name, validArguments), `${name} refused its valid arguments`)
  }
}

const keepAliveTimer = setInterval(() => {}, 1000)
fuzzBindings().then(() => clearInterval(keepAliveTimer))
