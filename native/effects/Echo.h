#pragma once

#include "Effect.h"
#include "parts/DelayCrossfade.h"
#include "parts/DelayLine.h"
#include "parts/FeedbackTail.h"
#include "parts/OnePoleFilter.h"
#include "parts/Units.h"

namespace trunkline::effects {

// A stereo delay with both filters inside the feedback loop, so each repeat is thinner and darker than the last.
class Echo final : public Effect {
 public:
  // TIME is in frames.
  enum Parameter { TIME, FEEDBACK, LOW_CUT_HZ, HIGH_CUT_HZ, MIX, PING_PONG, PARAMETER_COUNT };
  // A half note at 60 BPM.
  static constexpr int MAX_DELAY_FRAMES = 2 * SAMPLE_RATE;
  static constexpr ParameterSpec PARAMETER_SPECS[] = {
      {1, MAX_DELAY_FRAMES, Smoothing::NONE}, {0, 0.9f}, {20, 2000, Smoothing::LOGARITHMIC},
      {500, 20000, Smoothing::LOGARITHMIC},   {0, 1},    {0, 1},
  };

  void setParameters(const ParameterValues &values) override {
    delayFrames_ = values[TIME];
    crossfade_.setTarget(roundToFrame(delayFrames_));
    feedback_ = values[FEEDBACK];
    lowCut_.setCutoff(values[LOW_CUT_HZ]);
    highCut_.setCutoff(values[HIGH_CUT_HZ]);
    mix_ = convertMixToGains(values[MIX]);
    pingPongAmount_ = values[PING_PONG];
  }

  void resumeAt(int64_t /*songFrame*/, int64_t skippedFrameCount) override {
    crossfade_.jumpToTarget();
    // Otherwise a longer TIME would replay audio from before the silence.
    delayLine_.pushSilence(skippedFrameCount);
  }

  void processBlock(const StereoBlock &block, int64_t /*songFrame*/) override {
    for (size_t frame = 0; frame < block.size(); ++frame) {
      const StereoFrame input = readFrame(block, frame);
      const StereoFrame delayed = readRepeat();
      delayLine_.pushFrame(highCut_.processLowPass(lowCut_.processHighPass(routeChannels(input, delayed))));
      crossfade_.advanceFrames(1);
      writeFrame(block, frame, mix_.dry * input + mix_.wet * delayed);
    }
  }

  int getTailFrameCount() const override { return getFeedbackTailFrameCount(delayFrames_, feedback_); }

 private:
  StereoFrame readRepeat() const {
    const StereoFrame oldTap = delayLine_.readDelayed(crossfade_.getOldDelayFrames());
    if (!crossfade_.isActive()) return oldTap;
    return oldTap + crossfade_.getProgress() * (delayLine_.readDelayed(crossfade_.getNewDelayFrames()) - oldTap);
  }

  // In ping-pong mode the input enters on the left, and each repeat crosses to the other channel.
  StereoFrame routeChannels(StereoFrame input, StereoFrame delayed) const {
    const StereoFrame straight = input + feedback_ * delayed;
    const StereoFrame crossed = {0.5f * (input[0] + input[1]) + feedback_ * delayed[1], feedback_ * delayed[0], 0, 0};
    return straight + pingPongAmount_ * (crossed - straight);
  }

  float delayFrames_ = 0;
  float feedback_ = 0;
  float pingPongAmount_ = 0;
  MixGains mix_;
  OnePoleFilter lowCut_;
  OnePoleFilter highCut_;
  DelayCrossfade crossfade_;
  DelayLine delayLine_{MAX_DELAY_FRAMES};
};

}  // namespace trunkline::effects
