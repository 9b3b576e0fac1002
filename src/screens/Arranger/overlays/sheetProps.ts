import type { Project } from '@/domain/project'
import type { Track } from '@/domain/track'

import type { ClipDetails } from '../selection/clipDetails'

export interface ProjectSheetProps {
  project: Project
  onClose: () => void
}

export interface TrackSheetProps extends ProjectSheetProps {
  track: Track
}

export interface ClipSheetProps {
  details: ClipDetails
  onClose: () => void
}
