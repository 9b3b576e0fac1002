import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import { SegmentedControl } from '@/components/SegmentedControl'
import { useStoreState } from '@/core/appContext'
import { AUDIO_FORMATS, type AudioFormat } from '@/domain/exports/audioFormat'
import { exportsText } from '@/lang/exports'

const FORMAT_OPTIONS = AUDIO_FORMATS.map((format) => ({ value: format, label: exportsText.formats[format] }))

interface FormatControlProps {
  value: AudioFormat
  onChange: (format: AudioFormat) => void
  disabled: boolean
  style?: StyleProp<ViewStyle>
}

export function usePreferredFormat(): AudioFormat {
  return useStoreState('settings', (settings) => (settings.prefersWav ? 'wav' : 'm4a'))
}

export function FormatControl(props: FormatControlProps): ReactElement {
  return <SegmentedControl label={exportsText.format} options={FORMAT_OPTIONS} {...props} />
}
