#pragma once

#include <algorithm>
#include <array>
#include <vector>

#include "../parts/DelayCrossfade.h"
#include "QuadBlock.h"

namespace trunkline::effects {

// A mono delay line that is read and written in place, as contiguous runs of REVERB_BLOCK_FRAMES samples.
class BlockDelayLine {
 public:
  // The delay starts at `maxDelayFrames`.
  explicit BlockDelayLine(int maxDelayFrames)
      : capacity_((maxDelayFrames / REVERB_BLOCK_FRAMES + 2) * REVERB_BLOCK_FRAMES),
        samples_(capacity_ + REVERB_BLOCK_FRAMES) {
    setDelay(maxDelayFrames);
    finishCrossfade();
  }

  void setDelay(int delayFrames) { crossfade_.setTarget(delayFrames); }
  void finishCrossfade() { crossfade_.jumpToTarget(); }

  float *getInputBlock() { return &samples_[writeIndex_]; }

  // If the delay is shorter than a block, the input block must be written first.
  const float *readOutputBlock() {
    const float *oldTap = readTap(crossfade_.getOldDelayFrames());
    if (!crossfade_.isActive()) return oldTap;
    const float *newTap = readTap(crossfade_.getNewDelayFrames());
    for (int frame = 0; frame < REVERB_BLOCK_FRAMES; ++frame) {
      crossfadedBlock_[frame] = oldTap[frame] + crossfade_.getProgress(frame) * (newTap[frame] - oldTap[frame]);
    }
    return crossfadedBlock_.data();
  }

  void advanceBlock() {
    writeIndex_ += REVERB_BLOCK_FRAMES;
    if (writeIndex_ == capacity_) writeIndex_ = 0;
    crossfade_.advanceFrames(REVERB_BLOCK_FRAMES);
  }

 private:
  const float *readTap(int delayFrames) {
    const int index = writeIndex_ - delayFrames + (delayFrames > writeIndex_ ? capacity_ : 0);
    // A block that wraps around is completed in the spare samples after the end.
    const int wrappedFrameCount = index + REVERB_BLOCK_FRAMES - capacity_;
    if (wrappedFrameCount > 0) std::copy_n(samples_.begin(), wrappedFrameCount, samples_.begin() + capacity_);
    return &samples_[index];
  }

  int capacity_;
  int writeIndex_ = 0;
  std::vector<float> samples_;
  DelayCrossfade crossfade_;
  std::array<float, REVERB_BLOCK_FRAMES> crossfadedBlock_{};
};

}  // namespace trunkline::effects
