import { useRef, useState } from 'react'

const HOLD_DURATION_MS = 900

/** Returns the largest recently reported value, which changes slowly enough to be read as a number. */
export function usePeakHold(): [number, (value: number) => void] {
  const [heldValue, setHeldValue] = useState(0)
  const expiryTimeMs = useRef(0)

  function reportValue(value: number): void {
    if (value <= heldValue && Date.now() < expiryTimeMs.current) return
    expiryTimeMs.current = Date.now() + HOLD_DURATION_MS
    setHeldValue(value)
  }

  return [heldValue, reportValue]
}
