#pragma once

#include <optional>

#include "Bytes.h"
#include "EncodedAudio.h"

namespace trunkline::importing {

inline std::optional<Encoding> getWavEncoding(uint64_t formatTag, size_t bytesPerSample) {
  switch (formatTag) {
    case 0x01:
      return bytesPerSample == 1 ? Encoding::UNSIGNED : Encoding::SIGNED;
    case 0x03:
      return Encoding::FLOAT;
    case 0x06:
      return Encoding::A_LAW;
    case 0x07:
      return Encoding::MU_LAW;
    case 0x02:
    case 0x11:
      return Encoding::WAV_ADPCM;
    case 0x55:
      return Encoding::MP3;
    default:
      return std::nullopt;
  }
}

// A recorder that streams, or that crashed, leaves a size of 0 in the chunk and a header that excludes the samples.
// The other placeholder, 0xFFFFFFFF, already extends to the end of the file.
inline Bytes getWavSamples(Bytes file, const Chunk &dataChunk, std::endian byteOrder) {
  const std::optional<Chunk> rf64Sizes = findChunk(file, "ds64", byteOrder);
  const Bytes samples = rf64Sizes
                            ? sliceBytes(dataChunk.remainder, 0, readUnsigned(rf64Sizes->content, 8, 8, byteOrder))
                            : dataChunk.content;
  const bool isHeaderFinished = readUnsigned(file, 4, 4, byteOrder) + 8 == file.size();
  return samples.empty() && !isHeaderFinished ? dataChunk.remainder : samples;
}

// Parses RIFF, its big-endian variant RIFX, and RF64.
inline std::optional<EncodedAudio> parseWav(Bytes file) {
  constexpr uint64_t EXTENSIBLE_FORMAT_TAG = 0xFFFE;
  const std::endian byteOrder = readTag(file, 0) == "RIFX" ? std::endian::big : std::endian::little;
  const std::optional<Chunk> formatChunk = findChunk(file, "fmt ", byteOrder);
  const std::optional<Chunk> dataChunk = findChunk(file, "data", byteOrder);
  if (!formatChunk || !dataChunk) return std::nullopt;

  const auto readField = [&](size_t offset, size_t byteCount) {
    return static_cast<size_t>(readUnsigned(formatChunk->content, offset, byteCount, byteOrder));
  };
  const size_t formatTag = readField(0, 2);
  const size_t channelCount = readField(2, 2);
  const size_t sampleRate = readField(4, 4);
  const size_t bytesPerFrame = readField(12, 2);
  const size_t bitsPerSample = readField(14, 2);
  const size_t subformatTag = readField(24, 2);
  if (channelCount == 0) return std::nullopt;

  // 24-bit samples can be padded to 4 bytes, which only `bytesPerFrame` shows. Otherwise that field is unreliable.
  const bool isPadded = bitsPerSample == 24 && bytesPerFrame == 4 * channelCount;
  const size_t bytesPerSample = isPadded ? 4 : convertBitsToBytes(bitsPerSample);
  const auto encoding = getWavEncoding(formatTag == EXTENSIBLE_FORMAT_TAG ? subformatTag : formatTag, bytesPerSample);
  if (!encoding) return std::nullopt;
  const Bytes samples = getWavSamples(file, *dataChunk, byteOrder);
  return EncodedAudio{*encoding, bytesPerSample, byteOrder, channelCount, static_cast<double>(sampleRate), samples};
}

}  // namespace trunkline::importing
