#pragma once

#include "../dsp/ChannelStrip.h"
#include "../sampler/GainEnvelope.h"
#include "../sampler/Sampler.h"
#include "Processor.h"
#include "TrackArguments.h"

namespace trunkline {

// Sampler → effects → gain envelope → ChannelStrip.
class TrackProcessor final : public Processor {
 public:
  void applyCommand(ValueReader &reader, std::vector<PcmBuffer> buffers) override {
    switch (reader.readEnum<Command>("command")) {
      case Command::SET_GAIN:
        if (const float gain = reader.readGain("gain"); !reader.getFailure()) strip_.setGain(gain);
        break;
      case Command::SET_PAN:
        if (const double pan = reader.readNumber("pan", -1, 1); !reader.getFailure()) {
          strip_.setPan(static_cast<float>(pan));
        }
        break;
      case Command::SET_GAIN_ENVELOPE:
        if (const auto points = readGainPoints(reader); !reader.getFailure()) schedule_.setGainPoints(points);
        break;
      case Command::SET_EFFECTS:
        if (const auto effects = readEffects(reader); !reader.getFailure() && !effects_.setEffects(effects)) {
          reader.reportFailure("effects must be at most 8, with distinct ids and the value count of a known type");
        }
        break;
      case Command::SET_SEQUENCE:
        if (const auto sequence = readSequence(reader, std::move(buffers)); !reader.getFailure()) {
          schedule_.setSequence(sequence);
        }
        break;
      case Command::START_SEQUENCE: {
        const Transport transport = readTransport(reader);
        const auto sequence = readSequence(reader, std::move(buffers));
        if (!reader.getFailure()) schedule_.startSequence(sequence, transport);
        break;
      }
      case Command::TRIGGER_SEQUENCE:
        if (const auto sequence = readSequence(reader, std::move(buffers)); !reader.getFailure()) {
          schedule_.triggerSequence(sequence);
        }
        break;
      case Command::START_TRANSPORT:
        if (const auto transport = readTransport(reader); !reader.getFailure()) schedule_.startTransport(transport);
        break;
      case Command::STOP_TRANSPORT:
        schedule_.stopTransport();
        break;
      case Command::COUNT:
        break;
    }
  }

  float takeReading(ValueReader &reader) override {
    schedule_.freeUnusedCues();
    const auto reading = reader.readEnum<Reading>("reading");
    if (reading == Reading::GAIN_REDUCTION_DB) return effects_.readGainReductionDb(readEffectId(reader));
    return reading == Reading::LEFT_PEAK ? strip_.takeLeftPeak() : strip_.takeRightPeak();
  }

  void processBlock(const StereoBlock &block) override {
    bool hasVoices = false;
    int64_t songFrame = 0;
    for (size_t offset = 0; offset < block.size();) {
      const int64_t contextFrame = block.contextFrame + static_cast<int64_t>(offset);
      const Segment segment = playhead_.takeSegment(contextFrame, block.size() - offset);
      const size_t frameCount = segment.frameCount;
      const StereoBlock part{block.left.subspan(offset, frameCount), block.right.subspan(offset, frameCount)};
      hasVoices |= sampler_.mixSegment(segment, part);
      envelope_.evaluateSegment(segment, offset, isAudible_);
      if (offset == 0) songFrame = segment.songFrame;
      offset += frameCount;
    }

    const bool hasInput = hasVoices && (measurePeak(block.left) > 0 || measurePeak(block.right) > 0);
    isAudible_ = effects_.process(block, songFrame, hasInput);
    if (!isAudible_) return strip_.skipSilentBlock();
    envelope_.processBlock(block);
    strip_.processBlock(block);
  }

 private:
  Schedule schedule_;
  Playhead playhead_{schedule_};
  Sampler sampler_;
  EffectChain effects_;
  GainEnvelope envelope_;
  ChannelStrip strip_;
  bool isAudible_ = false;
};

}  // namespace trunkline
