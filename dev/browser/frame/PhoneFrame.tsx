import './frame.css'

import { type ReactElement, useState } from 'react'
import { createRoot } from 'react-dom/client'

import type { PreviewControls } from '../previewControls'
import { FaultFields } from './FaultFields'

function PhoneFrame({ controls }: { controls: PreviewControls }): ReactElement {
  const [isLandscape, setIsLandscape] = useState(false)
  return (
    <main className="preview">
      <iframe
        title="Trunkline"
        src={`/?notch&${location.search.slice(1)}`}
        className={isLandscape ? 'landscape' : ''}
      />
      <aside>
        <h1>Trunkline preview</h1>
        <h2>Phone</h2>
        <button onClick={() => setIsLandscape(!isLandscape)}>Rotate</button>
        <button onClick={() => controls.interruptions.emit()}>Phone call</button>
        <button onClick={() => controls.interruptions.emit()}>Unplug headphones</button>
        <button onClick={() => controls.backgrounding.emit()}>Send to background</button>
        <h2>Faults</h2>
        <FaultFields store={controls.faults} />
      </aside>
    </main>
  )
}

export function showPhoneFrame(container: HTMLElement, controls: PreviewControls): void {
  createRoot(container).render(<PhoneFrame controls={controls} />)
}
