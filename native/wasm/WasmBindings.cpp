// The engine's WebAssembly exports, for the browser preview and for Jest. dev/wasm/wasmInstance.ts calls them: it
// writes a call's numbers to resizeValues(), calls the export, and then checks getFailureMessage().
#include "../files/Crc32.h"
#include "../files/Peaks.h"
#include "../nodes/BufferArguments.h"
#include "../nodes/ProcessorFactory.h"

#define WASM_EXPORT(name) __attribute__((export_name(#name))) name

namespace trunkline::wasm {

std::vector<double> values;
std::vector<PcmBuffer> commandBuffers;
ValueReader reader{{}};
// The argument or the result of a call that transfers an array.
std::vector<uint8_t> bytes;

template <typename Element>
void returnArray(std::span<const Element> elements) {
  const auto *start = reinterpret_cast<const uint8_t *>(elements.data());
  bytes.assign(start, start + elements.size_bytes());
}

// A processor and the block in which its inputs are summed. The destination has no processor.
struct Node {
  std::unique_ptr<Processor> processor;
  std::array<float, 2 * MAX_BLOCK_FRAMES> samples{};
};

double *WASM_EXPORT(resizeValues)(size_t valueCount) {
  values.resize(valueCount);
  reader = ValueReader(values);
  return values.data();
}

const char *WASM_EXPORT(getFailureMessage)() { return reader.getFailure() ? reader.getFailure()->c_str() : nullptr; }
void WASM_EXPORT(resizeBytes)(size_t byteCount) { bytes = std::vector<uint8_t>(byteCount); }
uint8_t *WASM_EXPORT(getBytesAddress)() { return bytes.data(); }
size_t WASM_EXPORT(getByteCount)() { return bytes.size(); }

PcmBuffer *WASM_EXPORT(createBuffer)() {
  std::vector<std::vector<float>> channels(readChannelCount(reader));
  const auto frameCount = static_cast<size_t>(reader.readInteger("frameCount", 0, MAX_BUFFER_FRAMES));
  if (reader.getFailure()) return nullptr;
  for (auto &channel : channels) channel.resize(frameCount);
  return new PcmBuffer(createPcmBuffer(std::move(channels)));
}

const float *WASM_EXPORT(getChannelAddress)(PcmBuffer *buffer, size_t index) { return buffer->channels[index].data(); }
void WASM_EXPORT(deleteBuffer)(PcmBuffer *buffer) { delete buffer; }

Node *WASM_EXPORT(createDestination)() { return new Node; }
Node *WASM_EXPORT(createNode)() { return new Node{createProcessor(reader)}; }
void WASM_EXPORT(deleteNode)(Node *node) { delete node; }
float *WASM_EXPORT(getBlockAddress)(Node *node) { return node->samples.data(); }
void WASM_EXPORT(addCommandBuffer)(PcmBuffer *buffer) { commandBuffers.push_back(*buffer); }
void WASM_EXPORT(applyCommand)(Node *node) { node->processor->applyCommand(reader, std::exchange(commandBuffers, {})); }
float WASM_EXPORT(takeReading)(Node *node) { return node->processor->takeReading(reader); }

// Processes the node's block, adds it to the target's and clears it.
void WASM_EXPORT(renderNode)(Node *node, Node *target, double contextFrame) {
  const std::span<float> samples(node->samples);
  node->processor->processBlock(
      {samples.first(MAX_BLOCK_FRAMES), samples.last(MAX_BLOCK_FRAMES), static_cast<int64_t>(contextFrame)});
  for (size_t index = 0; index < samples.size(); index++) target->samples[index] += std::exchange(samples[index], 0.0f);
}

// Scales down a block that exceeds full scale, as the destination node of react-native-audio-api does.
void WASM_EXPORT(normalizeBlock)(Node *node) {
  const float peak = measurePeak(node->samples);
  if (peak <= 1) return;
  for (float &sample : node->samples) sample /= peak;
}

// `bus` must be a bus node.
std::shared_ptr<Recorder> *WASM_EXPORT(startRecording)(Node *bus) {
  const auto recorder = static_cast<BusProcessor &>(*bus->processor).startRecording(reader);
  return recorder ? new std::shared_ptr(recorder) : nullptr;
}

// Returns the samples captured since the previous call, and whether they are the last.
bool WASM_EXPORT(takeRecordedSamples)(std::shared_ptr<Recorder> *recorder) {
  std::vector<int16_t> samples;
  (*recorder)->takeSamples(samples);
  returnArray<int16_t>(samples);
  return (*recorder)->isFinished();
}

void WASM_EXPORT(stopRecording)(std::shared_ptr<Recorder> *recorder) { (*recorder)->stopCapture(); }
void WASM_EXPORT(deleteRecording)(std::shared_ptr<Recorder> *recorder) { delete recorder; }

void WASM_EXPORT(encodeWavHeader)(size_t frameCount, size_t channelCount) {
  const WavHeader header(frameCount, channelCount);
  returnArray<WavHeader>({&header, 1});
}

void WASM_EXPORT(encodeWavSamples)(PcmBuffer *buffer) {
  returnArray<int16_t>(interleaveAsInt16(readSlice(reader, *buffer)));
}

void WASM_EXPORT(measureBufferPeaks)(PcmBuffer *buffer) {
  returnArray<float>(measurePeaks(*buffer, readFramesPerPeak(reader)));
}

PcmBuffer *WASM_EXPORT(stretchBuffer)(PcmBuffer *buffer) {
  const StretchInput input = readStretchInput(reader, *buffer);
  if (reader.getFailure()) return nullptr;
  return new PcmBuffer(createPcmBuffer(*stretchAudio(input, [] { return false; })));
}

double WASM_EXPORT(computeBytesCrc32)() { return computeCrc32(bytes); }

}  // namespace trunkline::wasm
