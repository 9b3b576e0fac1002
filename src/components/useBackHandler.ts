import { useEffect, useEffectEvent } from 'react'

import { useScreenHost } from './screenHost'

/** Routes Android's back button to `onBack` while `isEnabled` and the screen is visible. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const { isVisible, interceptBack } = useScreenHost()
  const handleBack = useEffectEvent(onBack)
  useEffect(() => {
    if (isVisible && isEnabled) return interceptBack(handleBack)
  }, [isVisible, isEnabled, interceptBack])
}
