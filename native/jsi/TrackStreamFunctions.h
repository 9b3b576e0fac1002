// The track stream functions of NativeBindings in src/platform/audio/nativeBindings.ts.
#pragma once

#include <utility>

#include "../nodes/BufferArguments.h"
#include "TaskRunner.h"
#include "TrackStream.h"

namespace trunkline::bindings {

inline jsi::Value createTrackStream(const JsiCall &call) {
  return jsi::Object::createFromHostObject(call.runtime, std::make_shared<TrackStreamHostObject>());
}

inline jsi::Value getStreamFrame(const JsiCall &call) {
  return static_cast<double>(call.getHostObject<TrackStreamHostObject>(0)->currentFrame->load());
}

inline jsi::Value writeStream(const JsiCall &call, TaskRunner &tasks) {
  const auto stream = call.getHostObject<TrackStreamHostObject>(0);
  ValueReader reader = call.getReader(1);
  const int64_t frameCount = reader.readInteger("frameCount", 1, MAX_BUFFER_FRAMES);
  call.throwOnFailure(reader);
  const std::string path = call.getString(2);
  if (!stream->processor) call.throwError("stream is released or already written");

  auto task = [processor = std::shared_ptr<Processor>(std::move(stream->processor)), frameCount, path,
               currentFrame = stream->currentFrame](const std::atomic<bool> &isCancelled) mutable {
    // Frees the track's effects and samples before JavaScript can start the next track.
    const auto ownedProcessor = std::move(processor);
    return returnNumber(streamToWav(*ownedProcessor, frameCount, path, *currentFrame, isCancelled));
  };
  return tasks.startTask(call, TaskKind::LONG, std::move(task));
}

}  // namespace trunkline::bindings
