import { type ComponentType, createElement, type ReactElement } from 'react'

import type { App } from '@/core/app'
import { ArrangerScreen } from '@/screens/Arranger/ArrangerScreen'
import { CloudImportScreen } from '@/screens/CloudImport/CloudImportScreen'
import { ExportScreen } from '@/screens/Export/ExportScreen'
import { HelpScreen } from '@/screens/Help/HelpScreen'
import { LibraryScreen } from '@/screens/Library/LibraryScreen'
import { PatternScreen } from '@/screens/Pattern/PatternScreen'
import { ScreenRoot } from '@/screens/ScreenRoot/ScreenRoot'
import { SettingsScreen } from '@/screens/Settings/SettingsScreen'
import { SignInScreen } from '@/screens/SignIn/SignInScreen'
import { SongsScreen } from '@/screens/Songs/SongsScreen'
import { SynthScreen } from '@/screens/Synth/SynthScreen'
import type { RouteName, RouteParams, ScreenRootProps, ScreenRoots } from '@/services/navigator'

/** Returns the root component of each route. */
export function createScreenRoots(app: App): ScreenRoots {
  function createRoot<Name extends RouteName>(
    name: Name,
    Content: ComponentType<RouteParams[Name]>,
  ): ComponentType<ScreenRootProps<Name>> {
    return function Root({ params, isVisible }): ReactElement {
      return (
        <ScreenRoot app={app} isVisible={isVisible} canGoBack={name !== 'songs'}>
          {createElement(Content, params)}
        </ScreenRoot>
      )
    }
  }

  return {
    songs: createRoot('songs', SongsScreen),
    arranger: createRoot('arranger', ArrangerScreen),
    pattern: createRoot('pattern', PatternScreen),
    synth: createRoot('synth', SynthScreen),
    library: createRoot('library', LibraryScreen),
    cloudImport: createRoot('cloudImport', CloudImportScreen),
    signIn: createRoot('signIn', SignInScreen),
    export: createRoot('export', ExportScreen),
    help: createRoot('help', HelpScreen),
    settings: createRoot('settings', SettingsScreen),
  }
}
