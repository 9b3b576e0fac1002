#pragma once

#include <audioapi/core/utils/AudioDecoding.h>
#include <audioapi/libs/ffmpeg/FFmpegDecoding.h>
#include <audioapi/libs/miniaudio/MiniAudioDecoding.h>

#include <stdexcept>

#include "../dsp/PcmBuffer.h"
#include "../dsp/StereoBlock.h"

namespace trunkline {

// Decodes a mono or stereo file with react-native-audio-api's codecs. Throws std::runtime_error on failure.
class FileDecoder {
 public:
  explicit FileDecoder(const std::string &path)
      : path_(path), isAac_(audioapi::audiodecoding::needsFFmpegByPath(path)) {
    if (isAac_) {
      decoder_ = std::make_unique<audioapi::ffmpeg_decoder::FFmpegDecoder>();
    } else {
      decoder_ = std::make_unique<audioapi::miniaudio_decoder::MiniAudioDecoder>();
    }
    checkResult(decoder_->openFile(SAMPLE_RATE, path));
    channelCount_ = static_cast<size_t>(decoder_->outputChannels());
    if (channelCount_ < 1 || channelCount_ > 2) throwError("it has " + std::to_string(channelCount_) + " channels");
    chunk_.resize(channelCount_ * CHUNK_FRAMES);
  }

  // `range` is cut at the end of the file.
  PcmBuffer decodeRange(FrameRange range) {
    skipFrames(range.startFrame);
    const auto estimatedFrames = static_cast<int64_t>(decoder_->getDurationInSeconds() * SAMPLE_RATE) + CHUNK_FRAMES;
    std::vector<std::vector<float>> channels(channelCount_);
    for (auto &channel : channels) channel.reserve(static_cast<size_t>(std::min(range.size(), estimatedFrames)));

    while (const size_t frameCount = readChunk(range.size() - std::ssize(channels.front()))) {
      for (size_t index = 0; index < channelCount_; index++) {
        for (size_t frame = 0; frame < frameCount; frame++)
          channels[index].push_back(chunk_[frame * channelCount_ + index]);
      }
    }
    if (channels.front().empty()) throwError("it has no audio from frame " + std::to_string(range.startFrame));
    return createPcmBuffer(std::move(channels));
  }

 private:
  static constexpr int64_t CHUNK_FRAMES = 4096;

  [[noreturn]] void throwError(const std::string &cause) const {
    throw std::runtime_error("Cannot decode " + path_ + ": " + cause);
  }

  void checkResult(const audioapi::decoding::DecoderResult &result) const {
    if (result.is_err()) throwError(result.unwrap_err());
  }

  size_t readChunk(int64_t maxFrameCount) {
    if (maxFrameCount == 0) return 0;
    return decoder_->readPcmFrames(chunk_.data(), static_cast<size_t>(std::min(maxFrameCount, CHUNK_FRAMES)));
  }

  // Seeking is not frame-exact in AAC, nor near the end of a file, so there the frames are decoded and discarded.
  void skipFrames(int64_t frameCount) {
    const int64_t seekSeconds = isAac_ ? 0 : frameCount / SAMPLE_RATE;
    if (seekSeconds > 0) checkResult(decoder_->seekToTime(static_cast<double>(seekSeconds)));
    int64_t remainingFrames = frameCount - seekSeconds * SAMPLE_RATE;
    while (const size_t skippedFrames = readChunk(remainingFrames))
      remainingFrames -= static_cast<int64_t>(skippedFrames);
  }

  const std::string path_;
  const bool isAac_;
  std::unique_ptr<audioapi::decoding::IncrementalAudioDecoder> decoder_;
  size_t channelCount_ = 0;
  std::vector<float> chunk_;
};

}  // namespace trunkline
