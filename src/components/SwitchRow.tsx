import type { ReactElement, ReactNode } from 'react'

import { ListRow } from './ListRow'
import { Switch, type SwitchProps } from './Switch'

interface SwitchRowProps extends SwitchProps {
  subtitle?: string
  leading?: ReactNode
}

export function SwitchRow({ subtitle, leading, ...switchProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow title={switchProps.label} subtitle={subtitle} leading={leading} trailing={<Switch {...switchProps} />} />
  )
}
