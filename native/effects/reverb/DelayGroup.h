#pragma once

#include <array>
#include <cmath>
#include <utility>
#include <vector>

#include "../parts/Units.h"
#include "BlockDelayLine.h"
#include "QuadBlock.h"

namespace trunkline::effects {

struct Room {
  // Scales the delay lengths; at most 1.
  float scale = 1;
  float decayNepersPerFrame = 0;
  // From 0, where all frequencies decay alike, to 1.
  float damping = 0;

  bool operator==(const Room &) const = default;
};

// Four delay lines of the network, each followed by the low-pass filter that sets its decay.
class DelayGroup {
 public:
  explicit DelayGroup(Float4 maxDelayFrames) : maxDelayFrames_(maxDelayFrames) {
    for (size_t line = 0; line < LANE_COUNT; ++line) lines_.emplace_back(roundToFrame(maxDelayFrames[line]));
  }

  BlockDelayLine &getLine(size_t index) { return lines_[index]; }

  // `gain` is applied in addition to the decay.
  void setRoom(const Room &room, float gain) {
    for (size_t line = 0; line < LANE_COUNT; ++line) {
      const float delayFrames = maxDelayFrames_[line] * room.scale;
      const float lossNepers = delayFrames * room.decayNepersPerFrame;
      lines_[line].setDelay(roundToFrame(delayFrames));
      targetPoles_[line] = getDampingPole(lossNepers, room.damping);
      targetGains_[line] = gain * std::exp(-lossNepers) * (1 - targetPoles_[line]);
    }
  }

  void finishTransition() {
    for (BlockDelayLine &line : lines_) line.finishCrossfade();
    poles_ = targetPoles_;
    gains_ = targetGains_;
  }

  // Returns the outputs of the lines, filtered and mixed with a gain of 2.
  QuadBlock readBlock() {
    const QuadBlock delayed = {lines_[0].readOutputBlock(), lines_[1].readOutputBlock(), lines_[2].readOutputBlock(),
                               lines_[3].readOutputBlock()};
    const Float4 poleSteps = (targetPoles_ - poles_) * BLOCK_FRACTION_PER_STEP;
    const Float4 gainSteps = (targetGains_ - gains_) * BLOCK_FRACTION_PER_STEP;
    Float4 poles = std::exchange(poles_, targetPoles_);
    Float4 gains = std::exchange(gains_, targetGains_);
    Float4 states = states_ + SUBNORMAL_GUARD;
    for (int frame = 0; frame < REVERB_BLOCK_FRAMES; frame += LANE_COUNT) {
      // A recursive filter cannot be vectorized over frames, so it runs with one line in each lane.
      auto frames = transposeLanes(loadChannels(delayed, frame));
      // Advancing the state by two frames in one step halves the dependency chain, which limits this loop's speed.
      for (size_t index = 0; index < frames.size(); index += 2) {
        const Float4 first = gains * frames[index];
        const Float4 second = gains * frames[index + 1] + poles * first;
        frames[index] = poles * states + first;
        frames[index + 1] = states = (poles * poles) * states + second;
      }
      const auto mixed = applyHadamardMatrix(transposeLanes(frames));
      for (size_t line = 0; line < LANE_COUNT; ++line) storeLanes(&output_[line][frame], mixed[line]);
      poles += poleSteps;
      gains += gainSteps;
    }
    states_ = states;
    return {output_[0], output_[1], output_[2], output_[3]};
  }

 private:
  // At full damping, this frequency decays in half the decay time.
  static constexpr float FULL_DAMPING_HZ = 2500;

  // Returns the pole whose filter adds a loss of `lossNepers` × (frequency × damping / FULL_DAMPING_HZ)².
  static float getDampingPole(float lossNepers, float damping) {
    const float framesPerRadian = damping / convertHzToRadiansPerFrame(FULL_DAMPING_HZ);
    const float curvature = 4 * lossNepers * framesPerRadian * framesPerRadian;
    return curvature / (curvature + 1 + std::sqrt(2 * curvature + 1));
  }

  Float4 maxDelayFrames_;
  Float4 poles_{};
  Float4 gains_{};
  Float4 targetPoles_{};
  Float4 targetGains_{};
  Float4 states_{};
  alignas(Float4) float output_[LANE_COUNT][REVERB_BLOCK_FRAMES]{};
  std::vector<BlockDelayLine> lines_;
};

}  // namespace trunkline::effects
