// Random edits for property tests. Each value is `{ name, args, applyEdit(project, samples) }`. An edit chooses its
// track, clip, section and sample by index modulo their count, so it applies to any project.
import fc from 'fast-check'

import { createAudioClip } from '@/domain/clip'
import { addClip, deleteClip, duplicateClip, moveClip, setClipLoopCount, setClipSound } from '@/domain/edits/clipEdits'
import { replaceTrackSample } from '@/domain/edits/replaceTrackSample'
import { deleteSection, duplicateSection } from '@/domain/edits/sectionContentEdits'
import { addSection, removeSectionLabel, resizeSection, setSectionKind } from '@/domain/edits/sectionEdits'
import { splitClip } from '@/domain/edits/splitClip'
import { setBeatsPerBar, setBpm, setLoopRegion, toggleLoop } from '@/domain/edits/timingEdits'
import { addTrack, deleteTrack, duplicateTrack, moveTrack, renameTrack, setTrackMix } from '@/domain/edits/trackEdits'
import { trimClip } from '@/domain/edits/trimClip'
import { createId } from '@/domain/id'
import { SECTION_KINDS } from '@/domain/project'
import { getClipEndBeat } from '@/domain/timeline'
import { createTrack } from '@/domain/track'

import { buildNote, buildPatternClip } from './factories'

/** Uniformly distributed, unlike `fc.double`, which mostly yields values near 0. */
function createNumberArbitrary(min, max) {
  return fc.integer({ min: min * 997, max: max * 997 }).map((value) => value / 997)
}

const beatArbitrary = fc.oneof(fc.nat(32), createNumberArbitrary(0, 32))
const barRangeArbitrary = fc.record({ startBar: fc.integer({ min: -1, max: 8 }), endBar: fc.nat(12) })
const sectionKindArbitrary = fc.constantFrom(...SECTION_KINDS)

function selectTargets(project, samples, [firstIndex, secondIndex]) {
  const selectItem = (items, index) => items[index % items.length]
  const track = selectItem(project.tracks, firstIndex)
  const clip = selectItem(track?.clips ?? [], secondIndex)
  return {
    project,
    samples,
    clip,
    trackId: track?.id,
    otherTrackId: selectItem(project.tracks, secondIndex)?.id,
    address: { trackId: track?.id, clipId: clip?.id },
    sectionId: selectItem(project.sections, firstIndex)?.id,
    sample: selectItem(Object.values(samples), secondIndex),
  }
}

function defineEdit(name, argumentArbitraries, edit) {
  return fc.tuple(fc.tuple(fc.nat(50), fc.nat(50)), ...argumentArbitraries).map(([indices, ...args]) => ({
    name,
    args: [indices, ...args],
    applyEdit: (project, samples) => edit(selectTargets(project, samples, indices), ...args),
  }))
}

const additionArbitrary = fc.oneof(
  defineEdit('addTrack', [beatArbitrary], ({ project, sample }, beat) =>
    addTrack(project, { ...createTrack(sample), clips: [createAudioClip(sample, beat)] }),
  ),
  defineEdit('addAudioClip', [beatArbitrary], ({ project, trackId, sample }, beat) =>
    addClip(project, trackId, createAudioClip(sample, beat)),
  ),
  defineEdit('addPatternClip', [beatArbitrary, fc.uniqueArray(fc.nat(15))], (targets, startBeat, steps) => {
    const notes = steps.sort((left, right) => left - right).map((step) => buildNote({ startBeat: step / 4 }))
    const clip = buildPatternClip({ sampleId: targets.sample.id, startBeat, notes })
    return addClip(targets.project, targets.trackId, clip)
  }),
)

const clipSoundArbitrary = fc.record(
  {
    gainDb: createNumberArbitrary(-40, 20),
    fadeInBeats: createNumberArbitrary(-1, 8),
    fadeOutBeats: createNumberArbitrary(-1, 8),
    reversed: fc.boolean(),
  },
  { requiredKeys: [] },
)

