import { useRef, useState } from 'react'

import { useApp } from '@/core/appContext'
import { type AudioSet, sendAudio, type SendTarget } from '@/core/exports/sendAudio'
import type { AudioFormat } from '@/domain/exports/audioFormat'

interface AudioSender {
  /** The target whose files are being prepared, or whose system sheet is open. */
  pendingTarget: SendTarget | null
  /** Resolves with whether the audio was sent. A call during another one is a double tap, and is ignored. */
  sendTo: (target: SendTarget, format?: AudioFormat) => Promise<boolean>
}

export function useAudioSender(audio: AudioSet): AudioSender {
  const app = useApp()
  const [pendingTarget, setPendingTarget] = useState<SendTarget | null>(null)
  // The state changes only at the next render, which a second tap can precede.
  const isSending = useRef(false)

  async function sendTo(target: SendTarget, format?: AudioFormat): Promise<boolean> {
    if (isSending.current) return false
    isSending.current = true
    setPendingTarget(target)
    const wasSent = await sendAudio(app, audio, target, format)
    isSending.current = false
    setPendingTarget(null)
    return wasSent
  }

  return { pendingTarget, sendTo }
}
