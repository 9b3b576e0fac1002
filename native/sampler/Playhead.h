#pragma once

#include "../dsp/LinearRamp.h"
#include "Schedule.h"

namespace trunkline {

// How a segment follows the previous one.
enum class Transition { NONE, EDIT, LOOP_WRAP, JUMP };

// Consecutive song frames under one cue.
struct Segment {
  const std::shared_ptr<const Cue> &cue;
  Transition transition;
  int64_t songFrame;
  size_t frameCount;
  // Whether the segment starts DECLICK_FRAMES before a loop wrap.
  bool startsLoopCrossfade;
};

// The audio thread's side of a track's timeline. It splits blocks at cues and at loop boundaries.
class Playhead {
 public:
  explicit Playhead(Schedule &schedule) : schedule_(schedule) {}

  Segment takeSegment(int64_t contextFrame, size_t maxFrameCount) {
    const bool wasPlaying = cue_ && cue_->isPlaying;
    const bool isNewCue = selectCue(contextFrame);
    const int64_t songFrame = getSongFrame(contextFrame);

    Transition transition = isNewCue ? Transition::EDIT : Transition::NONE;
    if (songFrame != nextSongFrame_) transition = isLoopWrap(songFrame) ? Transition::LOOP_WRAP : Transition::JUMP;
    if (cue_->isPlaying != wasPlaying) transition = Transition::JUMP;

    int64_t frameCount = std::min(static_cast<int64_t>(maxFrameCount), nextCueFrame_ - contextFrame);
    const int64_t framesToWrap = transport_.loop ? transport_.loop->endFrame - songFrame : INT64_MAX;
    frameCount = std::min(frameCount, framesToWrap > DECLICK_FRAMES ? framesToWrap - DECLICK_FRAMES : framesToWrap);

    nextSongFrame_ = songFrame + frameCount;
    return {cue_, transition, songFrame, static_cast<size_t>(frameCount), framesToWrap == DECLICK_FRAMES};
  }

 private:
  // Returns whether the cue changed.
  bool selectCue(int64_t contextFrame) {
    auto receivedCues = schedule_.receiveCues(contextFrame);
    if (!receivedCues && contextFrame < nextCueFrame_) return false;
    if (receivedCues) cues_ = std::move(receivedCues);

    const auto isPending = [&](const Cue &cue) { return cue.transport.contextFrame > contextFrame; };
    const auto nextCue = std::find_if(cues_->begin() + 1, cues_->end(), isPending);
    nextCueFrame_ = nextCue == cues_->end() ? INT64_MAX : nextCue->transport.contextFrame;

    const Cue &cue = *(nextCue - 1);
    if (cue.triggerId == 0) {
      transport_ = cue.transport;
    } else if (!cue_ || cue.triggerId != cue_->triggerId) {
      transport_ = {contextFrame, 0, std::nullopt};
    }
    cue_ = std::shared_ptr<const Cue>(cues_, &cue);
    return true;
  }

  int64_t getSongFrame(int64_t contextFrame) const {
    const int64_t songFrame = transport_.songFrame + contextFrame - transport_.contextFrame;
    const auto &loop = transport_.loop;
    if (!loop || songFrame < loop->endFrame) return songFrame;
    return loop->startFrame + (songFrame - loop->endFrame) % loop->size();
  }

  bool isLoopWrap(int64_t songFrame) const {
    const auto &loop = transport_.loop;
    return loop && nextSongFrame_ == loop->endFrame && songFrame == loop->startFrame;
  }

  Schedule &schedule_;
  std::shared_ptr<const CueList> cues_;
  std::shared_ptr<const Cue> cue_;
  Transport transport_;
  int64_t nextCueFrame_ = INT64_MAX;
  int64_t nextSongFrame_ = 0;
};

}  // namespace trunkline
