#pragma once

#include <algorithm>
#include <bit>
#include <cstddef>
#include <cstdint>
#include <span>

namespace trunkline {

inline constexpr int SAMPLE_RATE = 44100;
inline constexpr size_t MAX_BLOCK_FRAMES = 128;
// -120 dBFS.
inline constexpr float SILENCE_THRESHOLD = 1e-6f;

// Two channels of equal length, at most MAX_BLOCK_FRAMES, that a processor changes in place.
struct StereoBlock {
  std::span<float> left;
  std::span<float> right;
  // The graph's clock at the first frame.
  int64_t contextFrame = 0;

  size_t size() const { return left.size(); }
};

inline float measurePeak(std::span<const float> samples) {
  // Non-negative floats are ordered like their bit patterns, and an integer maximum vectorizes without -ffast-math.
  int32_t peakBits = 0;
  for (const float sample : samples) peakBits = std::max(peakBits, std::bit_cast<int32_t>(sample) & INT32_MAX);
  return std::bit_cast<float>(peakBits);
}

inline bool isSilent(const StereoBlock &block) {
  return measurePeak(block.left) < SILENCE_THRESHOLD && measurePeak(block.right) < SILENCE_THRESHOLD;
}

}  // namespace trunkline
