// Conversions between JavaScript values and the engine's types.
#pragma once

#include <jsi/jsi.h>

#include <functional>

#include "../dsp/PcmBuffer.h"
#include "../nodes/ValueReader.h"

namespace trunkline {

namespace jsi = facebook::jsi;

// Empty after the buffer is released.
struct BufferHostObject final : jsi::HostObject {
  std::optional<PcmBuffer> buffer;
};

// Returns a NativeBuffer of src/platform/audio/nativeBindings.ts.
inline jsi::Value createBufferValue(jsi::Runtime &runtime, PcmBuffer buffer) {
  jsi::Object result(runtime);
  result.setProperty(runtime, "frameCount", static_cast<double>(buffer.getFrameCount()));
  result.setProperty(runtime, "channelCount", static_cast<double>(buffer.channels.size()));
  const auto hostObject = std::make_shared<BufferHostObject>();
  hostObject->buffer = std::move(buffer);
  result.setProperty(runtime, "handle", jsi::Object::createFromHostObject(runtime, hostObject));
  return result;
}

inline jsi::Value createArrayBuffer(jsi::Runtime &runtime, std::span<const float> values) {
  const jsi::Function constructor = runtime.global().getPropertyAsFunction(runtime, "ArrayBuffer");
  jsi::Object result =
      constructor.callAsConstructor(runtime, static_cast<double>(values.size_bytes())).asObject(runtime);
  std::copy(values.begin(), values.end(), reinterpret_cast<float *>(result.getArrayBuffer(runtime).data(runtime)));
  return result;
}

// The arguments of one call from JavaScript. A getter throws if its argument is missing or has another type.
class JsiCall {
 public:
  jsi::Runtime &runtime;

  JsiCall(jsi::Runtime &callRuntime, std::span<const jsi::Value> arguments)
      : runtime(callRuntime), arguments_(arguments) {}

  [[noreturn]] void throwError(const std::string &message) const { throw jsi::JSError(runtime, message); }

  void throwOnFailure(const ValueReader &reader) const {
    if (reader.getFailure()) throwError(*reader.getFailure());
  }

  jsi::Object getObject(size_t index) const { return getValue(index).asObject(runtime); }
  std::string getString(size_t index) const { return getValue(index).asString(runtime).utf8(runtime); }

  template <typename HostObject>
  std::shared_ptr<HostObject> getHostObject(size_t index) const {
    return getObject(index).template asHostObject<HostObject>(runtime);
  }

  // The elements of a typed array, valid until the call returns.
  template <typename Element>
  std::span<Element> getElements(size_t index) const {
    const jsi::Object array = getObject(index);
    const std::array<double, 2> bounds{array.getProperty(runtime, "byteOffset").asNumber(),
                                       array.getProperty(runtime, "byteLength").asNumber()};
    const jsi::Object buffer = array.getPropertyAsObject(runtime, "buffer");
    if (!buffer.isArrayBuffer(runtime)) throwError("Argument " + std::to_string(index) + " must be a typed array");
    jsi::ArrayBuffer storage = buffer.getArrayBuffer(runtime);

    ValueReader reader(bounds);
    const auto capacity = static_cast<int64_t>(storage.size(runtime));
    const int64_t offset = reader.readInteger("byteOffset", 0, capacity);
    const auto byteCount = static_cast<size_t>(reader.readInteger("byteLength", 0, capacity - offset));
    if (static_cast<size_t>(offset) % sizeof(Element) != 0) reader.reportFailure("byteOffset must be aligned");
    throwOnFailure(reader);
    return {reinterpret_cast<Element *>(storage.data(runtime) + offset), byteCount / sizeof(Element)};
  }

  ValueReader getReader(size_t index) const { return ValueReader(getElements<const double>(index)); }

  PcmBuffer getBuffer(size_t index) const { return unwrapBuffer(getValue(index)); }

  std::vector<PcmBuffer> getBuffers(size_t index) const {
    const jsi::Array handles = getObject(index).asArray(runtime);
    std::vector<PcmBuffer> buffers;
    for (size_t handleIndex = 0, count = handles.size(runtime); handleIndex < count; handleIndex++) {
      buffers.push_back(unwrapBuffer(handles.getValueAtIndex(runtime, handleIndex)));
    }
    return buffers;
  }

  size_t getArgumentCount() const { return arguments_.size(); }

 private:
  const jsi::Value &getValue(size_t index) const {
    if (index >= arguments_.size()) throwError("Argument " + std::to_string(index) + " is missing");
    return arguments_[index];
  }

  PcmBuffer unwrapBuffer(const jsi::Value &handle) const {
    const auto hostObject = handle.asObject(runtime).asHostObject<BufferHostObject>(runtime);
    if (!hostObject->buffer) throwError("buffer is released");
    return *hostObject->buffer;
  }

  std::span<const jsi::Value> arguments_;
};

using CallHandler = std::function<jsi::Value(const JsiCall &)>;

inline jsi::Function createFunction(jsi::Runtime &runtime, const char *name, CallHandler handleCall) {
  auto function = [handleCall = std::move(handleCall)](jsi::Runtime &callRuntime, const jsi::Value &,
                                                       const jsi::Value *arguments, size_t count) {
    return handleCall(JsiCall(callRuntime, {arguments, count}));
  };
  return jsi::Function::createFromHostFunction(runtime, jsi::PropNameID::forAscii(runtime, name), 0,
                                               std::move(function));
}

// A function without arguments or result.
inline jsi::Function createAction(jsi::Runtime &runtime, std::function<void()> runAction) {
  return createFunction(runtime, "action", [runAction = std::move(runAction)](const JsiCall &) {
    runAction();
    return jsi::Value::undefined();
  });
}

inline void addFunction(jsi::Runtime &runtime, jsi::Object &target, const char *name, CallHandler handleCall) {
  target.setProperty(runtime, name, createFunction(runtime, name, std::move(handleCall)));
}

}  // namespace trunkline
