// Decodes the arguments that src/services/audio/nodeProtocol.ts encodes. A list extends to the end of the values.
#pragma once

#include "../effects/EffectChain.h"
#include "../sampler/Schedule.h"
#include "ValueReader.h"

namespace trunkline {

inline Transport readTransport(ValueReader &reader) {
  constexpr int64_t MAX_FRAME = ValueReader::MAX_FRAME;
  Transport transport;
  transport.contextFrame = reader.readInteger("contextFrame", -MAX_FRAME, MAX_FRAME);
  transport.songFrame = reader.readInteger("songFrame", -MAX_FRAME, MAX_FRAME);
  if (reader.readBoolean("hasLoop")) {
    const int64_t startFrame = reader.readInteger("loop.startFrame", -MAX_FRAME, MAX_FRAME);
    transport.loop = FrameRange{startFrame, reader.readInteger("loop.endFrame", startFrame + 1, MAX_FRAME)};
  }
  return transport;
}

inline SampleEvent readEvent(ValueReader &reader, const std::vector<PcmBuffer> &buffers, int64_t minStartFrame) {
  constexpr int64_t MAX_FRAME = ValueReader::MAX_FRAME;
  constexpr double MAX_RATE = 4096;
  constexpr double MIN_RATE_PRODUCT = 1 / (MAX_RATE * MAX_RATE);
  SampleEvent event;
  event.startFrame = reader.readInteger("startFrame", minStartFrame, MAX_FRAME);
  event.lengthFrames = reader.readInteger("lengthFrames", 0, MAX_FRAME);
  const auto bufferIndex = static_cast<size_t>(reader.readInteger("bufferIndex", 0, std::ssize(buffers) - 1));
  event.offsetFrames = reader.readNumber("offsetFrames", -MAX_FRAME, MAX_FRAME);
  event.rate = reader.readNumber("rate", -MAX_RATE, MAX_RATE);
  event.glideStartRate = reader.readNumber("glideStartRate", -MAX_RATE, MAX_RATE);
  event.glideFrames = reader.readNumber("glideFrames", 0, MAX_FRAME);
  if (event.glideFrames > 0 && (event.glideFrames < 1 || event.rate * event.glideStartRate < MIN_RATE_PRODUCT)) {
    reader.reportFailure("A glide needs glideFrames of at least 1, and a non-zero rate and glideStartRate of one sign");
  }
  event.startGain = reader.readGain("startGain");
  event.endGain = reader.readGain("endGain");
  event.fadeInFrames = reader.readNumber("fadeInFrames", 0, MAX_FRAME);
  event.fadeOutFrames = reader.readNumber("fadeOutFrames", 0, MAX_FRAME);
  event.ringsAcrossLoop = reader.readBoolean("ringsAcrossLoop");
  if (reader.getFailure()) return event;
  event.left = buffers[bufferIndex].channels.front();
  event.right = buffers[bufferIndex].channels.back();
  return event;
}

inline std::shared_ptr<const Sequence> readSequence(ValueReader &reader, std::vector<PcmBuffer> buffers) {
  std::vector<SampleEvent> events;
  while (reader.hasMoreValues()) {
    events.push_back(readEvent(reader, buffers, events.empty() ? -ValueReader::MAX_FRAME : events.back().startFrame));
  }
  return std::make_shared<Sequence>(std::move(events), std::move(buffers));
}

inline std::shared_ptr<const std::vector<GainPoint>> readGainPoints(ValueReader &reader) {
  const auto points = std::make_shared<std::vector<GainPoint>>();
  while (reader.hasMoreValues()) {
    const int64_t minFrame = points->empty() ? -ValueReader::MAX_FRAME : points->back().frame;
    const int64_t frame = reader.readInteger("point.frame", minFrame, ValueReader::MAX_FRAME);
    points->push_back({frame, reader.readGain("point.gain")});
  }
  return points;
}

inline int32_t readEffectId(ValueReader &reader) {
  return static_cast<int32_t>(reader.readInteger("effect.id", 0, INT32_MAX));
}

inline std::vector<EffectSettings> readEffects(ValueReader &reader) {
  constexpr int64_t MAX_VALUE_COUNT = 64;
  constexpr double MAX_VALUE = 1e9;
  std::vector<EffectSettings> effects;
  while (reader.hasMoreValues()) {
    EffectSettings &effect = effects.emplace_back();
    effect.id = readEffectId(reader);
    effect.type = static_cast<int32_t>(reader.readInteger("effect.type", 0, INT32_MAX));
    effect.bypass = reader.readBoolean("effect.bypass");
    effect.values.resize(static_cast<size_t>(reader.readInteger("effect.values.length", 0, MAX_VALUE_COUNT)));
    for (float &value : effect.values) {
      value = static_cast<float>(reader.readNumber("effect.values", -MAX_VALUE, MAX_VALUE));
    }
  }
  return effects;
}

}  // namespace trunkline
