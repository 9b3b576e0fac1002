#pragma once

#include <algorithm>
#include <cstdint>
#include <future>
#include <utility>
#include <vector>

#include "ChannelResampler.h"

namespace trunkline::importing {

// Converts a stream of interleaved frames to 16-bit mono or stereo at 44,100 Hz. Each channel is resampled on its
// own thread, while the caller writes the previous batch and decodes the next.
class FormatConverter {
 public:
  explicit FormatConverter(const StreamInfo &input) {
    for (size_t channel = 0; channel < std::min<size_t>(input.channelCount, 2); ++channel) {
      resamplers_.emplace_back(input, channel);
    }
  }

  size_t getOutputChannelCount() const { return resamplers_.size(); }

  // Starts converting `batch` and returns the output of the previous one. The latest frames are held back until more
  // input, or silence, follows them.
  std::vector<int16_t> convertBatch(std::vector<float> batch) {
    std::vector<std::vector<int16_t>> channels;
    for (auto &pendingChannel : pendingChannels_) channels.push_back(pendingChannel.get());
    pendingChannels_.clear();

    batch_ = std::move(batch);
    for (ChannelResampler &resampler : resamplers_) {
      pendingChannels_.push_back(
          std::async(std::launch::async, &ChannelResampler::resampleFrames, &resampler, std::span(batch_)));
    }
    return interleaveChannels(channels);
  }

 private:
  static std::vector<int16_t> interleaveChannels(const std::vector<std::vector<int16_t>> &channels) {
    if (channels.empty()) return {};
    std::vector<int16_t> samples(channels.size() * channels.front().size());
    for (size_t channel = 0; channel < channels.size(); ++channel) {
      for (size_t frame = 0; frame < channels[channel].size(); ++frame) {
        samples[frame * channels.size() + channel] = channels[channel][frame];
      }
    }
    return samples;
  }

  std::vector<ChannelResampler> resamplers_;
  std::vector<float> batch_;
  // Declared last: destroying a future waits for its thread, which uses the members above.
  std::vector<std::future<std::vector<int16_t>>> pendingChannels_;
};

}  // namespace trunkline::importing
