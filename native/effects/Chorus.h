#pragma once

#include "Effect.h"
#include "parts/DelayLine.h"
#include "parts/Lfo.h"
#include "parts/OnePoleFilter.h"
#include "parts/Units.h"

namespace trunkline::effects {

// Four modulated voices, two per channel, a quarter of an LFO cycle apart. The sub bass passes through unchanged, so
// that it stays in tune and in phase on a mono speaker.
class Chorus final : public Effect {
 public:
  enum Parameter { RATE_HZ, DEPTH, WIDTH, MIX, PARAMETER_COUNT };
  static constexpr ParameterSpec PARAMETER_SPECS[] = {{0.1f, 5}, {0, 1}, {0, 1}, {0, 1}};

  Chorus() { crossover_.setCutoff(CROSSOVER_HZ); }

  void setParameters(const ParameterValues &values) override {
    lfo_.setRate(values[RATE_HZ]);
    // The detuning is proportional to sweep × rate, so a faster LFO gets a shorter sweep.
    sweepFrames_ = values[DEPTH] * convertMsToFrames(MAX_SWEEP_MS) / (1 + values[RATE_HZ]);
    width_ = values[WIDTH];
    mix_ = convertMixToGains(values[MIX]);
  }

  void resumeAt(int64_t songFrame, int64_t /*skippedFrameCount*/) override { lfo_.seekToFrame(songFrame); }

  void processBlock(const StereoBlock &block, int64_t /*songFrame*/) override {
    const auto sines = lfo_.generateSines(block.size(), VOICE_PHASES);
    for (size_t frame = 0; frame < block.size(); ++frame) {
      const StereoFrame input = readFrame(block, frame);
      const StereoFrame highBand = crossover_.processHighPass(input);
      const Float4 delayFrames = VOICE_DELAYS_MS * convertMsToFrames(1) + sweepFrames_ * sines[frame];
      const StereoFrame wet = mixVoices(delayLine_.readInterpolated(delayFrames));
      delayLine_.pushFrame(highBand);
      writeFrame(block, frame, input + (mix_.dry - 1) * highBand + mix_.wet * wet);
    }
  }

  int getTailFrameCount() const override { return roundToFrame(convertMsToFrames(MAX_DELAY_MS + CROSSOVER_TAIL_MS)); }

 private:
  // Lanes: left, right, left, right.
  static constexpr Float4 VOICE_DELAYS_MS = {11.3f, 13.1f, 21.7f, 18.9f};
  static constexpr Float4 VOICE_PHASES = {0, 0.25f, 0.5f, 0.75f};
  // Unequal, so that the two voices of a channel never cancel; their powers sum to 1.
  static constexpr Float4 VOICE_GAINS = {0.85f, 0.85f, 0.527f, 0.527f};
  static constexpr float MAX_SWEEP_MS = 7;
  static constexpr float MAX_DELAY_MS = 30;
  static constexpr float CROSSOVER_HZ = 140;
  static constexpr float CROSSOVER_TAIL_MS = 15;

  StereoFrame mixVoices(Float4 voices) const {
    const Float4 scaled = voices * VOICE_GAINS;
    const float left = scaled[0] + scaled[2];
    const float right = scaled[1] + scaled[3];
    const float mid = 0.5f * (left + right);
    const float side = 0.5f * (left - right) * width_;
    return StereoFrame{mid + side, mid - side, 0, 0};
  }

  float sweepFrames_ = 0;
  float width_ = 0;
  MixGains mix_;
  Lfo lfo_;
  OnePoleFilter crossover_;
  DelayLine delayLine_{roundToFrame(convertMsToFrames(MAX_DELAY_MS))};
};

}  // namespace trunkline::effects
