#pragma once

#include <cmath>
#include <span>

#include "Effect.h"

namespace trunkline::effects {

// The length of every parameter ramp and slot fade: 20 ms.
inline constexpr int TRANSITION_FRAME_COUNT = SAMPLE_RATE / 50;

class SmoothedParameters {
 public:
  SmoothedParameters(std::span<const ParameterSpec> specs, const ParameterValues &values)
      : specs_(specs), values_(values), targets_(values) {}

  const ParameterValues &getValues() const { return values_; }
  bool isSmoothing() const { return remainingFrameCount_ > 0; }

  void setTargets(const ParameterValues &targets) {
    if (targets == targets_) return;
    startValues_ = values_;
    targets_ = targets;
    remainingFrameCount_ = TRANSITION_FRAME_COUNT;
  }

  void jumpToTargets() {
    values_ = targets_;
    remainingFrameCount_ = 0;
  }

  void advanceFrame() {
    if (remainingFrameCount_ <= 1) return jumpToTargets();
    const float progress = 1 - static_cast<float>(--remainingFrameCount_) / TRANSITION_FRAME_COUNT;
    // Smoothstep: the corners of a linear ramp are audible on a bass note.
    const float fraction = progress * progress * (3 - 2 * progress);
    for (size_t index = 0; index < specs_.size(); ++index) {
      values_[index] = interpolateValue(startValues_[index], targets_[index], fraction, specs_[index].smoothing);
    }
  }

 private:
  static float interpolateValue(float start, float target, float fraction, Smoothing smoothing) {
    if (start == target || smoothing == Smoothing::NONE) return target;
    if (smoothing == Smoothing::LOGARITHMIC) return start * std::pow(target / start, fraction);
    return start + (target - start) * fraction;
  }

  std::span<const ParameterSpec> specs_;
  ParameterValues values_;
  ParameterValues startValues_{};
  ParameterValues targets_;
  int remainingFrameCount_ = 0;
};

}  // namespace trunkline::effects
