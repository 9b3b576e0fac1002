import type { ComponentType } from 'react'

import type { HelpTopicId } from '@/domain/helpTopic'
import type { ClipAddress } from '@/domain/projectTree'

import type { SignInParams } from './accounts/accountServices'
import type { Unsubscribe } from './subscription'

type NoParams = Record<string, never>

/** The props of each screen. `pattern` and `synth` work on the open project. */
export interface RouteParams {
  songs: NoParams
  arranger: { projectId: string }
  pattern: ClipAddress
  synth: NoParams
  library: { initialTab?: 'bundled' | 'mine' | 'imported'; initialTrackId?: string | null }
  cloudImport: NoParams
  signIn: SignInParams
  /** Without `projectId`, the screen lists the exports of all projects. */
  export: { projectId?: string }
  help: { topicId?: HelpTopicId }
  settings: NoParams
}
export type RouteName = keyof RouteParams

export interface ScreenRootProps<Name extends RouteName> {
  params: RouteParams[Name]
  /** False while another screen covers this one; covered screens stay mounted. */
  isVisible: boolean
}

export type ScreenRoots = { [Name in RouteName]: ComponentType<ScreenRootProps<Name>> }

export interface Navigator {
  /** Registers `screenRoots` and shows `songs`. */
  showRoot: (screenRoots: ScreenRoots) => void
  /** Ignored while a previous push is in progress, so that a double tap opens one screen. */
  pushScreen: <Name extends RouteName>(name: Name, params: RouteParams[Name]) => void
  popScreen: () => void
  /** Routes Android's back button to `handler` instead of the stack. The latest handler takes precedence. */
  interceptBack: (handler: () => void) => Unsubscribe
  /** Colors the system bars and the window behind screen transitions. */
  setWindowStyle: (style: { isDark: boolean; backgroundColor: string }) => void
}
