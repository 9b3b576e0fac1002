#pragma once

#include <array>
#include <vector>

#include "BlockDelayLine.h"
#include "QuadBlock.h"

namespace trunkline::effects {

// Spreads an impulse into two thousand echoes, through stages that mix and then delay four channels. The echoes last
// about one pass of the FeedbackNetwork, so they fill the gaps between its first reflections. There is no feedback, so
// unlike a chain of allpass filters it cannot ring.
class Diffuser {
 public:
  static constexpr size_t STAGE_COUNT = 6;
  // Each stage's mix, and the mix after the last stage, has a gain of 2.
  static constexpr float GAIN = 2 << STAGE_COUNT;

  Diffuser() {
    for (const int delayFrames : MAX_DELAY_FRAMES) lines_.emplace_back(delayFrames);
  }

  // `scale` is at most 1.
  void setScale(float scale) {
    if (scale == scale_) return;
    scale_ = scale;
    for (size_t line = 0; line < lines_.size(); ++line) {
      lines_[line].setDelay(static_cast<int>(static_cast<float>(MAX_DELAY_FRAMES[line]) * scale));
    }
  }

  void finishCrossfade() {
    for (BlockDelayLine &line : lines_) line.finishCrossfade();
  }

  // The result is valid until the next call.
  QuadBlock processBlock(QuadBlock block) {
    for (size_t stage = 0; stage < STAGE_COUNT; ++stage) {
      BlockDelayLine *lines = &lines_[QUAD_CHANNEL_COUNT * stage];
      mixChannels(block, {lines[0].getInputBlock(), lines[1].getInputBlock(), lines[2].getInputBlock(),
                          lines[3].getInputBlock()});
      for (size_t channel = 0; channel < QUAD_CHANNEL_COUNT; ++channel) {
        block[channel] = lines[channel].readOutputBlock();
        lines[channel].advanceBlock();
      }
    }
    mixChannels(block, {output_[0], output_[1], output_[2], output_[3]});
    return {output_[0], output_[1], output_[2], output_[3]};
  }

 private:
  static constexpr int MAX_DELAY_FRAMES[STAGE_COUNT * QUAD_CHANNEL_COUNT] = {
      17,   0,   47,   30,   // Stage 1
      79,   113, 3,    41,   // Stage 2
      7,    163, 89,   239,  // Stage 3
      467,  151, 331,  13,   // Stage 4
      283,  929, 19,   617,  // Stage 5
      1187, 5,   1741, 557,  // Stage 6
  };

  static void mixChannels(const QuadBlock input, const std::array<float *, QUAD_CHANNEL_COUNT> output) {
    for (int frame = 0; frame < REVERB_BLOCK_FRAMES; frame += LANE_COUNT) {
      const auto mixed = applyHadamardMatrix(loadChannels(input, frame));
      for (size_t channel = 0; channel < QUAD_CHANNEL_COUNT; ++channel)
        storeLanes(output[channel] + frame, mixed[channel]);
    }
  }

  float scale_ = 1;
  std::vector<BlockDelayLine> lines_;
  alignas(Float4) float output_[QUAD_CHANNEL_COUNT][REVERB_BLOCK_FRAMES]{};
};

}  // namespace trunkline::effects
