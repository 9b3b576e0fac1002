// Four floats in one register. GCC and Clang compile these vector extensions to NEON, SSE or WebAssembly SIMD.
#pragma once

#include <array>
#include <cstdint>
#include <cstring>

#include "../../dsp/StereoBlock.h"

namespace trunkline::effects {

using Float4 = float __attribute__((vector_size(16)));
using Int4 = int32_t __attribute__((vector_size(16)));

inline constexpr size_t LANE_COUNT = 4;
// Added in every feedback path, so that its state never decays to subnormal numbers, which are many times slower.
inline constexpr float SUBNORMAL_GUARD = 1e-18f;

inline Float4 fillLanes(float value) { return Float4{value, value, value, value}; }

// `source` needs no alignment.
inline Float4 loadLanes(const float *source) {
  Float4 lanes;
  std::memcpy(&lanes, source, sizeof lanes);
  return lanes;
}

inline void storeLanes(float *destination, Float4 lanes) { std::memcpy(destination, &lanes, sizeof lanes); }

// Clamps each lane to [-limit, limit].
inline Float4 clampLanes(Float4 lanes, float limit) {
  const Float4 upperLimit = fillLanes(limit);
  const Float4 capped = lanes < upperLimit ? lanes : upperLimit;
  return capped > -upperLimit ? capped : -upperLimit;
}

inline std::array<Float4, LANE_COUNT> transposeLanes(const std::array<Float4, LANE_COUNT> &rows) {
  const Float4 topLeft = __builtin_shufflevector(rows[0], rows[1], 0, 4, 1, 5);
  const Float4 topRight = __builtin_shufflevector(rows[0], rows[1], 2, 6, 3, 7);
  const Float4 bottomLeft = __builtin_shufflevector(rows[2], rows[3], 0, 4, 1, 5);
  const Float4 bottomRight = __builtin_shufflevector(rows[2], rows[3], 2, 6, 3, 7);
  return {
      __builtin_shufflevector(topLeft, bottomLeft, 0, 1, 4, 5),
      __builtin_shufflevector(topLeft, bottomLeft, 2, 3, 6, 7),
      __builtin_shufflevector(topRight, bottomRight, 0, 1, 4, 5),
      __builtin_shufflevector(topRight, bottomRight, 2, 3, 6, 7),
  };
}

// The left sample in lane 0 and the right sample in lane 1. The other lanes are ignored.
using StereoFrame = Float4;

inline StereoFrame readFrame(const StereoBlock &block, size_t frame) {
  return StereoFrame{block.left[frame], block.right[frame], 0, 0};
}

inline void writeFrame(const StereoBlock &block, size_t frame, StereoFrame samples) {
  block.left[frame] = samples[0];
  block.right[frame] = samples[1];
}

inline StereoBlock sliceBlock(const StereoBlock &block, size_t startFrame, size_t frameCount) {
  return {block.left.subspan(startFrame, frameCount), block.right.subspan(startFrame, frameCount)};
}

}  // namespace trunkline::effects
