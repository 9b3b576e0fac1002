#pragma once

#include <vector>

#include "../dsp/PcmBuffer.h"
#include "../dsp/StereoBlock.h"

namespace trunkline {

// The largest absolute value, across channels, of each run of framesPerPeak frames. The last run can be shorter.
inline std::vector<float> measurePeaks(const PcmBuffer &buffer, size_t framesPerPeak) {
  std::vector<float> peaks;
  for (size_t frame = 0; frame < buffer.getFrameCount(); frame += framesPerPeak) {
    const size_t frameCount = std::min(framesPerPeak, buffer.getFrameCount() - frame);
    float peak = 0;
    for (const auto &channel : buffer.channels) peak = std::max(peak, measurePeak(channel.subspan(frame, frameCount)));
    peaks.push_back(peak);
  }
  return peaks;
}

}  // namespace trunkline
