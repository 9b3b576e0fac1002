import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'

import { clipText } from '@/lang/clips'

import type { ClipDetails } from '../selection/clipDetails'
import { useClipActions } from '../selection/useClipActions'
import { DockButton } from './DockButton'

/** The selected clip's main actions: in the dock in portrait, and in the header in landscape. */
export function ClipButtons({ details }: { details: ClipDetails }): ReactElement {
  const actions = useClipActions(details)
  const edit = { ...(actions.pattern ?? actions.sound), label: clipText.edit, icon: Pencil }
  return (
    <>
      <DockButton {...(actions.download ?? edit)} isStacked />
      <DockButton {...actions.split} label={clipText.split} isStacked />
      <DockButton {...actions.duplicate} isStacked />
      <DockButton {...actions.delete} color="error" isStacked />
    </>
  )
}
