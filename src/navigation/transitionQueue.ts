import type { ErrorLogger } from '@/services/device'

type TransitionKind = 'push' | 'pop'
type EnqueueTransition = (kind: TransitionKind, runTransition: () => Promise<void>) => void

/**
 * Returns a function that runs screen transitions one at a time, because UIKit drops one that starts during another.
 * A transition of a kind that is already pending is a double tap, and is ignored.
 */
export function createTransitionQueue(logError: ErrorLogger): EnqueueTransition {
  const pendingKinds = new Set<TransitionKind>()
  let lastTransition = Promise.resolve()
  return (kind, runTransition) => {
    if (pendingKinds.has(kind)) return
    pendingKinds.add(kind)
    lastTransition = lastTransition
      .then(runTransition)
      .catch(logError)
      .finally(() => pendingKinds.delete(kind))
  }
}
