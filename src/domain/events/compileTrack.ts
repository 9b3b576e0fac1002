import type { Clip, PatternClip } from '../clip'
import { createLazy } from '../lazy'
import type { Sample, SamplesById } from '../sample'
import type { Track } from '../track'
import { type AudioClipGroup, compileAudioVoices, createAudioClipGroup } from './audioVoices'
import { createUnstretchedSource } from './bufferSource'
import { listPatternHits } from './patternHits'
import { compilePatternVoices } from './patternVoices'
import type { CompiledTrack, SongSettings, TrackEvents } from './trackEvents'

interface ClipGroups {
  audioGroups: AudioClipGroup[]
  patternGroups: [Sample, PatternClip[]][]
}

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

function groupClips(track: Track, song: SongSettings, samples: SamplesById): ClipGroups {
  const audioClips = track.clips.filter((clip) => clip.kind === 'audio')
  const patternClips = track.clips.filter((clip) => clip.kind === 'pattern')
  return {
    audioGroups: groupBySample(audioClips, samples).map(([sample, clips]) =>
      createAudioClipGroup(clips, sample, track, song),
    ),
    patternGroups: groupBySample(patternClips, samples),
  }
}

function compileEvents({ audioGroups, patternGroups }: ClipGroups, track: Track, song: SongSettings): TrackEvents {
  const hits = patternGroups.flatMap(([sample, clips], index) =>
    listPatternHits(clips, sample, audioGroups.length + index, song),
  )
  const voices = [
    ...audioGroups.flatMap((group, index) => compileAudioVoices(group, index, song.bpm)),
    ...compilePatternVoices(hits, track, song.bpm),
  ]
  return {
    events: voices.flatMap((voice) => voice.events).sort((left, right) => left.startFrame - right.startFrame),
    onsetFrames: voices
      .map((voice) => voice.onsetFrame)
      .filter((frame) => frame !== null)
      .sort((left, right) => left - right),
  }
}

/** Turns the clips of `track` into the events that both live playback and export play. */
export function compileTrack(track: Track, song: SongSettings, samples: SamplesById): CompiledTrack {
  const groups = groupClips(track, song, samples)
  return {
    sources: [
      ...groups.audioGroups.map((group) => group.source),
      ...groups.patternGroups.map(([sample]) => createUnstretchedSource(sample)),
    ],
    trackEvents: createLazy(() => compileEvents(groups, track, song)),
  }
}
