#pragma once

#include <array>

#include "../dsp/StereoBlock.h"
#include "Playhead.h"

namespace trunkline {

// Evaluates the cue's gain points along the segments of a block. Audio thread only.
class GainEnvelope {
 public:
  // `offset` is the segment's index in the block. While the track is audible, the step at a transition is ramped.
  void evaluateSegment(const Segment &segment, size_t offset, bool isTrackAudible) {
    const std::span<float> gains = std::span(gains_).subspan(offset, segment.frameCount);
    if (segment.cue->isPlaying && !segment.cue->gainPoints->empty()) {
      interpolatePoints(*segment.cue->gainPoints, segment.songFrame, gains);
    } else {
      std::fill(gains.begin(), gains.end(), 1.0f);
    }

    if (segment.transition != Transition::NONE && isTrackAudible) {
      correction_.setTarget(lastGain_ - gains.front(), 0);
      correction_.setTarget(0, DECLICK_FRAMES);
    }
    if (!correction_.isSettled()) {
      for (float &gain : gains) gain += correction_.advanceFrame();
    }
    lastGain_ = gains.back();
  }

  void processBlock(const StereoBlock &block) const {
    for (size_t index = 0; index < block.size(); index++) block.left[index] *= gains_[index];
    for (size_t index = 0; index < block.size(); index++) block.right[index] *= gains_[index];
  }

 private:
  // The first and the last point extend outwards.
  static void interpolatePoints(const std::vector<GainPoint> &points, int64_t songFrame, std::span<float> gains) {
    while (!gains.empty()) {
      const auto isReached = [&](const GainPoint &point) { return point.frame <= songFrame; };
      const auto next = std::partition_point(points.begin(), points.end(), isReached);
      if (next == points.end()) return std::fill(gains.begin(), gains.end(), points.back().gain);

      const GainPoint previous = next == points.begin() ? GainPoint{songFrame, next->gain} : *(next - 1);
      const float slope = (next->gain - previous.gain) / static_cast<float>(next->frame - previous.frame);
      const float startGain = previous.gain + slope * static_cast<float>(songFrame - previous.frame);
      const auto frameCount = static_cast<int>(std::min<int64_t>(next->frame - songFrame, std::ssize(gains)));
      for (int index = 0; index < frameCount; index++) gains[index] = startGain + slope * static_cast<float>(index);
      gains = gains.subspan(static_cast<size_t>(frameCount));
      songFrame += frameCount;
    }
  }

  std::array<float, MAX_BLOCK_FRAMES> gains_{};
  float lastGain_ = 1;
  LinearRamp correction_{0};
};

}  // namespace trunkline
