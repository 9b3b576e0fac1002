import { createContext, use, useEffect } from 'react'

export const SetToastOffsetContext = createContext<((bottomOffset: number | null) => void) | null>(null)

/** Positions toasts `bottomOffset` points above the screen's bottom edge while the caller is mounted. */
export function useToastOffset(bottomOffset: number): void {
  const setToastOffset = use(SetToastOffsetContext)
  useEffect(() => {
    setToastOffset?.(bottomOffset)
    return () => setToastOffset?.(null)
  }, [setToastOffset, bottomOffset])
}
