// Renders processors outside the library's graph, whose offline context allocates the whole result: 21 MB a minute.
#pragma once

#include <sys/mman.h>

#include <array>
#include <memory>
#include <new>
#include <utility>
#include <vector>

#include "../dsp/DenormalGuard.h"
#include "../nodes/Processor.h"

namespace trunkline {

struct OfflineNode {
  std::shared_ptr<Processor> processor;
  // The index of a later node, or the number of nodes for the destination.
  size_t targetIndex;
};

// The pages return to the system on release, whereas malloc can keep a freed chunk in each worker thread's arena.
inline std::shared_ptr<float[]> mapSamples(size_t sampleCount) {
  const size_t byteCount = sampleCount * sizeof(float);
  void *address = mmap(nullptr, byteCount, PROT_READ | PROT_WRITE, MAP_PRIVATE | MAP_ANON, -1, 0);
  if (address == MAP_FAILED) throw std::bad_alloc();
  return {static_cast<float *>(address), [byteCount](float *samples) { munmap(samples, byteCount); }};
}

// Returns the stereo output for the context frames of `range`. The rest of a partial last block is discarded.
inline PcmBuffer renderOfflineNodes(std::span<const OfflineNode> nodes, FrameRange range) {
  const DenormalGuard denormalGuard;
  const auto frameCount = static_cast<size_t>(range.size());
  const auto output = mapSamples(2 * frameCount);
  const std::span left(output.get(), frameCount);
  const std::span right(output.get() + frameCount, frameCount);
  // The sum of the inputs of each node and of the destination: the left channel, then the right.
  std::vector<std::array<float, 2 * MAX_BLOCK_FRAMES>> sums(nodes.size() + 1);

  for (size_t offset = 0; offset < frameCount; offset += MAX_BLOCK_FRAMES) {
    const int64_t frame = range.startFrame + static_cast<int64_t>(offset);
    for (size_t nodeIndex = 0; nodeIndex < nodes.size(); nodeIndex++) {
      const std::span samples(sums[nodeIndex]);
      const std::span target(sums[nodes[nodeIndex].targetIndex]);
      const StereoBlock block{samples.first(MAX_BLOCK_FRAMES), samples.last(MAX_BLOCK_FRAMES), frame};
      nodes[nodeIndex].processor->processBlock(block);
      for (size_t index = 0; index < samples.size(); index++) target[index] += std::exchange(samples[index], 0.0f);
    }
    const size_t blockFrameCount = std::min(MAX_BLOCK_FRAMES, frameCount - offset);
    std::copy_n(sums.back().begin(), blockFrameCount, &left[offset]);
    std::copy_n(sums.back().begin() + MAX_BLOCK_FRAMES, blockFrameCount, &right[offset]);
    sums.back().fill(0);
  }
  return {{left, right}, output};
}

}  // namespace trunkline
