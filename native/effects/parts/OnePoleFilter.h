#pragma once

#include <cmath>

#include "Float4.h"
#include "Units.h"

namespace trunkline::effects {

// A 6 dB per octave filter. Its gain never exceeds 1, so it is safe inside a feedback loop.
class OnePoleFilter {
 public:
  void setCutoff(float cutoffHz) { pole_ = std::exp(-convertHzToRadiansPerFrame(cutoffHz)); }

  StereoFrame processLowPass(StereoFrame input) {
    state_ = pole_ * state_ + (1 - pole_) * (input + SUBNORMAL_GUARD);
    return state_;
  }

  StereoFrame processHighPass(StereoFrame input) {
    const StereoFrame previousState = state_;
    // The mean of two low-pass outputs is zero at the Nyquist frequency, which gives the passband unity gain.
    return input - 0.5f * (previousState + processLowPass(input));
  }

 private:
  float pole_ = 0;
  StereoFrame state_{};
};

}  // namespace trunkline::effects
