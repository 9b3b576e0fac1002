#pragma once

#include <algorithm>
#include <cmath>

#include "../dsp/Meter.h"
#include "Effect.h"
#include "parts/Units.h"

namespace trunkline::effects {

// A stereo-linked feed-forward compressor: peak detector with hold and release → soft knee → attack.
class Compressor final : public Effect {
 public:
  enum Parameter { THRESHOLD_DB, RATIO, ATTACK_MS, RELEASE_MS, MAKEUP_DB, PARAMETER_COUNT };
  static constexpr ParameterSpec PARAMETER_SPECS[] = {
      {-60, 0}, {1, 20, Smoothing::LOGARITHMIC}, {0.1f, 100, Smoothing::LOGARITHMIC}, {10, 1000}, {0, 24},
  };

  void setParameters(const ParameterValues &values) override {
    thresholdDb_ = values[THRESHOLD_DB];
    slope_ = 1 - 1 / values[RATIO];
    attackPole_ = std::exp(-1 / convertMsToFrames(values[ATTACK_MS]));
    releasePole_ = std::exp(-1 / convertMsToFrames(values[RELEASE_MS]));
    makeupDb_ = values[MAKEUP_DB];
  }

  void resumeAt(int64_t /*songFrame*/, int64_t skippedFrameCount) override {
    const int64_t heldFrameCount = std::min<int64_t>(skippedFrameCount, remainingHoldFrameCount_);
    remainingHoldFrameCount_ -= static_cast<int>(heldFrameCount);
    peak_ *= std::pow(releasePole_, static_cast<float>(skippedFrameCount - heldFrameCount));
    approachReduction(std::pow(attackPole_, static_cast<float>(skippedFrameCount)));
  }

  void processBlock(const StereoBlock &block, int64_t /*songFrame*/) override {
    float maxReductionDb = 0;
    for (size_t frame = 0; frame < block.size(); ++frame) {
      detectPeak(std::max(std::abs(block.left[frame]), std::abs(block.right[frame])));
      approachReduction(attackPole_);
      maxReductionDb = std::max(maxReductionDb, reductionDb_);
      const float gain = convertDbToGain(makeupDb_ - reductionDb_);
      block.left[frame] *= gain;
      block.right[frame] *= gain;
    }
    reductionMeter_.reportValue(maxReductionDb);
  }

  int getTailFrameCount() const override { return 0; }

  float readGainReductionDb() override { return reductionMeter_.takeMaximum(); }

 private:
  static constexpr float KNEE_WIDTH_DB = 4;
  // Half a period of 30 Hz. Holding a peak until the next one keeps the gain from following, and distorting, an 808.
  static constexpr int HOLD_FRAME_COUNT = SAMPLE_RATE / 60;
  // A level this close to the held peak restarts the hold.
  static constexpr float HOLD_RESTART_RATIO = 0.99f;

  void detectPeak(float level) {
    if (level > peak_ * HOLD_RESTART_RATIO) {
      remainingHoldFrameCount_ = HOLD_FRAME_COUNT;
    } else if (remainingHoldFrameCount_ > 0) {
      --remainingHoldFrameCount_;
    } else {
      peak_ *= releasePole_;
    }
    peak_ = std::max({peak_, level, SILENCE_THRESHOLD});
  }

  float getStaticReductionDb(float levelDb) const {
    const float overshootDb = levelDb - thresholdDb_;
    if (overshootDb >= KNEE_WIDTH_DB / 2) return slope_ * overshootDb;
    const float kneeDepthDb = std::max(0.0f, overshootDb + KNEE_WIDTH_DB / 2);
    return slope_ * kneeDepthDb * kneeDepthDb / (2 * KNEE_WIDTH_DB);
  }

  // `attackPole` slows only a rising reduction: a falling one already follows the detector's release. The part that
  // keeps an onset below full scale is immediate, or the makeup gain would make the master limiter dip the whole mix.
  void approachReduction(float attackPole) {
    const float peakDb = convertGainToDb(std::max(peak_, SILENCE_THRESHOLD));
    const float targetDb = getStaticReductionDb(peakDb);
    const float smoothedDb = attackPole * reductionDb_ + (1 - attackPole) * targetDb;
    reductionDb_ = std::min(targetDb, std::max(smoothedDb, peakDb + makeupDb_));
  }

  float thresholdDb_ = 0;
  // The gain reduction for each dB above the threshold.
  float slope_ = 0;
  float attackPole_ = 0;
  float releasePole_ = 0;
  float makeupDb_ = 0;

  float peak_ = 0;
  int remainingHoldFrameCount_ = 0;
  float reductionDb_ = 0;
  Meter reductionMeter_;
};

}  // namespace trunkline::effects
