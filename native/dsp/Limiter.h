#pragma once

#include <array>
#include <cmath>

#include "Meter.h"
#include "SlidingMaximum.h"
#include "StereoBlock.h"

namespace trunkline {

// A stereo-linked lookahead limiter. Below the ceiling it is a pure delay. "Reduction" is 1 minus the gain.
class Limiter {
 public:
  static constexpr int LATENCY_FRAMES = 128;
  // The largest 16-bit value at or below -0.3 dBFS, whether full scale is taken as 32,767 or as 32,768.
  static constexpr float CEILING = 31654.0f / 32768;

  // Control thread.
  float takeGainReductionDb() { return 20 * std::log10(1 / std::max(1 - meter_.takeMaximum(), MIN_REDUCTION)); }

  // Audio thread.
  void processBlock(const StereoBlock &block) {
    float maxReduction = 0;
    for (size_t index = 0; index < block.size(); index++) {
      const float left = std::isfinite(block.left[index]) ? block.left[index] : 0;
      const float right = std::isfinite(block.right[index]) ? block.right[index] : 0;
      updateEnvelope(std::max(std::fabs(left), std::fabs(right)));

      // Each envelope value in this mean covers the delayed frame, so the mean covers it too.
      const auto reduction = static_cast<float>(envelopeSum_ / LATENCY_FRAMES);
      DelayedFrame &delayed = delayLine_[delayIndex_++ % LATENCY_FRAMES];
      // The clamp only removes rounding error.
      block.left[index] = std::clamp(delayed.left * (1 - reduction), -CEILING, CEILING);
      block.right[index] = std::clamp(delayed.right * (1 - reduction), -CEILING, CEILING);

      envelopeSum_ += static_cast<double>(envelope_) - delayed.envelope;
      delayed = {left, right, envelope_};
      maxReduction = std::max(maxReduction, reduction);
    }
    meter_.reportValue(maxReduction);
  }

 private:
  // 36 ms is a whole period at 28 Hz, so the gain does not follow the waveform of an 808.
  static constexpr uint32_t HOLD_FRAMES = 1600;
  static constexpr float RELEASE_SECONDS = 0.06f;
  static constexpr float RELEASE_COEFFICIENT = 1 - 1 / (RELEASE_SECONDS * SAMPLE_RATE);
  static constexpr float MIN_REDUCTION = 1e-6f;

  struct DelayedFrame {
    float left;
    float right;
    float envelope;
  };

  void updateEnvelope(float peak) {
    const float heldReduction = hold_.pushValue(peak > CEILING ? 1 - CEILING / peak : 0);
    envelope_ = std::max(heldReduction, envelope_ * RELEASE_COEFFICIENT);
    if (envelope_ < MIN_REDUCTION) envelope_ = 0;
  }

  SlidingMaximum<HOLD_FRAMES> hold_;
  float envelope_ = 0;
  std::array<DelayedFrame, LATENCY_FRAMES> delayLine_{};
  unsigned delayIndex_ = 0;
  // Exact: a double holds any sum of 128 floats in [MIN_REDUCTION, 1] without rounding.
  double envelopeSum_ = 0;
  Meter meter_;
};

}  // namespace trunkline
