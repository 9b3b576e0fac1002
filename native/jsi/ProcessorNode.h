#pragma once

#include <audioapi/HostObjects/AudioNodeHostObject.h>
#include <audioapi/core/AudioNode.h>

#include <atomic>
#include <thread>

#include "../dsp/DenormalGuard.h"
#include "../nodes/Processor.h"

namespace trunkline {

static_assert(static_cast<size_t>(audioapi::RENDER_QUANTUM_SIZE) <= MAX_BLOCK_FRAMES);

// A node of react-native-audio-api's graph that runs a Processor.
class ProcessorNode final : public audioapi::AudioNode {
 public:
  static audioapi::AudioNodeOptions createOptions() {
    audioapi::AudioNodeOptions options;
    options.channelCount = 2;
    options.channelCountMode = audioapi::ChannelCountMode::EXPLICIT;
    return options;
  }

  ProcessorNode(const std::shared_ptr<audioapi::BaseAudioContext> &context, std::unique_ptr<Processor> processor)
      : AudioNode(context, createOptions()), processor_(std::move(processor)) {
    isInitialized_.store(true, std::memory_order_release);
  }

  // JavaScript thread. Null after releaseProcessor.
  Processor *getProcessor() { return processor_.get(); }

  // JavaScript thread. Frees the buffers and effects now; the library frees the empty node after garbage collection.
  void releaseProcessor() {
    if (!processor_) return;
    while (isProcessorClaimed_.exchange(true, std::memory_order_acquire)) std::this_thread::yield();
    processor_.reset();
  }

 private:
  // A stock node switches off with its last input, but a sampler has none and a recorder must keep running.
  void disable() override {}

  std::shared_ptr<audioapi::DSPAudioBuffer> processNode(const std::shared_ptr<audioapi::DSPAudioBuffer> &buffer,
                                                        int frameCount) override {
    if (isProcessorClaimed_.exchange(true, std::memory_order_acquire)) return buffer;
    const DenormalGuard denormalGuard;
    const auto size = static_cast<size_t>(frameCount);
    // AudioNode::processAudio has set lastRenderedFrame_ to the context frame of this block.
    processor_->processBlock({{buffer->getChannel(0)->begin(), size},
                              {buffer->getChannel(1)->begin(), size},
                              static_cast<int64_t>(lastRenderedFrame_)});
    isProcessorClaimed_.store(false, std::memory_order_release);
    return buffer;
  }

  std::unique_ptr<Processor> processor_;
  // Set by the audio thread during a block, and for good by releaseProcessor. The audio thread never waits for it.
  std::atomic<bool> isProcessorClaimed_{false};
};

struct ProcessorNodeHostObject final : audioapi::AudioNodeHostObject {
  explicit ProcessorNodeHostObject(const std::shared_ptr<ProcessorNode> &node)
      : AudioNodeHostObject(node, ProcessorNode::createOptions()) {}

  ProcessorNode &getNode() const { return static_cast<ProcessorNode &>(*node_); }
};

}  // namespace trunkline
