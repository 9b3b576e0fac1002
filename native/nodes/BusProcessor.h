#pragma once

#include "../dsp/ChannelStrip.h"
#include "../dsp/Limiter.h"
#include "../dsp/Mailbox.h"
#include "../files/Recorder.h"
#include "Processor.h"

namespace trunkline {

// Limiter → Recorder → ChannelStrip.
class BusProcessor final : public Processor {
 public:
  ~BusProcessor() override { stopRecording(); }

  void applyCommand(ValueReader &reader, std::vector<PcmBuffer>) override {
    if (reader.readEnum<Command>("command") != Command::SET_GAIN) reader.reportFailure("A bus accepts only SET_GAIN");
    if (const float gain = reader.readGain("gain"); !reader.getFailure()) strip_.setGain(gain);
  }

  float takeReading(ValueReader &reader) override {
    const auto reading = reader.readEnum<Reading>("reading");
    if (reading == Reading::GAIN_REDUCTION_DB) return limiter_.takeGainReductionDb();
    return reading == Reading::LEFT_PEAK ? strip_.takeLeftPeak() : strip_.takeRightPeak();
  }

  // Control thread. `reader` holds a range of context frames at the input. Ends the previous recording.
  std::shared_ptr<Recorder> startRecording(ValueReader &reader) {
    const FrameRange range = reader.readRange(ValueReader::MAX_FRAME);
    if (reader.getFailure()) return nullptr;
    stopRecording();
    const auto recorder = std::make_shared<Recorder>(
        FrameRange{range.startFrame + Limiter::LATENCY_FRAMES, range.endFrame + Limiter::LATENCY_FRAMES});
    latestRecorder_ = recorder;
    recorders_.postValue(recorder);
    return recorder;
  }

  // Control thread.
  void stopRecording() {
    if (const auto recorder = latestRecorder_.lock()) recorder->stopCapture();
  }

  void processBlock(const StereoBlock &block) override {
    limiter_.processBlock(block);
    if (auto recorder = recorders_.receiveValue()) activeRecorder_ = std::move(recorder);
    if (activeRecorder_) activeRecorder_->captureBlock(block);
    const bool isBlockSilent = isSilent(block);
    strip_.processBlock(block);
    if (isBlockSilent) strip_.skipSilentBlock();
  }

 private:
  Limiter limiter_;
  Mailbox<Recorder> recorders_;
  std::weak_ptr<Recorder> latestRecorder_;
  std::shared_ptr<Recorder> activeRecorder_;
  ChannelStrip strip_;
};

}  // namespace trunkline
