#pragma once

#include <algorithm>
#include <array>

#include "Effect.h"
#include "parts/StateVariableFilter.h"
#include "parts/Units.h"
#include "reverb/Diffuser.h"
#include "reverb/FeedbackNetwork.h"

namespace trunkline::effects {

// Low cut → pre-delay → Diffuser → FeedbackNetwork. The wet signal is computed one block of REVERB_BLOCK_FRAMES late,
// which counts toward the pre-delay.
class Reverb final : public Effect {
 public:
  enum Parameter { SIZE, DECAY_MS, DAMPING, PRE_DELAY_MS, LOW_CUT_HZ, MIX, PARAMETER_COUNT };
  static constexpr ParameterSpec PARAMETER_SPECS[] = {
      {0, 1},
      {300, 10000, Smoothing::LOGARITHMIC},
      {0, 1},
      {0, 200, Smoothing::NONE},
      {20, 1000, Smoothing::LOGARITHMIC},
      {0, 1},
  };

  void setParameters(const ParameterValues &values) override {
    decayFrames_ = convertMsToFrames(values[DECAY_MS]);
    room_ = {.scale = MIN_ROOM_SCALE + (1 - MIN_ROOM_SCALE) * values[SIZE],
             .decayNepersPerFrame = DECAY_DB * NEPERS_PER_DB / decayFrames_,
             .damping = values[DAMPING]};
    inputGain_ = 1 / (Diffuser::GAIN * FeedbackNetwork::getGain(room_));
    const int preDelayFrames = roundToFrame(convertMsToFrames(values[PRE_DELAY_MS]));
    for (BlockDelayLine &line : preDelays_) line.setDelay(std::max(0, preDelayFrames - REVERB_BLOCK_FRAMES));
    lowCut_.setHighPass(values[LOW_CUT_HZ]);
    mix_ = convertMixToGains(values[MIX]);
  }

  void resumeAt(int64_t songFrame, int64_t /*skippedFrameCount*/) override {
    // Blocks are aligned to the song, so the output does not depend on when playback started.
    bufferedFrameCount_ = static_cast<uint64_t>(songFrame) % REVERB_BLOCK_FRAMES;
    for (BlockDelayLine &line : preDelays_) line.finishCrossfade();
    diffuser_.setScale(room_.scale);
    diffuser_.finishCrossfade();
    network_.setRoom(room_);
    network_.resumeAt(songFrame - static_cast<int64_t>(bufferedFrameCount_));
  }

  void processBlock(const StereoBlock &block, int64_t /*songFrame*/) override {
    for (size_t startFrame = 0; startFrame < block.size();) {
      const size_t frameCount = std::min(block.size() - startFrame, REVERB_BLOCK_FRAMES - bufferedFrameCount_);
      const StereoBlock slice = sliceBlock(block, startFrame, frameCount);
      bufferInput(slice);
      mixWetSignal(slice.left, wetBlock_[0] + bufferedFrameCount_, mix_);
      mixWetSignal(slice.right, wetBlock_[1] + bufferedFrameCount_, mix_);
      startFrame += frameCount;
      bufferedFrameCount_ += frameCount;
      if (bufferedFrameCount_ == REVERB_BLOCK_FRAMES) renderWetBlock();
    }
  }

  int getTailFrameCount() const override {
    return 2 * MAX_PRE_DELAY_FRAMES + roundToFrame(decayFrames_ * TAIL_DECAY_DB / DECAY_DB);
  }

 private:
  // DECAY_MS is the time in which the tail falls by this much.
  static constexpr float DECAY_DB = 60;
  // Shorter delay lines have so few resonances that single ones become audible.
  static constexpr float MIN_ROOM_SCALE = 0.42f;
  static constexpr int MAX_PRE_DELAY_FRAMES = static_cast<int>(convertMsToFrames(PARAMETER_SPECS[PRE_DELAY_MS].max));
  static constexpr float SILENT_BLOCK[REVERB_BLOCK_FRAMES] = {};

  static void mixWetSignal(std::span<float> samples, const float *wetSamples, MixGains mix) {
    for (size_t frame = 0; frame < samples.size(); ++frame) {
      samples[frame] = mix.dry * samples[frame] + mix.wet * wetSamples[frame];
    }
  }

  void bufferInput(const StereoBlock &input) {
    const StereoBlock buffer = {{preDelays_[0].getInputBlock() + bufferedFrameCount_, input.size()},
                                {preDelays_[1].getInputBlock() + bufferedFrameCount_, input.size()}};
    // A local copy cannot alias the samples, so its state stays in registers.
    StateVariableFilter lowCut = lowCut_;
    for (size_t frame = 0; frame < input.size(); ++frame) {
      writeFrame(buffer, frame, inputGain_ * lowCut.processFrame(readFrame(input, frame)));
    }
    lowCut_ = lowCut;
  }

  void renderWetBlock() {
    const QuadBlock delayed = {preDelays_[0].readOutputBlock(), preDelays_[1].readOutputBlock(), SILENT_BLOCK,
                               SILENT_BLOCK};
    diffuser_.setScale(room_.scale);
    network_.setRoom(room_);
    wetBlock_ = network_.processBlock(diffuser_.processBlock(delayed));
    for (BlockDelayLine &line : preDelays_) line.advanceBlock();
    bufferedFrameCount_ = 0;
  }

  float decayFrames_ = 0;
  Room room_;
  float inputGain_ = 0;
  MixGains mix_;

  StateVariableFilter lowCut_;
  std::array<BlockDelayLine, 2> preDelays_ = {BlockDelayLine(MAX_PRE_DELAY_FRAMES),
                                              BlockDelayLine(MAX_PRE_DELAY_FRAMES)};
  Diffuser diffuser_;
  FeedbackNetwork network_;
  size_t bufferedFrameCount_ = 0;
  std::array<const float *, 2> wetBlock_ = {SILENT_BLOCK, SILENT_BLOCK};
};

}  // namespace trunkline::effects
