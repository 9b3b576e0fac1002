#pragma once

#include <audioapi/libs/miniaudio/miniaudio.h>

#include <memory>
#include <vector>

#include "Bytes.h"
#include "Decoder.h"

namespace trunkline::importing {

// Decodes IMA and Microsoft ADPCM WAV, Wave64 and FLAC.
class MiniaudioDecoder final : public Decoder {
 public:
  // Returns null if `file` is invalid.
  static std::unique_ptr<Decoder> openFile(Bytes file, ma_encoding_format format) {
    std::unique_ptr<MiniaudioDecoder> instance(new MiniaudioDecoder);
    // 0 selects the file's own channel count and sample rate.
    ma_decoder_config config = ma_decoder_config_init(ma_format_f32, 0, 0);
    config.encodingFormat = format;
    instance->isOpen_ = ma_decoder_init_memory(file.data(), file.size(), &config, &instance->decoder_) == MA_SUCCESS;
    if (!instance->isOpen_) return nullptr;
    return instance;
  }

  ~MiniaudioDecoder() override {
    if (isOpen_) ma_decoder_uninit(&decoder_);
  }

  StreamInfo getStreamInfo() const override {
    return {static_cast<double>(decoder_.outputSampleRate), decoder_.outputChannels, 0};
  }

  std::span<const float> readFrames() override {
    samples_.resize(DECODER_CHUNK_FRAMES * decoder_.outputChannels);
    ma_uint64 frameCount = 0;
    ma_decoder_read_pcm_frames(&decoder_, samples_.data(), DECODER_CHUNK_FRAMES, &frameCount);
    return std::span(samples_).first(static_cast<size_t>(frameCount) * decoder_.outputChannels);
  }

 private:
  MiniaudioDecoder() = default;

  ma_decoder decoder_{};
  bool isOpen_ = false;
  std::vector<float> samples_;
};

}  // namespace trunkline::importing
