#pragma once

#include <algorithm>
#include <cmath>
#include <cstdint>
#include <span>
#include <vector>

#include "../dsp/PcmBuffer.h"

namespace trunkline {

// The counterpart of SampleEvent in src/domain/events/sampleEvent.ts. `left` and `right` are equal for mono.
struct SampleEvent {
  std::span<const float> left;
  std::span<const float> right;
  int64_t startFrame = 0;
  int64_t lengthFrames = 0;
  double offsetFrames = 0;
  double rate = 1;
  double glideStartRate = 1;
  double glideFrames = 0;
  double startGain = 1;
  double endGain = 1;
  double fadeInFrames = 0;
  double fadeOutFrames = 0;
  bool ringsAcrossLoop = false;

  int64_t getEndFrame() const { return startFrame + lengthFrames; }

  // The integral of the rate, which moves exponentially (linearly in pitch) during the glide.
  double getBufferPosition(int64_t elapsedFrames) const {
    const auto elapsed = static_cast<double>(elapsedFrames);
    if (glideFrames == 0 || glideStartRate == rate) return offsetFrames + elapsed * rate;
    const double glided = std::min(elapsed, glideFrames);
    const double growthPerFrame = std::log(rate / glideStartRate) / glideFrames;
    const double glideDistance = glideStartRate * std::expm1(growthPerFrame * glided) / growthPerFrame;
    return offsetFrames + glideDistance + (elapsed - glided) * rate;
  }

  // lengthFrames must be positive.
  float getGain(int64_t elapsedFrames) const {
    const auto elapsed = static_cast<double>(elapsedFrames);
    const auto length = static_cast<double>(lengthFrames);
    double gain = startGain + (endGain - startGain) * elapsed / length;
    if (elapsed < fadeInFrames) gain *= elapsed / fadeInFrames;
    if (length - elapsed < fadeOutFrames) gain *= (length - elapsed) / fadeOutFrames;
    return static_cast<float>(gain);
  }

  bool hasConstantGain(FrameRange elapsed) const {
    return startGain == endGain && static_cast<double>(elapsed.startFrame) >= fadeInFrames &&
           static_cast<double>(lengthFrames - elapsed.endFrame) >= fadeOutFrames;
  }
};

// An immutable list of events, sorted by startFrame, with the buffers that they play.
class Sequence {
 public:
  Sequence() = default;

  Sequence(std::vector<SampleEvent> events, std::vector<PcmBuffer> buffers)
      : events_(std::move(events)), buffers_(std::move(buffers)) {
    int64_t maxEndFrame = INT64_MIN;
    maxEndFrames_.reserve(events_.size());
    for (const SampleEvent &event : events_) {
      maxEndFrame = std::max(maxEndFrame, event.getEndFrame());
      maxEndFrames_.push_back(maxEndFrame);
    }
  }

  std::span<const SampleEvent> getEventsStartingIn(FrameRange range) const {
    const size_t firstIndex = findFirstIndexFrom(range.startFrame);
    size_t endIndex = firstIndex;
    while (endIndex < events_.size() && events_[endIndex].startFrame < range.endFrame) endIndex++;
    return std::span(events_).subspan(firstIndex, endIndex - firstIndex);
  }

  // Visits each event that starts before songFrame and ends after it.
  template <typename Visitor>
  void visitEventsSpanning(int64_t songFrame, Visitor visitEvent) const {
    const auto firstCandidate = std::upper_bound(maxEndFrames_.begin(), maxEndFrames_.end(), songFrame);
    const size_t endIndex = findFirstIndexFrom(songFrame);
    for (auto index = static_cast<size_t>(firstCandidate - maxEndFrames_.begin()); index < endIndex; index++) {
      if (events_[index].getEndFrame() > songFrame) visitEvent(events_[index]);
    }
  }

 private:
  size_t findFirstIndexFrom(int64_t songFrame) const {
    const auto startsEarlier = [&](const SampleEvent &event) { return event.startFrame < songFrame; };
    return static_cast<size_t>(std::partition_point(events_.begin(), events_.end(), startsEarlier) - events_.begin());
  }

  std::vector<SampleEvent> events_;
  std::vector<PcmBuffer> buffers_;
  // The latest end among the events up to each index.
  std::vector<int64_t> maxEndFrames_;
};

}  // namespace trunkline
