#pragma once

#include <algorithm>
#include <cmath>

#include "Float4.h"
#include "Units.h"

namespace trunkline::effects {

// A second-order filter with trapezoidal integrators. Its responses equal the biquads of src/domain/biquad.ts, but it
// stays quiet while its coefficients change and accurate at low frequencies in single precision.
class StateVariableFilter {
 public:
  void setLowPass(float cutoffHz) {
    setPoles(prewarpFrequency(cutoffHz), BUTTERWORTH_DAMPING);
    setOutputGains({.input = 0, .bandPass = 0, .lowPass = 1});
  }

  // `amount` crossfades from the unfiltered input at 0 to the high-pass at 1.
  void setHighPass(float cutoffHz, float amount = 1) {
    setPoles(prewarpFrequency(cutoffHz), BUTTERWORTH_DAMPING);
    setOutputGains({.input = 1, .bandPass = -amount * damping_, .lowPass = -amount});
  }

  void setPeaking(float frequencyHz, float gainDb, float q) {
    const float rootGain = convertDbToGain(gainDb / 2);
    setPoles(prewarpFrequency(frequencyHz), 1 / (q * rootGain));
    setOutputGains({.input = 1, .bandPass = damping_ * (rootGain * rootGain - 1), .lowPass = 0});
  }

  void setHighShelf(float frequencyHz, float gainDb, float q) {
    const float rootGain = convertDbToGain(gainDb / 2);
    const float gain = rootGain * rootGain;
    setPoles(prewarpFrequency(frequencyHz) * std::sqrt(rootGain), 1 / q);
    setOutputGains({.input = gain, .bandPass = damping_ * (rootGain - gain), .lowPass = 1 - gain});
  }

  StereoFrame processFrame(StereoFrame input) {
    const StereoFrame difference = input - lowPassState_;
    const StereoFrame bandPass = stateGain_ * bandPassState_ + bandPassGain_ * difference;
    const StereoFrame lowPass = lowPassState_ + bandPassGain_ * bandPassState_ + lowPassGain_ * difference;
    bandPassState_ = bandPass + bandPass + (SUBNORMAL_GUARD - bandPassState_);
    lowPassState_ = lowPass + lowPass + (SUBNORMAL_GUARD - lowPassState_);
    return inputMix_ * input + bandPassMix_ * bandPass + lowPassMix_ * lowPass;
  }

  // Returns an upper bound of the time in which the impulse response falls by `decayDb`.
  int getDecayFrameCount(float decayDb) const {
    if (bandPassMix_[0] == 0 && lowPassMix_[0] == 0) return 0;
    const float poleFrequency = std::min(integratorGain_, 1 / integratorGain_);
    const float poleDamping = std::min(damping_ / 2, 1 / damping_);
    const float nepersPerFrame = 2 * poleDamping * poleFrequency / (1 + poleFrequency * poleFrequency);
    return roundToFrame(decayDb * NEPERS_PER_DB / nepersPerFrame);
  }

 private:
  static constexpr float BUTTERWORTH_DAMPING = 1.414213562f;

  struct OutputGains {
    float input;
    float bandPass;
    float lowPass;
  };

  static float prewarpFrequency(float frequencyHz) { return std::tan(convertHzToRadiansPerFrame(frequencyHz) / 2); }

  // `damping` is 1 / Q.
  void setPoles(float integratorGain, float damping) {
    integratorGain_ = integratorGain;
    damping_ = damping;
    stateGain_ = fillLanes(1 / (1 + integratorGain * (integratorGain + damping)));
    bandPassGain_ = integratorGain * stateGain_;
    lowPassGain_ = integratorGain * bandPassGain_;
  }

  void setOutputGains(const OutputGains &gains) {
    inputMix_ = fillLanes(gains.input);
    bandPassMix_ = fillLanes(gains.bandPass);
    lowPassMix_ = fillLanes(gains.lowPass);
  }

  float integratorGain_ = 0;
  float damping_ = 0;
  Float4 stateGain_{};
  Float4 bandPassGain_{};
  Float4 lowPassGain_{};
  Float4 inputMix_{};
  Float4 bandPassMix_{};
  Float4 lowPassMix_{};
  StereoFrame bandPassState_{};
  StereoFrame lowPassState_{};
};

}  // namespace trunkline::effects
