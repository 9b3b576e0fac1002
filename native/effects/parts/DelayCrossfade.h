#pragma once

namespace trunkline::effects {

// Changes a delay time by crossfading between two taps. Moving a single tap would click or bend the pitch.
class DelayCrossfade {
 public:
  static constexpr int FRAME_COUNT = 1024;

  // A crossfade in progress ends before the one to `delayFrames` starts.
  void setTarget(int delayFrames) { targetDelayFrames_ = delayFrames; }

  void jumpToTarget() {
    oldDelayFrames_ = newDelayFrames_ = targetDelayFrames_;
    elapsedFrameCount_ = 0;
  }

  void advanceFrames(int frameCount) {
    if (isActive()) {
      elapsedFrameCount_ += frameCount;
      if (elapsedFrameCount_ < FRAME_COUNT) return;
      oldDelayFrames_ = newDelayFrames_;
      elapsedFrameCount_ = 0;
    }
    newDelayFrames_ = targetDelayFrames_;
  }

  bool isActive() const { return oldDelayFrames_ != newDelayFrames_; }
  int getOldDelayFrames() const { return oldDelayFrames_; }
  int getNewDelayFrames() const { return newDelayFrames_; }

  // Returns the gain of the new tap, `frameOffset` frames from now.
  float getProgress(int frameOffset = 0) const {
    return static_cast<float>(elapsedFrameCount_ + frameOffset) / FRAME_COUNT;
  }

 private:
  int oldDelayFrames_ = 0;
  int newDelayFrames_ = 0;
  int targetDelayFrames_ = 0;
  int elapsedFrameCount_ = 0;
};

}  // namespace trunkline::effects
