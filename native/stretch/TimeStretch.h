#pragma once

#include <cstddef>
#include <functional>
#include <optional>
#include <span>
#include <vector>

namespace trunkline {

struct StretchInput {
  // One or two 44,100 Hz channels of equal, non-zero length.
  std::vector<std::span<const float>> channels;
  size_t outputFrameCount;
  // Whether the last frame continues into the first, so that the output must repeat seamlessly too.
  bool isLoop;
};

// Returns `input.channels` at `input.outputFrameCount` frames with the pitch unchanged, or nullopt as soon as
// `isCancelled` returns true.
std::optional<std::vector<std::vector<float>>> stretchAudio(const StretchInput &input,
                                                            const std::function<bool()> &isCancelled);

}  // namespace trunkline
