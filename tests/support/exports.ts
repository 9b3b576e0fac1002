import { buildProject } from './factories'
import { buildSampleTrack } from './sampleTrack'

/** One bar at 140 BPM. */
export const BAR_FRAME_COUNT = 75_600

/** One bar of three tracks, with a 100 ms hit on each of the first three beats. */
export function buildThreeTrackProject(overrides = {}) {
  const tracks = ['Kick Punch', 'Snare Brick', 'Clap Dry'].map((sampleName, index) =>
    buildSampleTrack(sampleName, [{ startBeat: index, trimEndMs: 100 }]),
  )
  return buildProject({ tracks, ...overrides })
}

export function buildExportRecord({ id = 'export', name = 'Beat 1', format = 'wav', ...overrides } = {}) {
  return {
    formatVersion: 1,
    id,
    projectId: 'project',
    name,
    kind: 'mix',
    format,
    mix: { filePath: `exports/${id}/0.${format}`, name, sizeBytes: 26_107_200 },
    stems: [],
    durationMs: 148_000,
    createdAt: '2027-01-01T12:00:00.000Z',
    shareState: 'none',
    upload: null,
    remoteUrl: null,
    ...overrides,
  }
}
