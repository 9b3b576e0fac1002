#pragma once

#include <algorithm>
#include <array>
#include <vector>

#include "Decoder.h"
#include "EncodedAudio.h"

namespace trunkline::importing {

// Decodes AIFF-C's "ima4": IMA ADPCM in packets of one channel, each with a 2-byte header and 64 4-bit codes.
class QuickTimeAdpcmDecoder final : public Decoder {
 public:
  explicit QuickTimeAdpcmDecoder(const EncodedAudio &audio) : audio_(audio), unreadBytes_(audio.data) {}

  StreamInfo getStreamInfo() const override {
    const size_t frameCount = audio_.data.size() / (PACKET_SIZE * audio_.channelCount) * PACKET_FRAMES;
    return {audio_.sampleRate, audio_.channelCount, static_cast<double>(frameCount) / audio_.sampleRate};
  }

  std::span<const float> readFrames() override {
    if (unreadBytes_.size() < PACKET_SIZE * audio_.channelCount) return {};
    samples_.resize(PACKET_FRAMES * audio_.channelCount);
    for (size_t channel = 0; channel < audio_.channelCount; ++channel) {
      decodePacket(unreadBytes_.first(PACKET_SIZE), channel);
      unreadBytes_ = unreadBytes_.subspan(PACKET_SIZE);
    }
    return samples_;
  }

 private:
  static constexpr size_t HEADER_SIZE = 2;
  static constexpr size_t PACKET_FRAMES = 64;
  static constexpr size_t PACKET_SIZE = HEADER_SIZE + PACKET_FRAMES / 2;
  static constexpr int STEP_INDEX_MASK = 0x7F;
  // The two tables of the IMA ADPCM standard.
  static constexpr std::array STEP_INDEX_CHANGES{-1, -1, -1, -1, 2, 4, 6, 8};
  static constexpr std::array STEP_SIZES{
      7,    8,     9,     10,    11,    12,    13,    14,    16,    17,    19,    21,    23,    25,   28,
      31,   34,    37,    41,    45,    50,    55,    60,    66,    73,    80,    88,    97,    107,  118,
      130,  143,   157,   173,   190,   209,   230,   253,   279,   307,   337,   371,   408,   449,  494,
      544,  598,   658,   724,   796,   876,   963,   1060,  1166,  1282,  1411,  1552,  1707,  1878, 2066,
      2272, 2499,  2749,  3024,  3327,  3660,  4026,  4428,  4871,  5358,  5894,  6484,  7132,  7845, 8630,
      9493, 10442, 11487, 12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794, 32767};

  void decodePacket(Bytes packet, size_t channel) {
    const auto header = static_cast<int16_t>(readUnsigned(packet, 0, HEADER_SIZE, std::endian::big));
    int predictor = header & ~STEP_INDEX_MASK;
    int stepIndex = header & STEP_INDEX_MASK;
    for (size_t frame = 0; frame < PACKET_FRAMES; ++frame) {
      const int code = packet[HEADER_SIZE + frame / 2] >> (frame % 2 * 4);
      const int magnitude = code & 7;
      stepIndex = std::clamp(stepIndex, 0, static_cast<int>(STEP_SIZES.size()) - 1);
      const int difference = (2 * magnitude + 1) * STEP_SIZES[stepIndex] / 8;
      predictor = std::clamp<int>(predictor + (code & 8 ? -difference : difference), INT16_MIN, INT16_MAX);
      stepIndex += STEP_INDEX_CHANGES[magnitude];
      samples_[frame * audio_.channelCount + channel] = static_cast<float>(predictor) / 32768;
    }
  }

  const EncodedAudio audio_;
  Bytes unreadBytes_;
  std::vector<float> samples_;
};

}  // namespace trunkline::importing
