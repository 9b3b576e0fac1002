import { useStoreState } from '../appContext'

/** True from the count-in of a mix recording until its take is saved. */
export function useIsRecording(): boolean {
  return useStoreState('playback', (state) => state.recordingStatus !== 'idle')
}
