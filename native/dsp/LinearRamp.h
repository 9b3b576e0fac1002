#pragma once

namespace trunkline {

// 5.8 ms, which is long enough to hide a cut in a full-scale bass note.
inline constexpr int DECLICK_FRAMES = 256;

class LinearRamp {
 public:
  explicit LinearRamp(float value) : target_(value) {}

  float getValue() const { return target_ - step_ * static_cast<float>(remainingFrames_); }
  float getTarget() const { return target_; }
  bool isSettled() const { return remainingFrames_ == 0; }

  // A frameCount of 0 jumps to the target.
  void setTarget(float target, int frameCount) {
    step_ = frameCount > 0 ? (target - getValue()) / static_cast<float>(frameCount) : 0;
    target_ = target;
    remainingFrames_ = frameCount;
  }

  // Advances by one frame and returns the new value.
  float advanceFrame() {
    if (remainingFrames_ > 0) remainingFrames_--;
    return getValue();
  }

 private:
  float target_;
  float step_ = 0;
  int remainingFrames_ = 0;
};

}  // namespace trunkline
