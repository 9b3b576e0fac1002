#pragma once

#include <bit>
#include <cstddef>

#include "Bytes.h"

namespace trunkline::importing {

enum class Encoding { SIGNED, UNSIGNED, FLOAT, A_LAW, MU_LAW, WAV_ADPCM, QUICKTIME_ADPCM, MP3 };

// The audio inside a WAV or AIFF file.
struct EncodedAudio {
  Encoding encoding;
  size_t bytesPerSample;
  std::endian byteOrder;
  size_t channelCount;
  double sampleRate;
  Bytes data;
};

inline size_t convertBitsToBytes(uint64_t bitCount) { return static_cast<size_t>((bitCount + 7) / 8); }

}  // namespace trunkline::importing
