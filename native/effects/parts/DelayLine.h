#pragma once

#include <algorithm>
#include <array>
#include <vector>

#include "Float4.h"

namespace trunkline::effects {

// A stereo delay line that is read and then written once per frame.
class DelayLine {
 public:
  explicit DelayLine(int maxDelayFrames) : capacity_(maxDelayFrames + INTERPOLATION_POINT_COUNT) {
    for (std::vector<float> &channel : channels_) channel.resize(capacity_ + INTERPOLATION_POINT_COUNT);
  }

  // `delayFrames` must be in [1, maxDelayFrames].
  StereoFrame readDelayed(int delayFrames) const {
    const int index = getIndex(delayFrames);
    return StereoFrame{channels_[0][index], channels_[1][index], 0, 0};
  }

  // Reads four taps with cubic interpolation: even lanes from the left channel, odd lanes from the right.
  // Each lane of `delayFrames` must be in [2, maxDelayFrames].
  Float4 readInterpolated(Float4 delayFrames) const {
    const Int4 wholeFrames = __builtin_convertvector(delayFrames, Int4);
    const Float4 fraction = delayFrames - __builtin_convertvector(wholeFrames, Float4);
    const auto readPoints = [&](int lane) { return loadLanes(&channels_[lane % 2][getIndex(wholeFrames[lane] + 2)]); };
    const auto [oldest, older, newer, newest] =
        transposeLanes({readPoints(0), readPoints(1), readPoints(2), readPoints(3)});
    // The Catmull-Rom spline from `newer` to `older`.
    const Float4 linear = 0.5f * (older - newest);
    const Float4 cubic = 0.5f * (oldest - newest) + 1.5f * (newer - older);
    const Float4 quadratic = older - newer - linear - cubic;
    return newer + fraction * (linear + fraction * (quadratic + fraction * cubic));
  }

  void pushFrame(StereoFrame frame) {
    storeFrame(writeIndex_, frame);
    // The start is mirrored after the end, so that the points of an interpolation are always contiguous.
    if (writeIndex_ < INTERPOLATION_POINT_COUNT) storeFrame(writeIndex_ + capacity_, frame);
    if (++writeIndex_ == capacity_) writeIndex_ = 0;
  }

  void pushSilence(int64_t frameCount) {
    for (int64_t frame = 0; frame < std::min<int64_t>(frameCount, capacity_); ++frame) pushFrame(StereoFrame{});
  }

 private:
  static constexpr int INTERPOLATION_POINT_COUNT = 4;

  int getIndex(int delayFrames) const {
    const int index = writeIndex_ - delayFrames;
    return index < 0 ? index + capacity_ : index;
  }

  void storeFrame(int index, StereoFrame frame) {
    channels_[0][index] = frame[0];
    channels_[1][index] = frame[1];
  }

  int capacity_;
  int writeIndex_ = 0;
  std::array<std::vector<float>, 2> channels_;
};

}  // namespace trunkline::effects
