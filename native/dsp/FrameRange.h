#pragma once

#include <cstdint>

namespace trunkline {

// endFrame is exclusive.
struct FrameRange {
  int64_t startFrame = 0;
  int64_t endFrame = 0;

  int64_t size() const { return endFrame - startFrame; }
};

}  // namespace trunkline
