import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactElement } from 'react'

import { commonText } from '@/lang/common'

import { IconButton } from './IconButton'
import { useScreenHost } from './screenHost'

export function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const { goBack } = useScreenHost()
  return <IconButton label={commonText.back} icon={ChevronLeft} onPress={() => (onPress ?? goBack)()} />
}
