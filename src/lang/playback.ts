import { MAX_RENDER_DURATION_MS } from '@/config/limits'
import { MS_PER_MINUTE } from '@/domain/time'

export const playbackText = {
  play: 'Play',
  pause: 'Pause',
  playFailed: "Couldn't start the sound. Try again.",
  fileUnreadable: "Couldn't play that file.",
  nothingToPlay: 'Add a sound first.',
  getSampleUnreadableText: (name: string): string => `Couldn't read “${name}”, so it stays silent.`,
  getStretchFailedText: (name: string): string =>
    `Couldn't stretch “${name}”, so it's out of tune. Reopen the song to try again.`,
}

export const recordingText = {
  record: 'Record',
  stopRecording: 'Stop recording',
  countIn: 'Get ready',
  recording: 'Recording',
  saving: 'Saving your take…',
  saved: 'Take saved to your exports',
  savedAtLimit: `Take saved at the ${MAX_RENDER_DURATION_MS / MS_PER_MINUTE}-minute limit`,
  savedAtLowSpace: 'Take saved early: storage is almost full',
  show: 'Show',
  failed: "Couldn't save the take — storage full?",
}

export const metronomeText = {
  title: 'Metronome',
  tempo: 'metronome tempo',
  beatsPerBar: 'Beats per bar',
  followTempo: "Follow the song's tempo",
  onRecord: 'Click while recording',
  onSynth: 'Click in the synth',
  volume: 'Volume',
  listen: 'Hear the click',
  stopListening: 'Stop the click',
  getRecordingNote: (bpm: number, beatsPerBar: number): string =>
    `Recordings click at the song's ${bpm} BPM, ${beatsPerBar} beats a bar.`,
  getBeatDisplayLabel: (beatsPerBar: number): string => `${beatsPerBar} beats per bar`,
}
