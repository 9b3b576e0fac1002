#pragma once

#include <ReactCommon/CallInvoker.h>
#include <jsi/jsi.h>
#include <node_api.h>

#include <memory>
#include <mutex>

namespace trunkline::host {

// Runs functions on Node's main thread. It does not keep the event loop alive.
class NodeCallInvoker final : public facebook::react::CallInvoker {
 public:
  NodeCallInvoker(napi_env env, facebook::jsi::Runtime &runtime) {
    napi_value name;
    napi_create_string_utf8(env, "NodeCallInvoker", NAPI_AUTO_LENGTH, &name);
    napi_create_threadsafe_function(env, nullptr, nullptr, name, 0, 1, nullptr, closeQueue, &runtime, runFunction,
                                    &queue_);
    napi_unref_threadsafe_function(env, queue_);
  }

  void invokeAsync(facebook::react::CallFunc &&function) noexcept override {
    const std::lock_guard lock(mutex_);
    if (queue_ == nullptr) return;
    napi_call_threadsafe_function(queue_, new facebook::react::CallFunc(std::move(function)), napi_tsfn_nonblocking);
  }

  void invokeSync(facebook::react::CallFunc &&) override { throw std::logic_error("invokeSync is not supported"); }

 private:
  // Node destroys the queue at exit, while a worker thread can still be finishing a task.
  static void closeQueue(napi_env, void *, void *) {
    const std::lock_guard lock(mutex_);
    queue_ = nullptr;
  }

  static void runFunction(napi_env env, napi_value, void *context, void *data) {
    if (env == nullptr) return;
    auto &runtime = *static_cast<facebook::jsi::Runtime *>(context);
    const facebook::jsi::Scope scope(runtime);
    const std::unique_ptr<facebook::react::CallFunc> function(static_cast<facebook::react::CallFunc *>(data));
    (*function)(runtime);
  }

  static inline std::mutex mutex_;
  static inline napi_threadsafe_function queue_ = nullptr;
};

}  // namespace trunkline::host
