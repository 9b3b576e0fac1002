import type { Clip } from '../clip'
import type { Sample, SamplesById } from '../sample'
import type { Track } from '../track'
import { compileAudioVoices, createAudioClipGroup } from './audioVoices'
import { createUnstretchedSource } from './bufferSource'
import { listPatternHits } from './patternHits'
import { compilePatternVoices } from './patternVoices'
import type { SongSettings, TrackEvents } from './trackEvents'

/** Omits the clips whose sample is missing or not downloaded. */
function groupBySample<Kind extends Clip>(clips: readonly Kind[], samples: SamplesById): [Sample, Kind[]][] {
  const clipsBySample = new Map<Sample, Kind[]>()
  for (const clip of clips) {
    const sample = samples[clip.sampleId]
    if (sample?.downloaded !== true) continue
    const group = clipsBySample.get(sample) ?? []
    group.push(clip)
    clipsBySample.set(sample, group)
  }
  return [...clipsBySample]
}

/** Turns the clips of `track` into the events that both live playback and export play. */
export function compileTrackEvents(track: Track, song: SongSettings, samples: SamplesById): TrackEvents {
  const audioClips = track.clips.filter((clip) => clip.kind === 'audio')
  const patternClips = track.clips.filter((clip) => clip.kind === 'pattern')
  const audioGroups = groupBySample(audioClips, samples).map(([sample, clips]) =>
    createAudioClipGroup(clips, sample, track, song),
  )
  const patternGroups = groupBySample(patternClips, samples)
  const hits = patternGroups.flatMap(([sample, clips], index) =>
    listPatternHits(clips, sample, audioGroups.length + index, song),
  )
  const voices = [
    ...audioGroups.flatMap((group, index) => compileAudioVoices(group, index, song.bpm)),
    ...compilePatternVoices(hits, track, song.bpm),
  ]
  return {
    events: voices.flatMap((voice) => voice.events).sort((left, right) => left.startFrame - right.startFrame),
    sources: [
      ...audioGroups.map((group) => group.source),
      ...patternGroups.map(([sample]) => createUnstretchedSource(sample)),
    ],
    onsetFrames: voices.flatMap((voice) => voice.onsetFrame ?? []).sort((left, right) => left - right),
  }
}
