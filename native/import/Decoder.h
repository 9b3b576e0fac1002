#pragma once

#include <cstddef>
#include <span>

namespace trunkline::importing {

constexpr size_t DECODER_CHUNK_FRAMES = 4096;

struct StreamInfo {
  double sampleRate;
  size_t channelCount;
  // The duration that the file's header gives, or 0 if it gives none.
  double declaredSeconds;
};

class Decoder {
 public:
  virtual ~Decoder() = default;

  virtual StreamInfo getStreamInfo() const = 0;

  // Returns the next interleaved frames, valid until the next call. An empty result is the end of the stream.
  virtual std::span<const float> readFrames() = 0;
};

}  // namespace trunkline::importing
