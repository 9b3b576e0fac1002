#pragma once

#include <array>
#include <vector>

#include "effects/reverb/BlockDelayLine.h"
#include "effects/reverb/QuadBlock.h"

namespace trunkline::effects {

// Spreads an impulse into hundreds of echoes within 45 ms, through stages that mix and then delay four channels. It has
// no feedback, so unlike a chain of allpass filters it cannot ring.
class Diffuser {
 public:
  static constexpr int STAGE_COUNT = 5;
  static constexpr float GAIN = 1 << STAGE_COUNT;

  Diffuser() {
    for (const auto &stageDelayFrames : DELAY_FRAMES) {
      for (const int delayFrames : stageDelayFrames) lines_.emplace_back(delayFrames);
    }
  }

  // The result is valid until the next call.
  QuadBlock processBlock(QuadBlock block) {
    for (int stage = 0; stage < STAGE_COUNT; ++stage) block = processStage(block, &lines_[4 * stage]);
    return block;
  }

 private:
  static constexpr int DELAY_FRAMES[STAGE_COUNT][4] = {
      {17, 0, 47, 30}, {79, 113, 3, 41}, {7, 163, 89, 251}, {509, 151, 347, 13}, {23, 1021, 659, 61},
  };

  static QuadBlock processStage(const QuadBlock &input, BlockDelayLine *lines) {
    std::array<float *, 4> lineInputs;
    for (int channel = 0; channel < 4; ++channel) lineInputs[channel] = lines[channel].getInputBlock();
    for (int frame = 0; frame < REVERB_BLOCK_FRAMES; frame += LANE_COUNT) {
      const auto mixed = applyHadamardMatrix(loadChannels(input, frame));
      for (int channel = 0; channel < 4; ++channel) storeLanes(lineInputs[channel] + frame, mixed[channel]);
    }
    QuadBlock output;
    for (int channel = 0; channel < 4; ++channel) {
      output[channel] = lines[channel].readOutputBlock();
      lines[channel].advanceBlock();
    }
    return output;
  }

  std::vector<BlockDelayLine> lines_;
};

}  // namespace trunkline::effects
