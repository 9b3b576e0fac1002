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
    setResponse(prewarpFrequency(cutoffHz), BUTTERWORTH_DAMPING, {.input = 0, .bandPass = 0, .lowPass = 1});
  }

  // `amount` crossfades from the unfiltered input at 0 to the high-pass at 1.
  void setHighPass(float cutoffHz, float amount = 1) {
    setResponse(prewarpFrequency(cutoffHz), BUTTERWORTH_DAMPING,
                {.input = 1, .bandPass = -amount * BUTTERWORTH_DAMPING, .lowPass = -amount});
  }

  void setPeaking(float frequencyHz, float gainDb, float q) {
    const float gain = convertDbToGain(gainDb);
    const float damping = 1 / (q * std::sqrt(gain));
    setResponse(prewarpFrequency(frequencyHz), damping, {.input = 1, .bandPass = damping * (gain - 1), .lowPass = 0});
  }

  void setHighShelf(float frequencyHz, float gainDb, float q) {
    const float gain = convertDbToGain(gainDb);
    setResponse(prewarpFrequency(frequencyHz) * convertDbToGain(gainDb / 4), 1 / q,
                {.input = gain, .bandPass = (std::sqrt(gain) - gain) / q, .lowPass = 1 - gain});
  }

  StereoFrame processFrame(StereoFrame input) {
    const StereoFrame bandPass = bandPassState_;
    const StereoFrame lowPass = lowPassState_;
    const StereoFrame difference = input - lowPass;
    bandPassState_ = (bandPassFeedback_ * bandPass + SUBNORMAL_GUARD) + firstIntegralGain_ * difference;
    lowPassState_ = (lowPass + firstIntegralGain_ * bandPass) + secondIntegralGain_ * difference;
    return inputGain_ * input + (bandPassStateGain_ * bandPass + lowPassStateGain_ * lowPass);
  }

  void clearState() { bandPassState_ = lowPassState_ = StereoFrame{}; }

  bool isFlat() const { return bandPassStateGain_[0] == 0 && lowPassStateGain_[0] == 0; }

  // Returns an upper bound of the time in which the impulse response falls by `decayDb`.
  int getDecayFrameCount(float decayDb) const { return roundToFrame(decayDb * NEPERS_PER_DB / decayNepersPerFrame_); }

 private:
  static constexpr float BUTTERWORTH_DAMPING = 1.414213562f;

  struct OutputMix {
    float input;
    float bandPass;
    float lowPass;
  };

  static float prewarpFrequency(float frequencyHz) { return std::tan(convertHzToRadiansPerFrame(frequencyHz) / 2); }

  // `frequency` is prewarped, and `damping` is 1 / Q.
  void setResponse(float frequency, float damping, const OutputMix &mix) {
    // Solving the integrators' loop gives, for difference = input - lowPassState:
    //   band-pass output = a1 × bandPassState + a2 × difference
    //   low-pass output = lowPassState + a2 × bandPassState + a3 × difference
    //   next state = 2 × output - state
    // The coefficients below have these substituted, which shortens the dependency chain between frames.
    const float a1 = 1 / (1 + frequency * (frequency + damping));
    const float a2 = frequency * a1;
    const float a3 = frequency * a2;
    const float differenceGain = mix.bandPass * a2 + mix.lowPass * a3;
    bandPassFeedback_ = fillLanes(2 * a1 - 1);
    firstIntegralGain_ = fillLanes(2 * a2);
    secondIntegralGain_ = fillLanes(2 * a3);
    inputGain_ = fillLanes(mix.input + differenceGain);
    bandPassStateGain_ = fillLanes(mix.bandPass * a1 + mix.lowPass * a2);
    lowPassStateGain_ = fillLanes(mix.lowPass - differenceGain);
    decayNepersPerFrame_ = std::min(damping, 2 / damping) * frequency / (1 + frequency * frequency);
  }

  Float4 bandPassFeedback_{};
  Float4 firstIntegralGain_{};
  Float4 secondIntegralGain_{};
  Float4 inputGain_{};
  Float4 bandPassStateGain_{};
  Float4 lowPassStateGain_{};
  StereoFrame bandPassState_{};
  StereoFrame lowPassState_{};
  float decayNepersPerFrame_ = 1;
};

}  // namespace trunkline::effects
