import Magnet from 'lucide-react-native/icons/magnet'
import type { ReactElement } from 'react'

import { useStoreState } from '@/core/appContext'
import { gridText, shortSnapNames, snapNames } from '@/lang/arranger'

import { useSetOverlay } from '../overlays/overlayState'
import { DockButton } from './DockButton'

export function SnapButton({ isStacked }: { isStacked?: boolean }): ReactElement {
  const setOverlay = useSetOverlay()
  const snapMode = useStoreState('arranger', (state) => state.snapMode)
  return (
    <DockButton
      aria-label={gridText.getButtonLabel(snapNames[snapMode])}
      label={shortSnapNames[snapMode]}
      icon={Magnet}
      isStacked={isStacked}
      onPress={() => setOverlay({ kind: 'grid' })}
    />
  )
}
