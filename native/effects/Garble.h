#pragma once

#include <algorithm>

#include "Effect.h"
#include "parts/Lfo.h"
#include "parts/Units.h"

namespace trunkline::effects {

// Sample-rate reduction, then amplitude modulation at any rate from a slow chop to a ring modulator's.
class Garble final : public Effect {
 public:
  // SYNC is the modulator's period in frames, or 0 to use RATE_HZ.
  enum Parameter { SYNC, RATE_HZ, SHAPE, DEPTH, SAMPLE_RATE_HZ, PARAMETER_COUNT };
  static constexpr ParameterSpec PARAMETER_SPECS[] = {
      {0, SAMPLE_RATE, Smoothing::NONE},           {1, 2000, Smoothing::LOGARITHMIC}, {0, 1}, {0, 1},
      {1000, SAMPLE_RATE, Smoothing::LOGARITHMIC},
  };

  void setParameters(const ParameterValues &values) override {
    isSynced_ = values[SYNC] >= SAMPLE_RATE / PARAMETER_SPECS[RATE_HZ].max;
    const float rateHz = isSynced_ ? SAMPLE_RATE / values[SYNC] : values[RATE_HZ];
    lfo_.setRate(rateHz);
    const float squareSteepness = 2 / (convertHzToRadiansPerFrame(rateHz) * convertMsToFrames(SQUARE_EDGE_MS));
    targetSteepness_ = std::pow(std::max(MIN_SQUARE_STEEPNESS, squareSteepness), values[SHAPE]);
    depth_ = values[DEPTH];
    reducedRateHz_ = static_cast<int>(values[SAMPLE_RATE_HZ]);
  }

  void resumeAt(int64_t songFrame, int64_t /*skippedFrameCount*/) override {
    lfo_.seekToFrame(songFrame);
    steepness_ = targetSteepness_;
    holdPhase_ = static_cast<int>((songFrame % SAMPLE_RATE + SAMPLE_RATE) * reducedRateHz_ % SAMPLE_RATE);
  }

  void processBlock(const StereoBlock &block, int64_t songFrame) override {
    // After a seek, a loop wrap or a tempo change, a synced modulator slides back onto the beat.
    const bool followsSong = isSynced_ && songFrame == nextSongFrame_;
    nextSongFrame_ = songFrame;
    for (size_t frame = 0; frame < block.size(); ++frame, ++nextSongFrame_) {
      if (followsSong) lfo_.approachFrame(nextSongFrame_, PHASE_SLEW_FRAME_COUNT);
      steepness_ += (targetSteepness_ - steepness_) / SHAPE_SLEW_FRAME_COUNT;
      const Float4 modulator = clampLanes(steepness_ * lfo_.getSines(), 1);
      lfo_.advancePhase();
      writeFrame(block, frame, reduceSampleRate(readFrame(block, frame)) * (1.0f - 0.5f * depth_ * (1.0f - modulator)));
    }
  }

  int getTailFrameCount() const override { return SAMPLE_RATE / reducedRateHz_ + 1; }

 private:
  // SHAPE turns the sine into a square by amplifying and clipping it. Edges of this length do not click on an 808.
  static constexpr float SQUARE_EDGE_MS = 3;
  static constexpr float MIN_SQUARE_STEEPNESS = 4;
  static constexpr int SHAPE_SLEW_FRAME_COUNT = 64;
  static constexpr int PHASE_SLEW_FRAME_COUNT = 2048;

  // A sample-and-hold without an anti-aliasing filter: the aliases are the intended sound.
  StereoFrame reduceSampleRate(StereoFrame input) {
    holdPhase_ += reducedRateHz_;
    if (holdPhase_ >= SAMPLE_RATE) {
      holdPhase_ -= SAMPLE_RATE;
      heldFrame_ = input;
    }
    return heldFrame_;
  }

  bool isSynced_ = false;
  float targetSteepness_ = 1;
  float depth_ = 0;
  int reducedRateHz_ = SAMPLE_RATE;

  Lfo lfo_;
  float steepness_ = 1;
  int64_t nextSongFrame_ = 0;
  int holdPhase_ = 0;
  StereoFrame heldFrame_{};
};

}  // namespace trunkline::effects
