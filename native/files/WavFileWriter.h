#pragma once

#include <cerrno>
#include <cstdio>
#include <string>
#include <system_error>
#include <utility>

#include "../nodes/ValueReader.h"
#include "Wav.h"

namespace trunkline {

// Streams 16-bit samples to a file. After the first failure it writes nothing, and closeFile reports the cause.
class WavFileWriter {
 public:
  // A nonzero `startFrame` continues an existing file at that frame.
  WavFileWriter(std::string path, size_t channelCount, size_t startFrame = 0)
      : path_(std::move(path)),
        channelCount_(channelCount),
        file_(std::fopen(path_.c_str(), startFrame == 0 ? "wb" : "r+b")),
        sampleCount_(startFrame * channelCount) {
    const auto byteOffset = static_cast<long>(sizeof(WavHeader) + sampleCount_ * sizeof(int16_t));
    checkResult(file_ != nullptr && std::fseek(file_, byteOffset, SEEK_SET) == 0);
  }

  ~WavFileWriter() {
    if (file_ != nullptr) std::fclose(file_);
  }

  WavFileWriter(const WavFileWriter &) = delete;
  WavFileWriter &operator=(const WavFileWriter &) = delete;

  const Failure &getFailure() const { return failure_; }
  size_t getFrameCount() const { return sampleCount_ / channelCount_; }

  void appendSamples(std::span<const int16_t> interleavedSamples) {
    writeBytes(interleavedSamples.data(), interleavedSamples.size_bytes());
    sampleCount_ += interleavedSamples.size();
  }

  Failure closeFile() {
    if (file_ == nullptr) return failure_;
    checkResult(std::fseek(file_, 0, SEEK_SET) == 0);
    writeHeader();
    checkResult(std::fclose(std::exchange(file_, nullptr)) == 0);
    return failure_;
  }

 private:
  void checkResult(bool hasSucceeded) {
    if (hasSucceeded || failure_) return;
    const std::string cause = std::generic_category().message(errno);
    failure_ = "Cannot write " + path_ + ": " + cause;
  }

  void writeBytes(const void *bytes, size_t byteCount) {
    if (!failure_ && byteCount > 0) checkResult(std::fwrite(bytes, 1, byteCount, file_) == byteCount);
  }

  void writeHeader() {
    const WavHeader header(getFrameCount(), channelCount_);
    writeBytes(&header, sizeof header);
  }

  const std::string path_;
  const size_t channelCount_;
  std::FILE *file_;
  size_t sampleCount_ = 0;
  Failure failure_;
};

inline Failure writeWavFile(const std::string &path, const PcmBuffer &buffer, size_t startFrame) {
  constexpr int64_t CHUNK_FRAMES = 8192;
  const auto frameCount = static_cast<int64_t>(buffer.getFrameCount());
  WavFileWriter writer(path, buffer.channels.size(), startFrame);
  for (int64_t frame = 0; frame < frameCount && !writer.getFailure(); frame += CHUNK_FRAMES) {
    const PcmBuffer chunk = buffer.sliceFrames({frame, std::min(frame + CHUNK_FRAMES, frameCount)});
    writer.appendSamples(interleaveAsInt16(chunk));
  }
  return writer.closeFile();
}

}  // namespace trunkline
