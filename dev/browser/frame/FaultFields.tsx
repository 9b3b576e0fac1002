import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import type { FaultStore } from '../../faults'

const CHECKBOXES = [
  { name: 'isOffline', label: 'Offline' },
  { name: 'isStorageLow', label: 'Storage low' },
  { name: 'isStorageFull', label: 'Storage full' },
  { name: 'isTokenExpired', label: 'Expired token' },
  { name: 'hasNoMailAccount', label: 'No mail account' },
] as const

const SELECTS = [
  { name: 'upload', label: 'Upload', values: ['normal', 'refused', 'stalled'] },
  { name: 'packDownload', label: 'Pack download', values: ['normal', 'slow', 'dropped', 'corrupt'] },
] as const

export function FaultFields({ store }: { store: FaultStore }): ReactElement {
  const faults = useStore(store)
  return (
    <>
      {CHECKBOXES.map(({ name, label }) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={faults[name]}
            onChange={(event) => store.setState({ [name]: event.target.checked })}
          />
        </label>
      ))}
      {SELECTS.map(({ name, label, values }) => (
        <label key={name}>
          {label}
          <select value={faults[name]} onChange={(event) => store.setState({ [name]: event.target.value })}>
            {values.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
    </>
  )
}
