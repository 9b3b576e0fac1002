#pragma once

#include <algorithm>
#include <cmath>
#include <cstring>
#include <limits>
#include <memory>
#include <numbers>
#include <vector>

#include "Decoder.h"
#include "EncodedAudio.h"

namespace trunkline::importing {

// Decodes the encodings that store each sample separately. The decoder that react-native-audio-api bundles rejects
// or misreads many of their WAV and AIFF variants.
class PcmDecoder final : public Decoder {
 public:
  // Returns null if the sample size is invalid for the encoding.
  static std::unique_ptr<Decoder> openAudio(const EncodedAudio &audio) {
    const SampleConverter converter = selectConverter(audio);
    return converter ? std::unique_ptr<Decoder>(new PcmDecoder(audio, converter)) : nullptr;
  }

  StreamInfo getStreamInfo() const override {
    const size_t frameCount = audio_.data.size() / getFrameSize();
    return {audio_.sampleRate, audio_.channelCount, static_cast<double>(frameCount) / audio_.sampleRate};
  }

  std::span<const float> readFrames() override {
    const size_t frameCount = std::min(DECODER_CHUNK_FRAMES, unreadBytes_.size() / getFrameSize());
    samples_.resize(frameCount * audio_.channelCount);
    converter_(unreadBytes_, audio_.byteOrder, samples_);
    for (float &sample : samples_) sample *= gain_;
    unreadBytes_ = unreadBytes_.subspan(frameCount * getFrameSize());
    return samples_;
  }

 private:
  using SampleConverter = void (*)(Bytes, std::endian, std::span<float>);

  // +3 dBFS. Up to this peak a floating-point file keeps its level and clips, as it does in a player. A louder file
  // is scaled to full scale.
  static constexpr float MAX_CLIPPED_PEAK = std::numbers::sqrt2_v<float>;

  PcmDecoder(const EncodedAudio &audio, SampleConverter converter)
      : audio_(audio), converter_(converter), unreadBytes_(audio.data) {
    if (audio.encoding != Encoding::FLOAT) return;
    const float peak = measureStreamPeak();
    if (peak > MAX_CLIPPED_PEAK) gain_ = 1 / peak;
  }

  template <size_t byteCount>
  static float decodeSigned(uint64_t bits) {
    constexpr int PADDING_BITS = 64 - 8 * byteCount;
    return static_cast<float>(static_cast<int32_t>(bits << PADDING_BITS >> 32)) / 0x1p31f;
  }

  static float decodeUnsigned(uint64_t bits) { return decodeSigned<1>(bits ^ 0x80); }

  template <typename Float>
  static float decodeFloat(uint64_t bits) {
    static_assert(std::endian::native == std::endian::little);
    Float value;
    std::memcpy(&value, &bits, sizeof value);
    return std::abs(value) <= std::numeric_limits<float>::max() ? static_cast<float>(value) : 0;
  }

  // ITU-T G.711: a sign bit, 3 exponent bits and 4 mantissa bits, with the even bits inverted.
  static float decodeALaw(uint64_t bits) {
    const int code = static_cast<int>(bits) ^ 0x55;
    const int exponent = code >> 4 & 7;
    const int mantissa = 2 * (code & 15) + 1;
    const int magnitude = exponent == 0 ? mantissa : (mantissa + 32) << (exponent - 1);
    return static_cast<float>(code & 0x80 ? magnitude : -magnitude) / 4096;
  }

  // ITU-T G.711: the same fields, all inverted, and a bias of 33.
  static float decodeMuLaw(uint64_t bits) {
    const int code = static_cast<int>(bits) ^ 0xFF;
    const int magnitude = ((2 * (code & 15) + 33) << (code >> 4 & 7)) - 33;
    return static_cast<float>(code & 0x80 ? -magnitude : magnitude) / 8192;
  }

  template <size_t byteCount, float (*decodeSample)(uint64_t) = decodeSigned<byteCount>>
  static void convertSamples(Bytes bytes, std::endian byteOrder, std::span<float> samples) {
    for (size_t index = 0; index < samples.size(); ++index) {
      const Bytes sampleBytes = bytes.subspan(index * byteCount, byteCount);
      samples[index] = decodeSample(readUnsigned(sampleBytes, 0, byteCount, byteOrder));
    }
  }

  static SampleConverter selectConverter(const EncodedAudio &audio) {
    const struct {
      Encoding encoding;
      size_t bytesPerSample;
      SampleConverter converter;
    } formats[]{
        {Encoding::SIGNED, 1, convertSamples<1>},
        {Encoding::SIGNED, 2, convertSamples<2>},
        {Encoding::SIGNED, 3, convertSamples<3>},
        {Encoding::SIGNED, 4, convertSamples<4>},
        {Encoding::SIGNED, 8, convertSamples<8>},
        {Encoding::UNSIGNED, 1, convertSamples<1, decodeUnsigned>},
        {Encoding::FLOAT, 4, convertSamples<4, decodeFloat<float>>},
        {Encoding::FLOAT, 8, convertSamples<8, decodeFloat<double>>},
        {Encoding::A_LAW, 1, convertSamples<1, decodeALaw>},
        {Encoding::MU_LAW, 1, convertSamples<1, decodeMuLaw>},
    };
    for (const auto &format : formats) {
      if (format.encoding == audio.encoding && format.bytesPerSample == audio.bytesPerSample) return format.converter;
    }
    return nullptr;
  }

  size_t getFrameSize() const { return audio_.bytesPerSample * audio_.channelCount; }

  float measureStreamPeak() {
    float peak = 0;
    while (!readFrames().empty()) {
      for (const float sample : samples_) peak = std::max(peak, std::abs(sample));
    }
    unreadBytes_ = audio_.data;
    return peak;
  }

  const EncodedAudio audio_;
  const SampleConverter converter_;
  Bytes unreadBytes_;
  float gain_ = 1;
  std::vector<float> samples_;
};

}  // namespace trunkline::importing
