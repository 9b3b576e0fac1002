#pragma once

#include <array>

#include "Float4.h"

namespace trunkline::effects {

// Two consecutive stereo frames: left, right, left, right.
using FramePair = Float4;

// Doubles and halves the sample rate with a polyphase elliptic half-band filter: two cascades of first-order allpass
// sections, one per frame of a FramePair. Its delay is a few frames, so it needs no latency compensation.
template <size_t SECTION_COUNT>
class HalfBandResampler {
 public:
  // `coefficients` are in ascending order, and alternate between the two cascades.
  explicit HalfBandResampler(const std::array<float, 2 * SECTION_COUNT> &coefficients) {
    for (size_t index = 0; index < SECTION_COUNT; ++index) {
      const float even = coefficients[2 * index];
      const float odd = coefficients[2 * index + 1];
      upsamplingSections_[index].coefficients = Float4{even, even, odd, odd};
      downsamplingSections_[index].coefficients = Float4{odd, odd, even, even};
    }
  }

  FramePair upsampleFrame(StereoFrame frame) {
    return applySections(upsamplingSections_, __builtin_shufflevector(frame, frame, 0, 1, 0, 1));
  }

  StereoFrame downsamplePair(FramePair pair) {
    const FramePair filtered = applySections(downsamplingSections_, pair);
    return 0.5f * (filtered + getSecondFrame(filtered));
  }

  // Applies `process`, a function of a FramePair, at twice the sample rate of `pair`.
  template <typename Process>
  FramePair processOversampled(FramePair pair, Process process) {
    const StereoFrame first = downsamplePair(process(upsampleFrame(pair)));
    const StereoFrame second = downsamplePair(process(upsampleFrame(getSecondFrame(pair))));
    return __builtin_shufflevector(first, second, 0, 1, 4, 5);
  }

 private:
  struct AllpassSection {
    Float4 coefficients{};
    Float4 previousInput{};
    Float4 previousOutput{};
  };
  using Sections = std::array<AllpassSection, SECTION_COUNT>;

  static StereoFrame getSecondFrame(FramePair pair) { return __builtin_shufflevector(pair, pair, 2, 3, 2, 3); }

  static Float4 applySections(Sections &sections, Float4 samples) {
    for (AllpassSection &section : sections) {
      const Float4 output = section.coefficients * (samples - section.previousOutput) + section.previousInput;
      section.previousInput = samples;
      section.previousOutput = output;
      samples = output;
    }
    return samples;
  }

  Sections upsamplingSections_;
  Sections downsamplingSections_;
};

}  // namespace trunkline::effects
