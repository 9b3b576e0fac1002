// The arguments of the operations on whole buffers.
#pragma once

#include "../dsp/PcmBuffer.h"
#include "../dsp/StereoBlock.h"
#include "../stretch/TimeStretch.h"
#include "ValueReader.h"

namespace trunkline {

// One hour.
inline constexpr int64_t MAX_BUFFER_FRAMES = int64_t{3600} * SAMPLE_RATE;

inline PcmBuffer readSlice(ValueReader &reader, const PcmBuffer &buffer) {
  return buffer.sliceFrames(reader.readRange(static_cast<int64_t>(buffer.getFrameCount())));
}

// The result refers to the samples of `buffer`.
inline StretchInput readStretchInput(ValueReader &reader, const PcmBuffer &buffer) {
  const PcmBuffer slice = readSlice(reader, buffer);
  if (slice.getFrameCount() == 0) reader.reportFailure("range must not be empty");
  const auto outputFrameCount = static_cast<size_t>(reader.readInteger("outputFrameCount", 1, MAX_BUFFER_FRAMES));
  return {slice.channels, outputFrameCount, reader.readBoolean("isLoop")};
}

inline size_t readFramesPerPeak(ValueReader &reader) {
  return static_cast<size_t>(reader.readInteger("framesPerPeak", 1, MAX_BUFFER_FRAMES));
}

inline size_t readChannelCount(ValueReader &reader) {
  return static_cast<size_t>(reader.readInteger("channelCount", 1, 2));
}

}  // namespace trunkline
