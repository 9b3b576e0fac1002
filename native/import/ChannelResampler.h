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

// Produces one 16-bit output channel at 44,100 Hz from a stream of interleaved frames.
class ChannelResampler {
 public:
  ChannelResampler(const StreamInfo &input, size_t outputChannel)
      : inputGains_(getDownmixGains(input.channelCount, outputChannel)),
        resampler_(std::make_unique<r8b::CDSPResampler16>(input.sampleRate, SAMPLE_RATE, BLOCK_FRAMES)) {}

  // Holds back the latest frames until more input follows them.
  std::vector<int16_t> resampleFrames(std::span<const float> input) {
    std::vector<int16_t> output;
    while (!input.empty()) {
      const std::span<const float> block = input.first(std::min(input.size(), BLOCK_FRAMES * inputGains_.size()));
      mixBlock(block);
      appendResampledMix(output);
      input = input.subspan(block.size());
    }
    return output;
  }

 private:
  static constexpr int BLOCK_FRAMES = 4096;

  void mixBlock(std::span<const float> block) {
    const size_t channelCount = inputGains_.size();
    mix_.assign(block.size() / channelCount, 0);
    for (size_t channel = 0; channel < channelCount; ++channel) {
      const float gain = inputGains_[channel];
      if (gain == 0) continue;
      for (size_t frame = 0; frame < mix_.size(); ++frame) mix_[frame] += gain * block[frame * channelCount + channel];
    }
  }

  void appendResampledMix(std::vector<int16_t> &output) {
    double *resampled = nullptr;
    const int frameCount = resampler_->process(mix_.data(), static_cast<int>(mix_.size()), resampled);
    output.resize(output.size() + static_cast<size_t>(frameCount));
    std::transform(resampled, resampled + frameCount, output.end() - frameCount,
                   [](double sample) { return convertToInt16(static_cast<float>(sample)); });
  }

  std::vector<float> inputGains_;
  std::unique_ptr<r8b::CDSPResampler16> resampler_;
  std::vector<double> mix_;
};

}  // namespace trunkline::importing
