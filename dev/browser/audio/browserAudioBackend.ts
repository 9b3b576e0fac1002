export { createWasmAudioBackend as createBrowserAudioBackend } from '../../wasm/wasmAudioBackend'
