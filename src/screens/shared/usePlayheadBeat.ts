import type { SharedValue } from 'react-native-reanimated'

import type { SongTransport } from '@/domain/transport'
import type { PlaybackState } from '@/store/playbackStore'

import { useTransportBeat } from './useTransportBeat'

function selectPlayhead(state: PlaybackState): SongTransport | number {
  return state.transport ?? state.pausedBeat
}

export function usePlayheadBeat(): SharedValue<number> {
  return useTransportBeat(selectPlayhead)
}
