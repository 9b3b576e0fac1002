// A Node-API addon that installs react-native-audio-api's JSI bindings, and with them the app's, on Node's global.
#include <NodeApiJsiRuntime.h>
#include <audioapi/AudioAPIModuleInstaller.h>
#include <audioapi/ios/core/IOSAudioPlayer.h>
#include <dlfcn.h>

#include "../../../native/jsi/JsiValues.h"
#include "GraphInspector.h"
#include "NodeCallInvoker.h"

namespace trunkline::host {

using Microsoft::NodeApiJsi::FuncPtr;
using Microsoft::NodeApiJsi::IFuncResolver;
using Microsoft::NodeApiJsi::JSRuntimeApi;

struct ProcessSymbolResolver final : IFuncResolver {
  FuncPtr getFuncPtr(const char *name) override { return static_cast<FuncPtr>(dlsym(RTLD_DEFAULT, name)); }
};

// Fills two Float32Arrays of whole blocks with the output of the latest AudioContext.
jsi::Value renderLiveFrames(const JsiCall &call) {
  constexpr size_t BLOCK_FRAMES = audioapi::RENDER_QUANTUM_SIZE;
  const auto left = call.getElements<float>(0);
  const auto right = call.getElements<float>(1);
  audioapi::IOSAudioPlayer *player = audioapi::IOSAudioPlayer::latestInstance;
  const size_t frameCount = player != nullptr ? std::min(left.size(), right.size()) : 0;
  for (size_t frame = 0; frame + BLOCK_FRAMES <= frameCount; frame += BLOCK_FRAMES) {
    const auto &block = player->renderBlock();
    std::copy_n(block.getChannel(0)->begin(), BLOCK_FRAMES, &left[frame]);
    std::copy_n(block.getChannel(1)->begin(), BLOCK_FRAMES, &right[frame]);
  }
  return jsi::Value::undefined();
}

jsi::Value readChannels(const JsiCall &call) {
  const PcmBuffer buffer = call.getBuffer(0);
  jsi::Array channels(call.runtime, buffer.channels.size());
  for (size_t index = 0; index < buffer.channels.size(); index++) {
    channels.setValueAtIndex(call.runtime, index, createArrayBuffer(call.runtime, buffer.channels[index]));
  }
  return channels;
}

jsi::Value countConnectedNodes(const JsiCall &call) {
  const auto context = call.getHostObject<audioapi::BaseAudioContextHostObject>(0)->getContext();
  return GraphInspector::countUpstreamNodes(*context->getDestination());
}

void installBindings(napi_env env) {
  // These objects are never deleted, because worker threads can use them while the process exits.
  auto *api = new JSRuntimeApi(new ProcessSymbolResolver());
  JSRuntimeApi::setCurrent(api);
  jsi::Runtime &runtime = *Microsoft::NodeApiJsi::makeNodeApiJsiRuntime(env, api, [] {}).release();

  const jsi::Scope scope(runtime);
  const auto callInvoker = std::make_shared<NodeCallInvoker>(env, runtime);
  const auto eventRegistry = std::make_shared<audioapi::AudioEventHandlerRegistry>(&runtime, callInvoker);
  audioapi::AudioAPIModuleInstaller::injectJSIBindings(&runtime, callInvoker, eventRegistry);

  jsi::Object target(runtime);
  addFunction(runtime, target, "renderLiveFrames", renderLiveFrames);
  addFunction(runtime, target, "readChannels", readChannels);
  addFunction(runtime, target, "countConnectedNodes", countConnectedNodes);
  runtime.global().setProperty(runtime, "trunklineHost", target);
}

}  // namespace trunkline::host

NAPI_MODULE_INIT() {
  trunkline::host::installBindings(env);
  return exports;
}
