// The preview's entry point. A wide desktop window shows the phone frame, whose iframe loads this module again.
import './app.css'

import { startApp } from '@/app'

import { createBrowserServices } from './browserServices'
import { showPhoneFrame } from './frame/PhoneFrame'
import { createPreviewControls } from './previewControls'
import { applyScrollLockMidTouch } from './scrollLock'
import { ignoreClicksOnViewsMountedMidTouch } from './strayClicks'

const isInsideFrame = window.parent !== window
const controls = isInsideFrame ? window.parent.previewControls : createPreviewControls()
window.previewControls = controls

const container = document.body.appendChild(document.createElement('div'))
if (!isInsideFrame && matchMedia('(min-width: 800px) and (pointer: fine)').matches) {
  showPhoneFrame(container, controls)
} else {
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) controls.backgrounding.emit()
  })
  applyScrollLockMidTouch()
  ignoreClicksOnViewsMountedMidTouch()
  window.previewApp = startApp(createBrowserServices(container, controls))
}
