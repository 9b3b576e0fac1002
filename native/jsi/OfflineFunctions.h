// The offline rendering functions of NativeBindings in src/platform/audio/nativeBindings.ts.
#pragma once

#include "../nodes/BufferArguments.h"
#include "../nodes/ProcessorFactory.h"
#include "OfflineGraph.h"
#include "RenderAheadProcessor.h"
#include "TaskRunner.h"

namespace trunkline::bindings {

struct OfflineNodeHostObject final : jsi::HostObject {
  // Null after the node is released. A render in progress holds its own reference.
  std::shared_ptr<Processor> processor;
};

inline jsi::Value createOfflineNode(const JsiCall &call, const std::shared_ptr<WorkQueue> &trackWorkers) {
  ValueReader reader = call.getReader(0);
  auto processor = createProcessor(reader);
  call.throwOnFailure(reader);
  if (dynamic_cast<TrackProcessor *>(processor.get()) != nullptr) {
    processor = std::make_unique<RenderAheadProcessor>(std::move(processor), trackWorkers);
  }
  const auto node = std::make_shared<OfflineNodeHostObject>();
  node->processor = std::move(processor);
  return jsi::Object::createFromHostObject(call.runtime, node);
}

inline std::vector<OfflineNode> readOfflineNodes(const JsiCall &call) {
  const jsi::Array handles = call.getObject(0).asArray(call.runtime);
  const auto nodeCount = static_cast<int64_t>(handles.size(call.runtime));
  ValueReader reader = call.getReader(1);
  std::vector<OfflineNode> nodes;
  for (int64_t index = 0; index < nodeCount; index++) {
    const jsi::Object handle = handles.getValueAtIndex(call.runtime, nodes.size()).asObject(call.runtime);
    const auto processor = handle.asHostObject<OfflineNodeHostObject>(call.runtime)->processor;
    if (!processor) call.throwError("node is released");
    nodes.push_back({processor, static_cast<size_t>(reader.readInteger("targetIndex", index + 1, nodeCount))});
  }
  call.throwOnFailure(reader);
  return nodes;
}

inline jsi::Value renderNodes(const JsiCall &call, TaskRunner &tasks) {
  ValueReader reader = call.getReader(2);
  const FrameRange range = reader.readRange(MAX_BUFFER_FRAMES);
  if (range.size() == 0) reader.reportFailure("range must not be empty");
  call.throwOnFailure(reader);
  return tasks.startTask(call, TaskKind::RENDER, [nodes = readOfflineNodes(call), range](const std::atomic<bool> &) {
    return returnBuffer(renderOfflineNodes(nodes, range));
  });
}

}  // namespace trunkline::bindings