const clipEditArbitrary = fc.oneof(
  defineEdit('moveClip', [createNumberArbitrary(-4, 32)], ({ project, address, otherTrackId }, startBeat) =>
    moveClip(project, address, { trackId: otherTrackId, startBeat }),
  ),
  defineEdit(
    'trimClip',
    [fc.constantFrom('start', 'end'), createNumberArbitrary(-6, 6)],
    ({ project, address, samples }, edge, deltaBeats) => trimClip(project, address, edge, deltaBeats, samples),
  ),
  defineEdit('splitClip', [createNumberArbitrary(0, 1)], ({ project, address, clip, samples }, fraction) => {
    if (clip === undefined) return project
    const lengthBeats = getClipEndBeat(clip, samples[clip.sampleId], project.bpm) - clip.startBeat
    return splitClip(project, address, clip.startBeat + fraction * lengthBeats, samples)
  }),
  defineEdit('setClipLoopCount', [fc.integer({ min: -1, max: 70 })], ({ project, address }, loopCount) =>
    setClipLoopCount(project, address, loopCount),
  ),
  defineEdit('setClipSound', [clipSoundArbitrary], ({ project, address }, changes) =>
    setClipSound(project, address, changes),
  ),
  defineEdit('duplicateClip', [fc.constantFrom(0, 1 / 3, 1, 4)], ({ project, address, samples }, gridBeats) =>
    duplicateClip(project, address, gridBeats, samples),
  ),
  defineEdit('deleteClip', [], ({ project, address }) => deleteClip(project, address)),
)

const trackMixArbitrary = fc.record(
  {
    volume: createNumberArbitrary(-1, 2),
    pan: createNumberArbitrary(-2, 2),
    pitchSemitones: fc.integer({ min: -15, max: 15 }),
    followsKey: fc.boolean(),
    muted: fc.boolean(),
    solo: fc.boolean(),
  },
  { requiredKeys: [] },
)

const trackEditArbitrary = fc.oneof(
  defineEdit('setTrackMix', [trackMixArbitrary], ({ project, trackId }, changes) =>
    setTrackMix(project, trackId, changes),
  ),
  defineEdit('renameTrack', [fc.string({ maxLength: 70, size: 'max' })], ({ project, trackId }, name) =>
    renameTrack(project, trackId, name),
  ),
  defineEdit('moveTrack', [fc.integer({ min: -1, max: 8 })], ({ project, trackId }, index) =>
    moveTrack(project, trackId, index),
  ),
  defineEdit('replaceTrackSample', [], ({ project, trackId, sample, samples }) =>
    replaceTrackSample(project, trackId, sample, samples),
  ),
  defineEdit('duplicateTrack', [], ({ project, trackId }) => duplicateTrack(project, trackId)),
  defineEdit('deleteTrack', [], ({ project, trackId }) => deleteTrack(project, trackId)),
)

const timingEditArbitrary = fc.oneof(
  defineEdit('setBpm', [createNumberArbitrary(40, 220)], ({ project }, bpm) => setBpm(project, bpm)),
  defineEdit('setBeatsPerBar', [fc.nat(9)], ({ project }, beatsPerBar) => setBeatsPerBar(project, beatsPerBar)),
  defineEdit('setLoopRegion', [barRangeArbitrary], ({ project }, range) => setLoopRegion(project, range)),
  defineEdit('toggleLoop', [], ({ project, samples }) => toggleLoop(project, samples)),
)

const sectionEditArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: defineEdit(
      'addSection',
      [sectionKindArbitrary, fc.nat(8), fc.integer({ min: 1, max: 4 })],
      ({ project }, kind, startBar, barCount) =>
        addSection(project, { id: createId(), kind, startBar, endBar: startBar + barCount }),
    ),
  },
  defineEdit('setSectionKind', [sectionKindArbitrary], ({ project, sectionId }, kind) =>
    setSectionKind(project, sectionId, kind),
  ),
  defineEdit('resizeSection', [barRangeArbitrary], ({ project, sectionId }, range) =>
    resizeSection(project, sectionId, range),
  ),
  defineEdit('removeSectionLabel', [], ({ project, sectionId }) => removeSectionLabel(project, sectionId)),
  defineEdit('duplicateSection', [], ({ project, sectionId, samples }) =>
    duplicateSection(project, sectionId, samples),
  ),
  defineEdit('deleteSection', [], ({ project, sectionId, samples }) => deleteSection(project, sectionId, samples)),
)

/** Arguments include out-of-range values, which the edits must limit. `samples` must not be empty. */
export const editArbitrary = fc.oneof(
  { weight: 3, arbitrary: additionArbitrary },
  { weight: 6, arbitrary: clipEditArbitrary },
  { weight: 3, arbitrary: trackEditArbitrary },
  { weight: 1, arbitrary: timingEditArbitrary },
  { weight: 2, arbitrary: sectionEditArbitrary },
)
