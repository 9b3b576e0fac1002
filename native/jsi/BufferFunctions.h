// The buffer functions of NativeBindings in src/platform/audio/nativeBindings.ts.
#pragma once

#include "../dsp/DenormalGuard.h"
#include "../files/Crc32.h"
#include "../files/Peaks.h"
#include "../files/WavFileWriter.h"
#include "../import/WavConversion.h"
#include "../nodes/BufferArguments.h"
#include "FileDecoder.h"
#include "TaskRunner.h"

namespace trunkline::bindings {

inline jsi::Value createBuffer(const JsiCall &call) {
  std::vector<std::vector<float>> channels;
  for (size_t index = 0; index < call.getArgumentCount(); index++) {
    const auto samples = call.getElements<const float>(index);
    channels.emplace_back(samples.begin(), samples.end());
  }
  if (channels.empty() || channels.size() > 2 || channels.front().size() != channels.back().size()) {
    call.throwError("channels must be 1 or 2 arrays of equal length");
  }
  return createBufferValue(call.runtime, createPcmBuffer(std::move(channels)));
}

inline jsi::Value releaseBuffer(const JsiCall &call) {
  call.getHostObject<BufferHostObject>(0)->buffer.reset();
  return jsi::Value::undefined();
}

inline jsi::Value decodeFile(const JsiCall &call, TaskRunner &tasks) {
  ValueReader reader = call.getReader(1);
  const FrameRange range =
      reader.hasMoreValues() ? reader.readRange(MAX_BUFFER_FRAMES) : FrameRange{0, MAX_BUFFER_FRAMES};
  call.throwOnFailure(reader);
  return tasks.startTask(call, TaskKind::SHORT, [path = call.getString(0), range](const std::atomic<bool> &) {
    return returnBuffer(FileDecoder(path).decodeRange(range));
  });
}

inline jsi::Value stretchBuffer(const JsiCall &call, TaskRunner &tasks) {
  const PcmBuffer buffer = call.getBuffer(0);
  ValueReader reader = call.getReader(1);
  const StretchInput input = readStretchInput(reader, buffer);
  call.throwOnFailure(reader);
  return tasks.startTask(call, TaskKind::LONG, [input, inputOwner = buffer.owner](const std::atomic<bool> &isCanceled) {
    const DenormalGuard denormalGuard;
    auto channels = stretchAudio(input, [&] { return isCanceled.load(); });
    if (!channels) throw std::runtime_error("The stretch was canceled");
    return returnBuffer(createPcmBuffer(std::move(*channels)));
  });
}

inline jsi::Value measurePeaks(const JsiCall &call, TaskRunner &tasks) {
  ValueReader reader = call.getReader(1);
  const size_t framesPerPeak = readFramesPerPeak(reader);
  call.throwOnFailure(reader);
  return tasks.startTask(call, TaskKind::SHORT, [buffer = call.getBuffer(0), framesPerPeak](const std::atomic<bool> &) {
    return [peaks = trunkline::measurePeaks(buffer, framesPerPeak)](jsi::Runtime &runtime) {
      return createArrayBuffer(runtime, peaks);
    };
  });
}

inline jsi::Value writeWav(const JsiCall &call, TaskRunner &tasks) {
  const PcmBuffer buffer = call.getBuffer(0);
  ValueReader reader = call.getReader(1);
  const PcmBuffer slice = readSlice(reader, buffer);
  const auto fileFrame = static_cast<size_t>(reader.readInteger("fileFrame", 0, MAX_BUFFER_FRAMES));
  call.throwOnFailure(reader);
  const std::string path = call.getString(2);
  return tasks.startTask(call, TaskKind::SHORT, [path, slice, fileFrame](const std::atomic<bool> &) {
    if (const Failure failure = writeWavFile(path, slice, fileFrame)) throw std::runtime_error(*failure);
    return [](jsi::Runtime &) { return jsi::Value::undefined(); };
  });
}

inline jsi::Value convertToWav(const JsiCall &call, TaskRunner &tasks) {
  const std::string sourcePath = call.getString(0);
  const std::string wavPath = call.getString(1);
  ValueReader reader = call.getReader(2);
  const auto maxFrameCount = static_cast<size_t>(reader.readInteger("maxFrameCount", 1, MAX_BUFFER_FRAMES));
  call.throwOnFailure(reader);
  return tasks.startTask(call, TaskKind::LONG, [sourcePath, wavPath, maxFrameCount](const std::atomic<bool> &) {
    return [result = importing::convertToWav(sourcePath, wavPath, maxFrameCount)](jsi::Runtime &runtime) {
      return jsi::Array::createWithElements(runtime, static_cast<int>(result.status),
                                            static_cast<double>(result.frameCount));
    };
  });
}

inline jsi::Value computeCrc32(const JsiCall &call, TaskRunner &tasks) {
  const auto view = call.getElements<const uint8_t>(0);
  return tasks.startTask(call, TaskKind::SHORT,
                         [bytes = std::vector(view.begin(), view.end())](const std::atomic<bool> &) {
                           return returnNumber(trunkline::computeCrc32(bytes));
                         });
}

}  // namespace trunkline::bindings
