#pragma once

#include <array>

#include "../parts/Float4.h"

namespace trunkline::effects {

// The reverb works on blocks of this length, whatever the length of the graph's blocks.
inline constexpr int REVERB_BLOCK_FRAMES = 128;
// A loop over a block advances by LANE_COUNT frames per step.
inline constexpr float BLOCK_FRACTION_PER_STEP = static_cast<float>(LANE_COUNT) / REVERB_BLOCK_FRAMES;

inline constexpr size_t QUAD_CHANNEL_COUNT = 4;

// Four channels of REVERB_BLOCK_FRAMES samples.
using QuadBlock = std::array<const float *, QUAD_CHANNEL_COUNT>;

// An orthogonal mix in which every input reaches every output. It is not normalized: its gain is 2.
inline std::array<Float4, 4> applyHadamardMatrix(const std::array<Float4, 4> &inputs) {
  const auto &[a, b, c, d] = inputs;
  return {(a + b) + (c + d), (a - b) + (c - d), (a + b) - (c + d), (a - b) - (c - d)};
}

// Returns four frames of each channel.
inline std::array<Float4, 4> loadChannels(const QuadBlock &block, int frame) {
  return {loadLanes(block[0] + frame), loadLanes(block[1] + frame), loadLanes(block[2] + frame),
          loadLanes(block[3] + frame)};
}

}  // namespace trunkline::effects
