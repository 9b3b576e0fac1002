#pragma once

#include <numbers>
#include <numeric>
#include <string>
#include <vector>

namespace trunkline::importing {

// Returns the side of each channel (left, right or center) in the standard layout for `channelCount`.
inline std::string getChannelSides(size_t channelCount) {
  switch (channelCount) {
    case 3:
      return "LRC";
    case 5:
      return "LRCLR";
    case 6:
      return "LRCCLR";
    case 7:
      return "LRCCCLR";
    case 8:
      return "LRCCLRLR";
    default:
      std::string sides;
      for (size_t channel = 0; channel < channelCount; ++channel) sides += channel % 2 == 0 ? 'L' : 'R';
      return sides;
  }
}

// Returns the gain of each input channel in one output channel. The gains sum to 1, so the mix cannot clip.
inline std::vector<float> getDownmixGains(size_t inputChannelCount, size_t outputChannel) {
  constexpr float CENTER_GAIN = 1 / std::numbers::sqrt2_v<float>;
  const char outputSide = outputChannel == 0 ? 'L' : 'R';
  std::vector<float> gains;
  for (const char side : getChannelSides(inputChannelCount)) {
    gains.push_back(side == 'C' ? CENTER_GAIN : static_cast<float>(side == outputSide));
  }
  const float totalGain = std::reduce(gains.begin(), gains.end());
  for (float &gain : gains) gain /= totalGain;
  return gains;
}

}  // namespace trunkline::importing
