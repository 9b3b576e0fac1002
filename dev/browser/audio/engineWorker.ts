// The entry point of a Worker. Its first message is the compiled engine.
import { expose } from 'comlink'

import { createWorkerApi } from '../../wasm/sharedBackend'

addEventListener('message', (event: MessageEvent<WebAssembly.Module>) => expose(createWorkerApi(event.data)), {
  once: true,
})
