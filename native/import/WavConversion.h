// Converts an imported file to the app's WAV format, about two seconds at a time. See docs/import.md.
#pragma once

#include <algorithm>
#include <cmath>
#include <memory>
#include <optional>
#include <stdexcept>
#include <string>
#include <vector>

#include "../files/WavFileWriter.h"
#include "AiffContainer.h"
#include "FfmpegDecoder.h"
#include "FormatConverter.h"
#include "MappedFile.h"
#include "MiniaudioDecoder.h"
#include "PcmDecoder.h"
#include "QuickTimeAdpcmDecoder.h"
#include "WavContainer.h"

namespace trunkline::importing {

constexpr std::string_view WAVE64_SIGNATURE = "riff";
constexpr double MIN_SAMPLE_RATE = 1000;
constexpr double MAX_SAMPLE_RATE = 6'144'000;
constexpr size_t MAX_CHANNEL_COUNT = 64;
// A declared duration can include the encoder's padding, so near the limit only decoding decides.
constexpr double DECLARED_DURATION_TOLERANCE_SECONDS = 1;
// A batch is long enough that starting its threads costs little.
constexpr double BATCH_SECONDS = 2;
constexpr size_t MAX_BATCH_SAMPLE_COUNT = 1 << 19;

enum class ConversionStatus { CONVERTED, UNSUPPORTED, TOO_LONG };

struct ConversionResult {
  ConversionStatus status;
  size_t frameCount = 0;
};

// Selects the decoder by content, because extensions are often wrong. Returns null for an unsupported file.
inline std::unique_ptr<Decoder> openDecoder(Bytes file) {
  const std::string_view signature = readTag(file, 0);
  if (signature == "fLaC") return MiniaudioDecoder::openFile(file, ma_encoding_format_flac);
  if (signature == WAVE64_SIGNATURE) return MiniaudioDecoder::openFile(file, ma_encoding_format_wav);
  const std::string_view formType = readTag(file, 8);
  if (formType != "WAVE" && formType != "AIFF" && formType != "AIFC") return FfmpegDecoder::openFile(file);

  const std::optional<EncodedAudio> audio = formType == "WAVE" ? parseWav(file) : parseAiff(file);
  if (!audio) return nullptr;
  switch (audio->encoding) {
    case Encoding::WAV_ADPCM:
      return MiniaudioDecoder::openFile(file, ma_encoding_format_wav);
    case Encoding::QUICKTIME_ADPCM:
      return std::make_unique<QuickTimeAdpcmDecoder>(*audio);
    case Encoding::MP3:
      return FfmpegDecoder::openFile(audio->data);
    default:
      return PcmDecoder::openAudio(*audio);
  }
}

inline bool isSupportedStream(const StreamInfo &stream) {
  return stream.sampleRate >= MIN_SAMPLE_RATE && stream.sampleRate <= MAX_SAMPLE_RATE && stream.channelCount >= 1 &&
         stream.channelCount <= MAX_CHANNEL_COUNT;
}

// Returns the next interleaved frames. An empty result is the end of the stream.
inline std::vector<float> readBatch(Decoder &decoder, const StreamInfo &stream) {
  const auto frameCount = static_cast<size_t>(BATCH_SECONDS * stream.sampleRate);
  const size_t sampleCount = std::min(frameCount * stream.channelCount, MAX_BATCH_SAMPLE_COUNT);
  std::vector<float> batch;
  batch.reserve(sampleCount + DECODER_CHUNK_FRAMES * stream.channelCount);
  while (batch.size() < sampleCount) {
    const std::span<const float> samples = decoder.readFrames();
    if (samples.empty()) break;
    batch.insert(batch.end(), samples.begin(), samples.end());
  }
  return batch;
}

// Feeds silence to `converter` until `writer` has exactly `frameCount` frames.
inline void flushConverter(FormatConverter &converter, size_t inputChannelCount, size_t frameCount,
                           WavFileWriter &writer) {
  const std::vector<float> silence(DECODER_CHUNK_FRAMES * inputChannelCount);
  while (writer.getFrameCount() < frameCount) {
    const std::vector<int16_t> samples = converter.convertBatch(silence);
    const size_t missingSampleCount = (frameCount - writer.getFrameCount()) * converter.getOutputChannelCount();
    writer.appendSamples(std::span(samples).first(std::min(samples.size(), missingSampleCount)));
  }
}

inline ConversionResult writeStream(Decoder &decoder, const std::string &wavPath, size_t maxFrameCount) {
  const StreamInfo stream = decoder.getStreamInfo();
  FormatConverter converter(stream);
  WavFileWriter writer(wavPath, converter.getOutputChannelCount());
  double inputFrameCount = 0;
  size_t frameCount = 0;
  while (!writer.getFailure()) {
    std::vector<float> batch = readBatch(decoder, stream);
    if (batch.empty()) break;
    inputFrameCount += static_cast<double>(batch.size() / stream.channelCount);
    frameCount = static_cast<size_t>(std::round(inputFrameCount * SAMPLE_RATE / stream.sampleRate));
    if (frameCount > maxFrameCount) return {ConversionStatus::TOO_LONG};
    writer.appendSamples(converter.convertBatch(std::move(batch)));
  }
  flushConverter(converter, stream.channelCount, frameCount, writer);
  if (const Failure failure = writer.closeFile()) throw std::runtime_error(*failure);
  return {ConversionStatus::CONVERTED, writer.getFrameCount()};
}

// Throws if a file cannot be read or written. Unless the status is CONVERTED, the caller must delete `wavPath`.
inline ConversionResult convertToWav(const std::string &sourcePath, const std::string &wavPath, size_t maxFrameCount) {
  const MappedFile source(sourcePath);
  const std::unique_ptr<Decoder> decoder = openDecoder(skipId3Tags(source.getBytes()));
  if (!decoder || !isSupportedStream(decoder->getStreamInfo())) return {ConversionStatus::UNSUPPORTED};

  const double maxSeconds = static_cast<double>(maxFrameCount) / SAMPLE_RATE + DECLARED_DURATION_TOLERANCE_SECONDS;
  if (decoder->getStreamInfo().declaredSeconds > maxSeconds) return {ConversionStatus::TOO_LONG};
  return writeStream(*decoder, wavPath, maxFrameCount);
}

}  // namespace trunkline::importing
