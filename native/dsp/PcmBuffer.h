#pragma once

#include <memory>
#include <span>
#include <vector>

#include "FrameRange.h"

namespace trunkline {

// One or two immutable channels of equal length. Copies share the samples, which `owner` keeps alive.
struct PcmBuffer {
  std::vector<std::span<const float>> channels;
  std::shared_ptr<const void> owner;

  size_t getFrameCount() const { return channels.front().size(); }

  // `range` must lie inside the buffer.
  PcmBuffer sliceFrames(FrameRange range) const {
    PcmBuffer slice = *this;
    for (auto &channel : slice.channels) {
      channel = channel.subspan(static_cast<size_t>(range.startFrame), static_cast<size_t>(range.size()));
    }
    return slice;
  }
};

inline PcmBuffer createPcmBuffer(std::vector<std::vector<float>> channels) {
  const auto owner = std::make_shared<const std::vector<std::vector<float>>>(std::move(channels));
  return {{owner->begin(), owner->end()}, owner};
}

}  // namespace trunkline
