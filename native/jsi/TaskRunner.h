#pragma once

#include <ReactCommon/CallInvoker.h>

#include <atomic>
#include <utility>

#include "JsiValues.h"
#include "WorkQueue.h"

namespace trunkline {

// Runs once on the JavaScript thread and creates the value of a finished task.
using TaskResult = std::function<jsi::Value(jsi::Runtime &)>;
// Runs on a worker thread, so it must not capture JSI values. It fails by throwing a std::exception.
using Task = std::function<TaskResult(const std::atomic<bool> &isCanceled)>;

// Each kind has its own threads, so that a stretch never delays the decoding of a tapped sample.
enum class TaskKind { SHORT, LONG, RENDER, RECORDING };

inline TaskResult returnBuffer(PcmBuffer buffer) {
  // The buffer is moved out, so that releasing it in JavaScript drops the last reference.
  return [buffer = std::move(buffer)](jsi::Runtime &runtime) mutable {
    return createBufferValue(runtime, std::move(buffer));
  };
}

inline TaskResult returnNumber(double value) {
  return [value](jsi::Runtime &) { return jsi::Value(value); };
}

class TaskRunner {
 public:
  TaskRunner(jsi::Runtime &runtime, std::shared_ptr<facebook::react::CallInvoker> callInvoker)
      : callInvoker_(std::move(callInvoker)) {
    const jsi::Function mapConstructor = runtime.global().getPropertyAsFunction(runtime, "Map");
    runtime.global().setProperty(runtime, CALLBACKS_NAME, mapConstructor.callAsConstructor(runtime));
  }

  // The last argument of `call` is a TaskCallback of nativeBindings.ts. Returns a function that cancels the task.
  jsi::Value startTask(const JsiCall &call, TaskKind kind, Task task) {
    jsi::Runtime &runtime = call.runtime;
    const double taskId = ++lastTaskId_;
    callMapMethod(runtime, "set", taskId, call.getObject(call.getArgumentCount() - 1).asFunction(runtime));

    const auto isCanceled = std::make_shared<std::atomic<bool>>(false);
    queues_[static_cast<size_t>(kind)]->enqueueJob(
        [callInvoker = callInvoker_, taskId, task = std::move(task), isCanceled]() mutable {
          // The task's captures are destroyed first, so that JavaScript holds the last reference to each buffer.
          auto reportOutcome = runTask(taskId, std::exchange(task, nullptr), *isCanceled);
          callInvoker->invokeAsync(std::move(reportOutcome));
        });

    return createAction(runtime, [isCanceled] { *isCanceled = true; });
  }

 private:
  // The callbacks stay in a JavaScript Map, because a JSI value that a worker holds could outlive its runtime.
  static constexpr const char *CALLBACKS_NAME = "trunklineTaskCallbacks";

  static jsi::Value callMapMethod(jsi::Runtime &runtime, const char *name, double taskId,
                                  const jsi::Value &value = {}) {
    const jsi::Object callbacks = runtime.global().getPropertyAsObject(runtime, CALLBACKS_NAME);
    return callbacks.getPropertyAsFunction(runtime, name).callWithThis(runtime, callbacks, taskId, value);
  }

  // Returns the function that reports the outcome on the JavaScript thread.
  static facebook::react::CallFunc runTask(double taskId, const Task &task, const std::atomic<bool> &isCanceled) {
    TaskResult result;
    std::string errorMessage;
    try {
      result = task(isCanceled);
    } catch (const std::exception &error) {
      errorMessage = error.what();
    }
    return [taskId, result = std::move(result), errorMessage](jsi::Runtime &runtime) {
      const jsi::Function callback = callMapMethod(runtime, "get", taskId).asObject(runtime).asFunction(runtime);
      callMapMethod(runtime, "delete", taskId);
      if (result) {
        callback.call(runtime, nullptr, result(runtime));
      } else {
        callback.call(runtime, jsi::String::createFromUtf8(runtime, errorMessage));
      }
    };
  }

  const std::shared_ptr<facebook::react::CallInvoker> callInvoker_;
  // Indexed by TaskKind. The chunks of a render must run in order. A recording occupies its thread until it ends.
  const std::array<std::shared_ptr<WorkQueue>, 4> queues_{
      std::make_shared<WorkQueue>(2), std::make_shared<WorkQueue>(2), std::make_shared<WorkQueue>(1),
      std::make_shared<WorkQueue>(INT32_MAX)};
  double lastTaskId_ = 0;
};

}  // namespace trunkline
