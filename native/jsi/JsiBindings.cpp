// The one translation unit of native/ on the phone and on the Linux host. The patch of react-native-audio-api includes
// this file in the library's build and calls installAppBindings.
#include "BufferFunctions.h"
#include "NodeFunctions.h"
#include "OfflineFunctions.h"

namespace audioapi {

void installAppBindings(jsi::Runtime &runtime, const std::shared_ptr<react::CallInvoker> &callInvoker) {
  namespace bindings = trunkline::bindings;
  using trunkline::addFunction;

  jsi::Object target(runtime);
  const auto tasks = std::make_shared<trunkline::TaskRunner>(runtime, callInvoker);
  const auto addTask = [&](const char *name, auto startTask) {
    addFunction(runtime, target, name,
                [tasks, startTask](const trunkline::JsiCall &call) { return startTask(call, *tasks); });
  };

  addFunction(runtime, target, "createNode", bindings::createNode);
  addFunction(runtime, target, "releaseNode", bindings::releaseNode);
  addFunction(runtime, target, "applyCommand", bindings::applyCommand);
  addFunction(runtime, target, "takeReading", bindings::takeReading);
  addFunction(runtime, target, "setMemoryPressure", bindings::setMemoryPressure);
  addTask("startRecording", bindings::startRecording);

  const int coreCount = std::max(1, static_cast<int>(std::thread::hardware_concurrency()));
  const auto trackWorkers = std::make_shared<trunkline::WorkQueue>(coreCount);
  addFunction(runtime, target, "createOfflineNode", [trackWorkers](const trunkline::JsiCall &call) {
    return bindings::createOfflineNode(call, trackWorkers);
  });
  addTask("renderNodes", bindings::renderNodes);

  addFunction(runtime, target, "createBuffer", bindings::createBuffer);
  addFunction(runtime, target, "releaseBuffer", bindings::releaseBuffer);
  addTask("decodeFile", bindings::decodeFile);
  addTask("stretchBuffer", bindings::stretchBuffer);
  addTask("measurePeaks", bindings::measurePeaks);
  addTask("writeWav", bindings::writeWav);
  addTask("convertToWav", bindings::convertToWav);
  addTask("computeCrc32", bindings::computeCrc32);

  runtime.global().setProperty(runtime, "trunklineAudio", target);
}

}  // namespace audioapi
