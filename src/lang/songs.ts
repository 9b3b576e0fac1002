import { MAX_NAME_LENGTH } from '@/config/limits'
import { truncateName } from '@/domain/name'

const COPY_SUFFIX = ' copy'

export const songsText = {
  title: 'Songs',
  library: 'Library',
  settings: 'Settings',
  emptyTitle: 'No songs yet',
  emptyMessage: 'Start from a blank timeline, or pick a style and hear a full beat right away.',
  loadFailedTitle: "Couldn't load your songs",
  loadFailedMessage: 'Nothing was changed. Give it another try.',
  newProject: 'New project',
  defaultName: 'Beat',
  nameLabel: 'Song name',
  create: 'Create',
  keepGoing: 'Keep going',
  open: 'Open',
  export: 'Export and share',
  recent: 'Recent',
  renameTitle: 'Rename song',
  deleteMessage: "This can't be undone. Its exports stay on your phone.",
  deleteFailed: "Couldn't delete the song. Try again.",
  unreadableName: 'Unreadable song',
  getCopyName: (name: string): string => truncateName(name, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX,
  getEditedText: (relativeTime: string): string => `Edited ${relativeTime}`,
  getOpenLabel: (name: string): string => `Open ${name}`,
  getPauseLabel: (name: string): string => `Pause ${name}`,
  getPlayLabel: (name: string): string => `Play ${name}`,
}
