#pragma once

#include <audioapi/dsp/r8brain/CDSPResampler.h>

#include <algorithm>
#include <cstdint>
#include <memory>
#include <span>
#include <vector>

#include "../files/Wav.h"
#include "Decoder.h"
#include "Downmix.h"

namespace trunkline::importing {

// Converts a stream of interleaved frames to 16-bit mono or stereo at 44,100 Hz.
class FormatConverter {
 public:
  explicit FormatConverter(const StreamInfo &input) : inputChannelCount_(input.channelCount) {
    for (size_t channel = 0; channel < std::min<size_t>(input.channelCount, 2); ++channel) {
      channels_.push_back({getDownmixGains(input.channelCount, channel),
                           std::make_unique<r8b::CDSPResampler16>(input.sampleRate, SAMPLE_RATE, BLOCK_FRAMES)});
    }
  }

  size_t getOutputChannelCount() const { return channels_.size(); }

  // Returns the output that is ready, valid until the next call. The resampler holds back the latest frames until
  // more input, or silence, follows them.
  std::span<const int16_t> convertFrames(std::span<const float> input) {
    output_.clear();
    while (!input.empty()) {
      const std::span<const float> block = input.first(std::min(input.size(), BLOCK_FRAMES * inputChannelCount_));
      const size_t outputOffset = output_.size();
      for (size_t channel = 0; channel < channels_.size(); ++channel) convertChannel(block, channel, outputOffset);
      input = input.subspan(block.size());
    }
    return output_;
  }

 private:
  static constexpr int BLOCK_FRAMES = 4096;

  struct OutputChannel {
    std::vector<float> inputGains;
    std::unique_ptr<r8b::CDSPResampler16> resampler;
  };

  void mixBlock(std::span<const float> block, const std::vector<float> &inputGains) {
    mix_.assign(block.size() / inputChannelCount_, 0);
    for (size_t inputChannel = 0; inputChannel < inputChannelCount_; ++inputChannel) {
      const float gain = inputGains[inputChannel];
      if (gain == 0) continue;
      for (size_t frame = 0; frame < mix_.size(); ++frame) {
        mix_[frame] += gain * block[frame * inputChannelCount_ + inputChannel];
      }
    }
  }

  void convertChannel(std::span<const float> block, size_t channel, size_t outputOffset) {
    mixBlock(block, channels_[channel].inputGains);
    double *resampled = nullptr;
    const auto frameCount = static_cast<size_t>(
        channels_[channel].resampler->process(mix_.data(), static_cast<int>(mix_.size()), resampled));
    const size_t channelCount = channels_.size();
    output_.resize(outputOffset + frameCount * channelCount);
    for (size_t frame = 0; frame < frameCount; ++frame) {
      output_[outputOffset + frame * channelCount + channel] = convertToInt16(static_cast<float>(resampled[frame]));
    }
  }

  const size_t inputChannelCount_;
  std::vector<OutputChannel> channels_;
  std::vector<double> mix_;
  std::vector<int16_t> output_;
};

}  // namespace trunkline::importing
