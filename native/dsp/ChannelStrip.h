#pragma once

#include <array>
#include <atomic>
#include <cmath>
#include <numbers>

#include "LinearRamp.h"
#include "Meter.h"
#include "StereoBlock.h"

namespace trunkline {

// Smoothed gain and pan, followed by a peak meter.
class ChannelStrip {
 public:
  // Control thread.
  void setGain(float gain) { gain_ = gain; }

  // A balance control: the center is unity gain, and the far channel falls along a quarter sine.
  void setPan(float pan) {
    constexpr float QUARTER_TURN = std::numbers::pi_v<float> / 2;
    left_.panGain = pan > 0 ? std::sin((1 - pan) * QUARTER_TURN) : 1;
    right_.panGain = pan < 0 ? std::sin((1 + pan) * QUARTER_TURN) : 1;
  }

  float takeLeftPeak() { return left_.meter.takeMaximum(); }
  float takeRightPeak() { return right_.meter.takeMaximum(); }

  // Audio thread.
  void processBlock(const StereoBlock &block) {
    processChannel(left_, block.left);
    processChannel(right_, block.right);
    followsSilence_ = false;
  }

  void skipSilentBlock() { followsSilence_ = true; }

 private:
  static constexpr int SMOOTHING_FRAMES = 512;

  struct Channel {
    std::atomic<float> panGain{1};
    LinearRamp gain{1};
    Meter meter;
  };

  void processChannel(Channel &channel, std::span<float> samples) {
    const float target = gain_ * channel.panGain;
    // A change during silence needs no ramp, so the next hit has its exact level.
    if (followsSilence_) channel.gain.setTarget(target, 0);
    if (target != channel.gain.getTarget()) channel.gain.setTarget(target, SMOOTHING_FRAMES);

    if (channel.gain.isSettled()) {
      for (float &sample : samples) sample *= target;
    } else {
      for (float &sample : samples) sample *= channel.gain.advanceFrame();
    }
    channel.meter.reportValue(measurePeak(samples));
  }

  std::atomic<float> gain_{1};
  Channel left_;
  Channel right_;
  bool followsSilence_ = true;
};

}  // namespace trunkline
