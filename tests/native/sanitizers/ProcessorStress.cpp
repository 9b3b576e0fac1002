// Sends seeded random commands, some of them corrupted, to a track and a bus while another thread renders them.
// It fails if that thread allocates or frees memory, or produces a sample that is not finite.
#include <cstdlib>
#include <numeric>
#include <random>
#include <thread>

#include "../../../native/nodes/ProcessorFactory.h"

extern "C" int __sanitizer_install_malloc_and_free_hooks(void (*)(const volatile void *, size_t),
                                                         void (*)(const volatile void *));

namespace trunkline::stress {

constexpr int COMMAND_COUNT = 10000;
constexpr int EFFECT_TYPE_COUNT = std::size(effects::EFFECT_TYPES);
constexpr int64_t SONG_FRAMES = 20000;

using Values = std::vector<double>;

thread_local bool isProcessing = false;
std::atomic<int> memoryOperationCount{0};
std::atomic<int> audibleBlockCount{0};
std::atomic<int64_t> contextFrame{0};
std::mt19937 generator(1);

void requireThat(bool condition, const char *description) {
  if (condition) return;
  std::fprintf(stderr, "Failed: %s\n", description);
  std::abort();
}

double drawNumber(double min, double max) { return std::uniform_real_distribution(min, max)(generator); }
double drawInteger(int64_t min, int64_t max) {
  return static_cast<double>(std::uniform_int_distribution(min, max)(generator));
}

void appendValues(Values &values, std::initializer_list<double> newValues) { values.insert(values.end(), newValues); }

bool applyValues(Processor &processor, const Values &values, std::vector<PcmBuffer> buffers = {}) {
  ValueReader reader(values);
  processor.applyCommand(reader, std::move(buffers));
  return !reader.getFailure();
}

PcmBuffer drawBuffer() {
  std::vector<float> channel(static_cast<size_t>(drawInteger(0, 4) == 0 ? drawInteger(0, 3) : drawInteger(4, 3000)));
  for (float &sample : channel) sample = static_cast<float>(drawNumber(-1, 1));
  return createPcmBuffer(std::vector(static_cast<size_t>(drawInteger(1, 2)), channel));
}

void appendTransport(Values &values) {
  appendValues(values, {drawInteger(contextFrame - 300, contextFrame + 1000), drawInteger(-500, SONG_FRAMES)});
  if (drawInteger(0, 2) == 0) return values.push_back(0);
  const double loopStart = drawInteger(0, SONG_FRAMES);
  appendValues(values, {1, loopStart, loopStart + drawInteger(1, 1000)});
}

void appendEvents(Values &values) {
  // A dense sequence exceeds the sampler's voice limit.
  const int64_t maxGapFrames = drawInteger(0, 100) == 0 ? 10 : 3000;
  for (double frame = drawInteger(-500, 500); frame < SONG_FRAMES; frame += drawInteger(0, maxGapFrames)) {
    const double rate = drawInteger(0, 1) == 0 ? 1 : std::copysign(drawNumber(0.1, 4), drawNumber(-1, 3));
    appendValues(values, {frame, drawInteger(0, 5000), drawInteger(0, 1), drawInteger(-20, 4000) / 2, rate});
    appendValues(values, {rate * drawNumber(0.5, 2), drawInteger(0, 1) * drawInteger(1, 2000)});
    appendValues(values,
                 {drawNumber(0, 1), drawNumber(0, 1), drawInteger(0, 300), drawInteger(0, 300), drawInteger(0, 1)});
  }
}

void appendEffects(Values &values) {
  std::array<double, EFFECT_TYPE_COUNT> types{};
  std::iota(types.begin(), types.end(), 0);
  std::shuffle(types.begin(), types.end(), generator);
  for (const double type : std::span(types).first(static_cast<size_t>(drawInteger(0, EFFECT_TYPE_COUNT)))) {
    const size_t valueCount = effects::EFFECT_TYPES[static_cast<size_t>(type)].parameterSpecs.size();
    appendValues(values, {type, type, drawInteger(0, 5) == 0 ? 1.0 : 0.0, static_cast<double>(valueCount)});
    for (size_t index = 0; index < valueCount; index++) {
      values.push_back(std::copysign(std::pow(10, drawNumber(-2, 4.5)), drawNumber(-1, 4)));
    }
  }
}

Values drawCommand() {
  const auto command = static_cast<Command>(drawInteger(0, static_cast<int>(Command::COUNT) - 1));
  Values values{static_cast<double>(command)};
  if (command == Command::SET_GAIN || command == Command::SET_PAN) values.push_back(drawNumber(0, 1));
  if (command == Command::SET_EFFECTS) appendEffects(values);
  if (command == Command::START_SEQUENCE || command == Command::START_TRANSPORT) appendTransport(values);
  if (command == Command::SET_SEQUENCE || command == Command::START_SEQUENCE || command == Command::TRIGGER_SEQUENCE) {
    appendEvents(values);
  }
  if (command == Command::SET_GAIN_ENVELOPE) {
    for (double frame = 0; frame < SONG_FRAMES; frame += drawInteger(0, 2000))
      appendValues(values, {frame, drawNumber(0, 1)});
  }
  return values;
}

void corruptOneValue(Values &values) {
  constexpr std::array<double, 11> EXTREMES{NAN, INFINITY, -INFINITY, 1e300, -1, 0, 0.5, 1e-300, 4096, 0x1p40, -0x1p40};
  const auto index = static_cast<size_t>(drawInteger(0, std::ssize(values) - 1));
  values[index] = EXTREMES[static_cast<size_t>(drawInteger(0, EXTREMES.size() - 1))];
}

void renderBlock(TrackProcessor &track, BusProcessor &bus, size_t frameCount) {
  std::array<float, MAX_BLOCK_FRAMES> left{};
  std::array<float, MAX_BLOCK_FRAMES> right{};
  const StereoBlock block{std::span(left).first(frameCount), std::span(right).first(frameCount), contextFrame};
  isProcessing = true;
  track.processBlock(block);
  requireThat(std::isfinite(measurePeak(left)) && std::isfinite(measurePeak(right)), "track output is finite");
  bus.processBlock(block);
  isProcessing = false;
  if (!isSilent(block)) audibleBlockCount++;
  contextFrame += static_cast<int64_t>(frameCount);
}

void sendRandomCommand(TrackProcessor &track, BusProcessor &bus) {
  Values values = drawCommand();
  const bool isCorrupted = drawInteger(0, 3) == 0;
  if (isCorrupted) corruptOneValue(values);
  requireThat(applyValues(track, values, {drawBuffer(), drawBuffer()}) || isCorrupted, "a valid command is accepted");
  applyValues(bus, values);
  if (drawInteger(0, 50) > 0) return;
  const Values range{drawInteger(0, contextFrame), drawInteger(contextFrame, contextFrame + 5000)};
  ValueReader reader(range);
  bus.startRecording(reader);
}

void runStress() {
  __sanitizer_install_malloc_and_free_hooks([](const volatile void *, size_t) { memoryOperationCount += isProcessing; },
                                            [](const volatile void *) { memoryOperationCount += isProcessing; });
  TrackProcessor track;
  BusProcessor bus;
  std::atomic<int> sentCount{0};
  std::atomic<int> renderedCount{0};
  // The threads stay one command apart, so that each command races with the blocks that follow the previous one.
  std::thread audioThread([&] {
    for (; renderedCount < COMMAND_COUNT; renderedCount++, renderedCount.notify_one()) {
      sentCount.wait(renderedCount);
      // Android ends each output buffer with a partial block.
      const size_t partialFrames = 1 + static_cast<size_t>(renderedCount) % MAX_BLOCK_FRAMES;
      for (const size_t frameCount : {MAX_BLOCK_FRAMES, MAX_BLOCK_FRAMES, partialFrames})
        renderBlock(track, bus, frameCount);
    }
  });
  for (; sentCount < COMMAND_COUNT; sentCount++, sentCount.notify_one()) {
    renderedCount.wait(sentCount - 2);
    sendRandomCommand(track, bus);
  }
  audioThread.join();

  requireThat(memoryOperationCount == 0, "the audio thread neither allocates nor frees");
  requireThat(audibleBlockCount > COMMAND_COUNT, "a third of the blocks are audible");
}

}  // namespace trunkline::stress

int main() { trunkline::stress::runStress(); }
