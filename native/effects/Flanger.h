#pragma once

#include <cmath>

#include "Effect.h"
#include "parts/DelayLine.h"
#include "parts/FeedbackTail.h"
#include "parts/Lfo.h"
#include "parts/OnePoleFilter.h"
#include "parts/Units.h"

namespace trunkline::effects {

// A swept comb filter with positive or negative feedback.
class Flanger final : public Effect {
 public:
  enum Parameter { RATE_HZ, DEPTH, DELAY_MS, FEEDBACK, MIX, PARAMETER_COUNT };
  static constexpr ParameterSpec PARAMETER_SPECS[] = {{0.05f, 5}, {0, 1}, {0.5f, 5}, {-0.9f, 0.9f}, {0, 1}};

  Flanger() { crossover_.setCutoff(CROSSOVER_HZ); }

  void setParameters(const ParameterValues &values) override {
    lfo_.setRate(values[RATE_HZ]);
    sweepAmount_ = values[DEPTH] * MAX_SWEEP_AMOUNT;
    centerDelayFrames_ = convertMsToFrames(values[DELAY_MS]);
    feedback_ = values[FEEDBACK];
    mix_ = convertMixToGains(values[MIX]);
    // Cancels the power that the feedback adds.
    mix_.wet *= std::sqrt(1 - feedback_ * feedback_);
  }

  void resumeAt(int64_t songFrame, int64_t /*skippedFrameCount*/) override { lfo_.seekToFrame(songFrame); }

  void processBlock(const StereoBlock &block, int64_t /*songFrame*/) override {
    const auto sines = lfo_.generateSines(block.size(), CHANNEL_PHASES);
    for (size_t frame = 0; frame < block.size(); ++frame) {
      const StereoFrame input = readFrame(block, frame);
      const StereoFrame highBand = crossover_.processHighPass(input);
      // Squaring makes the sweep nearly exponential, so the notches move evenly in pitch.
      const Float4 sweep = 1.0f + sweepAmount_ * sines[frame];
      const StereoFrame delayed = delayLine_.readInterpolated(centerDelayFrames_ * sweep * sweep);
      delayLine_.pushFrame(highBand + feedback_ * delayed + SUBNORMAL_GUARD);
      writeFrame(block, frame, input + (mix_.dry - 1) * highBand + mix_.wet * delayed);
    }
  }

  int getTailFrameCount() const override {
    return getFeedbackTailFrameCount(centerDelayFrames_ * MAX_DELAY_RATIO, feedback_);
  }

 private:
  static constexpr Float4 CHANNEL_PHASES = {0, 0.125f, 0, 0};
  static constexpr float MAX_SWEEP_AMOUNT = 0.6f;
  static constexpr float MAX_DELAY_RATIO = (1 + MAX_SWEEP_AMOUNT) * (1 + MAX_SWEEP_AMOUNT);
  // The sub bass bypasses the comb, whose peak at 0 Hz would boost it.
  static constexpr float CROSSOVER_HZ = 120;

  float sweepAmount_ = 0;
  float centerDelayFrames_ = 0;
  float feedback_ = 0;
  MixGains mix_;
  Lfo lfo_;
  OnePoleFilter crossover_;
  DelayLine delayLine_{roundToFrame(convertMsToFrames(PARAMETER_SPECS[DELAY_MS].max) * MAX_DELAY_RATIO) + 1};
};

}  // namespace trunkline::effects
