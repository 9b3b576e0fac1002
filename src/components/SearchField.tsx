import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { commonText } from '@/lang/common'

import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { TextField } from './TextField'

interface SearchFieldProps {
  label: string
  query: string
  onChange: (query: string) => void
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  const clearButton = (
    <IconButton
      label={commonText.clearSearch}
      icon={X}
      tone="plain"
      iconColor="textSecondary"
      onPress={() => onChange('')}
      style={styles.clearButton}
    />
  )
  return (
    <TextField
      label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon source={Search} color="textSecondary" size={18} />}
      trailing={query !== '' && clearButton}
    />
  )
}

const styles = StyleSheet.create({ clearButton: { marginRight: -12 } })
