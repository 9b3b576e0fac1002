#pragma once

#include <algorithm>
#include <cctype>
#include <cmath>
#include <optional>
#include <string>
#include <string_view>

#include "Bytes.h"
#include "EncodedAudio.h"

namespace trunkline::importing {

struct AiffCompression {
  std::string_view lowercaseId;
  Encoding encoding;
  // Absent if the COMM chunk's bit depth gives the size.
  std::optional<size_t> bytesPerSample;
  std::endian byteOrder = std::endian::big;
};

constexpr AiffCompression AIFF_COMPRESSIONS[]{
    {"none", Encoding::SIGNED, std::nullopt},
    {"twos", Encoding::SIGNED, std::nullopt},
    {"sowt", Encoding::SIGNED, std::nullopt, std::endian::little},
    {"in24", Encoding::SIGNED, 3},
    {"42ni", Encoding::SIGNED, 3, std::endian::little},
    {"in32", Encoding::SIGNED, 4},
    {"23ni", Encoding::SIGNED, 4, std::endian::little},
    {"raw ", Encoding::UNSIGNED, 1},
    {"fl32", Encoding::FLOAT, 4},
    {"fl64", Encoding::FLOAT, 8},
    {"alaw", Encoding::A_LAW, 1},
    {"ulaw", Encoding::MU_LAW, 1},
    {"ima4", Encoding::QUICKTIME_ADPCM, std::nullopt},
};

inline std::optional<AiffCompression> findAiffCompression(std::string id) {
  for (char &character : id) character = static_cast<char>(std::tolower(static_cast<unsigned char>(character)));
  for (const AiffCompression &compression : AIFF_COMPRESSIONS) {
    if (compression.lowercaseId == id) return compression;
  }
  return std::nullopt;
}

// Reads a positive 80-bit IEEE 754 number.
inline double readExtendedFloat(Bytes bytes, size_t offset) {
  constexpr int EXPONENT_BIAS = 16383;
  constexpr int FRACTION_BITS = 63;
  const auto exponent = static_cast<int>(readUnsigned(bytes, offset, 2, std::endian::big));
  const auto significand = static_cast<double>(readUnsigned(bytes, offset + 2, 8, std::endian::big));
  return std::ldexp(significand, exponent - EXPONENT_BIAS - FRACTION_BITS);
}

// Parses AIFF and AIFF-C.
inline std::optional<EncodedAudio> parseAiff(Bytes file) {
  constexpr size_t SOUND_HEADER_SIZE = 8;
  const std::optional<Chunk> commonChunk = findChunk(file, "COMM", std::endian::big);
  const std::optional<Chunk> soundChunk = findChunk(file, "SSND", std::endian::big);
  if (!commonChunk || !soundChunk) return std::nullopt;

  const Bytes common = commonChunk->content;
  const auto channelCount = static_cast<size_t>(readUnsigned(common, 0, 2, std::endian::big));
  const uint64_t bitsPerSample = readUnsigned(common, 6, 2, std::endian::big);
  const double sampleRate = readExtendedFloat(common, 8);
  const bool hasCompression = readTag(file, 8) == "AIFC" && !readTag(common, 18).empty();
  const auto compression = findAiffCompression(std::string(hasCompression ? readTag(common, 18) : "none"));
  if (channelCount == 0 || !compression) return std::nullopt;

  // A streamed file leaves the chunk's size at 0.
  const Bytes sound = soundChunk->content.empty() ? soundChunk->remainder : soundChunk->content;
  const Bytes samples = sliceBytes(sound, SOUND_HEADER_SIZE + readUnsigned(sound, 0, 4, std::endian::big));
  const size_t bytesPerSample = compression->bytesPerSample.value_or(convertBitsToBytes(bitsPerSample));
  return EncodedAudio{compression->encoding, bytesPerSample, compression->byteOrder, channelCount, sampleRate, samples};
}

}  // namespace trunkline::importing
