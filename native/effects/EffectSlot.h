#pragma once

#include <algorithm>
#include <memory>
#include <utility>

#include "Effect.h"
#include "SmoothedParameters.h"
#include "parts/DelayCrossfade.h"
#include "parts/Float4.h"

namespace trunkline::effects {

// Runs one effect on the audio thread: smooths its parameters, fades it in and out, and skips it during silence.
class EffectSlot {
 public:
  EffectSlot(std::unique_ptr<Effect> effect, const SmoothedParameters &parameters)
      : effect_(std::move(effect)), parameters_(parameters) {}

  Effect &getEffect() { return *effect_; }
  int getRemainingTailFrameCount() const { return remainingTailFrameCount_; }
  bool isFadedOut() const { return fadePosition_ == 0; }

  void setParameters(const ParameterValues &values) { parameters_.setTargets(values); }
  void startFadeIn() { fadeTarget_ = TRANSITION_FRAME_COUNT; }
  void startFadeOut() { fadeTarget_ = 0; }
  void finishFade() { fadePosition_ = fadeTarget_; }

  // Returns whether `block` has signal afterwards.
  bool processBlock(const StereoBlock &block, int64_t songFrame, bool hasInput) {
    const int frameCount = static_cast<int>(block.size());
    if (!hasInput && remainingTailFrameCount_ <= 0) {
      skipFrames(frameCount);
      return false;
    }
    if (isSkipping_) resumeAt(songFrame);
    const bool hasNewParameters = parameters_.isSmoothing();
    processFrames(block, songFrame);
    remainingTailFrameCount_ -= frameCount;
    if (hasInput) extendTail(effect_->getTailFrameCount());
    if (hasNewParameters) extendTail(effect_->getTailFrameCount() + 2 * DelayCrossfade::FRAME_COUNT);
    return true;
  }

 private:
  void extendTail(int frameCount) { remainingTailFrameCount_ = std::max(remainingTailFrameCount_, frameCount); }

  void skipFrames(int frameCount) {
    isSkipping_ = true;
    skippedFrameCount_ += frameCount;
    finishFade();
  }

  void resumeAt(int64_t songFrame) {
    parameters_.jumpToTargets();
    effect_->setParameters(parameters_.getValues());
    effect_->resumeAt(songFrame, skippedFrameCount_);
    isSkipping_ = false;
    skippedFrameCount_ = 0;
  }

  void processFrames(const StereoBlock &block, int64_t songFrame) {
    size_t frame = 0;
    for (; frame < block.size() && (parameters_.isSmoothing() || fadePosition_ != fadeTarget_); ++frame) {
      processTransitionFrame(sliceBlock(block, frame, 1), songFrame++);
    }
    if (frame < block.size() && !isFadedOut()) {
      effect_->processBlock(sliceBlock(block, frame, block.size() - frame), songFrame);
    }
  }

  void processTransitionFrame(const StereoBlock &block, int64_t songFrame) {
    if (parameters_.isSmoothing()) {
      parameters_.advanceFrame();
      effect_->setParameters(parameters_.getValues());
    }
    fadePosition_ += std::clamp(fadeTarget_ - fadePosition_, -1, 1);
    // The input is faded as well as the output, or a delay line would record a step and play it later as a click.
    const float gain = static_cast<float>(fadePosition_) / TRANSITION_FRAME_COUNT;
    const StereoFrame input = readFrame(block, 0);
    writeFrame(block, 0, gain * input);
    effect_->processBlock(block, songFrame);
    writeFrame(block, 0, gain * readFrame(block, 0) + (1 - gain * gain) * input);
  }

  std::unique_ptr<Effect> effect_;
  SmoothedParameters parameters_;
  // From 0, where the slot is transparent, to TRANSITION_FRAME_COUNT.
  int fadePosition_ = 0;
  int fadeTarget_ = 0;
  int remainingTailFrameCount_ = 0;
  bool isSkipping_ = true;
  int64_t skippedFrameCount_ = 0;
};

}  // namespace trunkline::effects
