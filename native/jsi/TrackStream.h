#pragma once

#include <array>
#include <atomic>
#include <memory>
#include <stdexcept>

#include "../dsp/DenormalGuard.h"
#include "../files/WavFileWriter.h"
#include "../nodes/TrackProcessor.h"
#include "JsiValues.h"

namespace trunkline {

// A track outside any audio context. An offline context allocates its whole result and keeps seven threads until
// garbage collection, so with one context for each stem, memory would grow with the number of stems.
struct TrackStreamHostObject final : jsi::HostObject {
  // JavaScript thread. Null after it is released or moved to streamToWav.
  std::unique_ptr<Processor> processor = std::make_unique<TrackProcessor>();
  const std::shared_ptr<std::atomic<int64_t>> currentFrame = std::make_shared<std::atomic<int64_t>>(0);
};

// Renders one block at a time into a stereo file, advancing currentFrame to frameCount. Returns the unclipped peak.
inline float streamToWav(Processor &processor, int64_t frameCount, const std::string &path,
                         std::atomic<int64_t> &currentFrame, const std::atomic<bool> &isCancelled) {
  const DenormalGuard denormalGuard;
  WavFileWriter writer(path, 2);
  float peak = 0;
  while (currentFrame < frameCount && !writer.getFailure()) {
    if (isCancelled) throw std::runtime_error("The render was cancelled");
    const size_t blockFrames = std::min(MAX_BLOCK_FRAMES, static_cast<size_t>(frameCount - currentFrame));
    std::array<float, MAX_BLOCK_FRAMES> left{};
    std::array<float, MAX_BLOCK_FRAMES> right{};
    const StereoBlock block{{left.data(), blockFrames}, {right.data(), blockFrames}, currentFrame};
    processor.processBlock(block);
    peak = std::max({peak, measurePeak(block.left), measurePeak(block.right)});
    writer.appendSamples(interleaveAsInt16({{block.left, block.right}, nullptr}, 1));
    currentFrame += static_cast<int64_t>(blockFrames);
  }
  if (const Failure failure = writer.closeFile()) throw std::runtime_error(*failure);
  return peak;
}

}  // namespace trunkline
