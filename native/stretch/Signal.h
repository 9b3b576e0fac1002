#pragma once

#include <algorithm>
#include <functional>
#include <span>
#include <vector>

namespace trunkline::stretch {

using Channels = std::vector<std::vector<float>>;
using CancellationCheck = std::function<bool()>;

// Rises from 0 at `position` 0 to 1 at `position` 1, with zero slope at both ends.
inline float computeSmoothstep(float position) {
  const float clamped = std::clamp(position, 0.0f, 1.0f);
  return clamped * clamped * (3 - 2 * clamped);
}

inline int wrapFrame(int frame, int frameCount) { return (frame % frameCount + frameCount) % frameCount; }

// A view of audio that can be read at any frame: a loop repeats, and any other signal has silence on both sides.
struct Signal {
  std::vector<std::span<const float>> channels;
  bool isLoop;

  int getFrameCount() const { return static_cast<int>(channels.front().size()); }

  float readSample(size_t channel, int frame) const {
    if (frame >= 0 && frame < getFrameCount()) return channels[channel][frame];
    return isLoop ? channels[channel][wrapFrame(frame, getFrameCount())] : 0;
  }

  void readSamples(size_t channel, int startFrame, std::span<float> destination) const {
    const int length = static_cast<int>(destination.size());
    if (startFrame >= 0 && startFrame + length <= getFrameCount()) {
      std::copy_n(channels[channel].begin() + startFrame, length, destination.begin());
      return;
    }
    for (int offset = 0; offset < length; ++offset) destination[offset] = readSample(channel, startFrame + offset);
  }
};

// Adds `sample` at `frame`. Outside `channel`, it wraps around if `isLoop` and is discarded otherwise.
inline void addSample(std::span<float> channel, int frame, float sample, bool isLoop) {
  const int frameCount = static_cast<int>(channel.size());
  if (frame >= 0 && frame < frameCount) {
    channel[frame] += sample;
  } else if (isLoop) {
    channel[wrapFrame(frame, frameCount)] += sample;
  }
}

}  // namespace trunkline::stretch
