#pragma once

#include <vector>

#include "Playhead.h"
#include "Voice.h"

namespace trunkline {

// Plays the events of each segment. At a transition, a voice that the new position still needs continues untouched,
// and the others are crossfaded. Audio thread only.
class Sampler {
 public:
  Sampler() { voices_.reserve(MAX_VOICE_COUNT); }

  // Adds the segment to `block`, which has the same length. Returns whether any voice sounded.
  bool mixSegment(const Segment &segment, const StereoBlock &block) {
    if (segment.transition == Transition::LOOP_WRAP) markRingingVoices(*segment.cue->transport.loop);
    if (segment.transition != Transition::NONE) matchVoices(segment);
    if (segment.startsLoopCrossfade) startLoopCrossfade(segment);
    if (segment.cue->isPlaying) startNewEvents(segment);
    if (voices_.empty()) return false;

    for (Voice &voice : voices_) voice.mixInto(block);
    std::erase_if(voices_, [](const Voice &voice) { return voice.isFinished(); });
    return true;
  }

 private:
  static constexpr size_t MAX_VOICE_COUNT = 256;

  // The pointer shares ownership of the cue, which keeps the event's buffer alive.
  static std::shared_ptr<const SampleEvent> shareEvent(const Segment &segment, const SampleEvent &event) {
    return {segment.cue, &event};
  }

  // An event that starts before the loop restarts in each pass, so its tails would accumulate.
  static bool ringsAcross(const SampleEvent &event, FrameRange loop) {
    return event.ringsAcrossLoop && event.startFrame >= loop.startFrame;
  }

  Voice &startVoice(const Segment &segment, const SampleEvent &event, int64_t songFrame) {
    if (voices_.size() == MAX_VOICE_COUNT) voices_.erase(voices_.begin());
    return voices_.emplace_back(shareEvent(segment, event), songFrame - event.startFrame);
  }

  void startNewEvents(const Segment &segment) {
    const FrameRange range{segment.songFrame, segment.songFrame + static_cast<int64_t>(segment.frameCount)};
    for (const SampleEvent &event : segment.cue->sequence->getEventsStartingIn(range)) {
      startVoice(segment, event, segment.songFrame);
    }
  }

  // The crossfade ends at the wrap, so nothing after the loop's end is heard and its start is at full level.
  void startLoopCrossfade(const Segment &segment) {
    const FrameRange loop = *segment.cue->transport.loop;
    for (Voice &voice : voices_) {
      const SampleEvent &event = voice.getEvent();
      if (!voice.isRinging && !ringsAcross(event, loop) && isCutAt(loop.endFrame, event, segment)) voice.startFadeOut();
    }
    segment.cue->sequence->visitEventsSpanning(loop.startFrame, [&](const SampleEvent &event) {
      const auto fadeFrames = static_cast<int>(std::min<int64_t>(DECLICK_FRAMES, loop.startFrame - event.startFrame));
      startVoice(segment, event, loop.startFrame - DECLICK_FRAMES).startFadeIn(fadeFrames);
    });
  }

  // A clip that is split at songFrame is cut there too: its first part has no fade, because the second continues it.
  static bool isCutAt(int64_t songFrame, const SampleEvent &event, const Segment &segment) {
    if (event.getEndFrame() != songFrame) return event.getEndFrame() > songFrame;
    const double endPosition = event.getBufferPosition(event.lengthFrames);
    const auto nextEvents = segment.cue->sequence->getEventsStartingIn({songFrame, songFrame + 1});
    return std::any_of(nextEvents.begin(), nextEvents.end(), [&](const SampleEvent &next) {
      return next.left.data() == event.left.data() && std::fabs(next.offsetFrames - endPosition) < 1;
    });
  }

  void markRingingVoices(FrameRange loop) {
    for (Voice &voice : voices_) voice.isRinging = voice.isRinging || ringsAcross(voice.getEvent(), loop);
  }

  void matchVoices(const Segment &segment) {
    for (Voice &voice : voices_) {
      voice.isMatched = false;
      if (voice.isRinging && segment.transition != Transition::JUMP) matchRingingVoice(voice, segment);
    }
    if (segment.cue->isPlaying) {
      segment.cue->sequence->visitEventsSpanning(segment.songFrame,
                                                 [&](const SampleEvent &event) { matchEvent(event, segment); });
    }
    for (Voice &voice : voices_) {
      if (!voice.isMatched) voice.startFadeOut();
    }
  }

  static void matchRingingVoice(Voice &voice, const Segment &segment) {
    const int64_t startFrame = voice.getEvent().startFrame;
    for (const SampleEvent &event : segment.cue->sequence->getEventsStartingIn({startFrame, startFrame + 1})) {
      if (!voice.canContinueAs(event, voice.getElapsedFrames())) continue;
      voice.continueAs(shareEvent(segment, event), voice.getElapsedFrames());
      return;
    }
  }

  void matchEvent(const SampleEvent &event, const Segment &segment) {
    const int64_t elapsedFrames = segment.songFrame - event.startFrame;
    for (Voice &voice : voices_) {
      if (voice.isMatched || voice.isRinging || !voice.canContinueAs(event, elapsedFrames)) continue;
      voice.continueAs(shareEvent(segment, event), elapsedFrames);
      return;
    }
    Voice &voice = startVoice(segment, event, segment.songFrame);
    voice.startFadeIn(segment.transition == Transition::JUMP ? voice.computeFadeInFrames() : DECLICK_FRAMES);
  }

  std::vector<Voice> voices_;
};

}  // namespace trunkline
