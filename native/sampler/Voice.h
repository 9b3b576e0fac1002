#pragma once

#include <array>
#include <cmath>
#include <memory>

#include "../dsp/LinearRamp.h"
#include "../dsp/StereoBlock.h"
#include "Sequence.h"

namespace trunkline {

// One sounding event.
class Voice {
 public:
  // Whether the voice started in an earlier pass of the loop.
  bool isRinging = false;
  // Whether the sampler has found the voice's event in the current sequence.
  bool isMatched = true;

  // A negative elapsedFrames delays the start.
  Voice(std::shared_ptr<const SampleEvent> event, int64_t elapsedFrames)
      : event_(std::move(event)), elapsedFrames_(elapsedFrames) {}

  const SampleEvent &getEvent() const { return *event_; }
  int64_t getElapsedFrames() const { return elapsedFrames_; }
  bool isFadingOut() const { return fade_.getTarget() == 0; }
  bool isFinished() const { return elapsedFrames_ >= event_->lengthFrames || (isFadingOut() && fade_.isSettled()); }

  void startFadeIn(int frameCount) {
    fade_.setTarget(0, 0);
    fade_.setTarget(1, frameCount);
  }

  void startFadeOut() {
    if (!isFadingOut()) fade_.setTarget(0, DECLICK_FRAMES);
  }

  // The fade-in that hides a start at the current position. Only what sounded before the position is cut, so the fade
  // shortens as that gets quieter than what follows, and a drum hit inside a longer clip keeps its attack.
  int computeFadeInFrames() const {
    const float peakBefore = measureBufferPeak(std::max<int64_t>(0, elapsedFrames_ - DECLICK_FRAMES), elapsedFrames_);
    const float peakAfter = measureBufferPeak(elapsedFrames_, elapsedFrames_ + DECLICK_FRAMES);
    return peakBefore < peakAfter ? static_cast<int>(DECLICK_FRAMES * (peakBefore / peakAfter)) : DECLICK_FRAMES;
  }

  // Whether `event` at elapsedFrames produces the sample that this voice is about to produce.
  bool canContinueAs(const SampleEvent &event, int64_t elapsedFrames) const {
    constexpr double POSITION_TOLERANCE_FRAMES = 0.01;
    constexpr float GAIN_TOLERANCE = 1e-3f;
    if (isFadingOut() || elapsedFrames_ < 0 || elapsedFrames >= event.lengthFrames) return false;
    const double distance = event.getBufferPosition(elapsedFrames) - event_->getBufferPosition(elapsedFrames_);
    return event.left.data() == event_->left.data() && std::fabs(distance) < POSITION_TOLERANCE_FRAMES &&
           std::fabs(event.getGain(elapsedFrames) - event_->getGain(elapsedFrames_)) < GAIN_TOLERANCE;
  }

  void continueAs(std::shared_ptr<const SampleEvent> event, int64_t elapsedFrames) {
    event_ = std::move(event);
    elapsedFrames_ = elapsedFrames;
    isMatched = true;
  }

  // Adds the voice to `block` and advances by the block's length.
  void mixInto(const StereoBlock &block) {
    const int64_t blockStart = elapsedFrames_;
    elapsedFrames_ += static_cast<int64_t>(block.size());
    const FrameRange elapsed{std::max<int64_t>(blockStart, 0), std::min(elapsedFrames_, event_->lengthFrames)};
    if (elapsed.size() <= 0) return;

    const auto frameCount = static_cast<size_t>(elapsed.size());
    Samples left;
    Samples right;
    readFrames(elapsed.startFrame, frameCount, left, right);
    const Samples gains = computeGains(elapsed);
    const auto offset = static_cast<size_t>(elapsed.startFrame - blockStart);
    for (size_t index = 0; index < frameCount; index++) block.left[offset + index] += left[index] * gains[index];
    for (size_t index = 0; index < frameCount; index++) block.right[offset + index] += right[index] * gains[index];
  }

 private:
  using Samples = std::array<float, MAX_BLOCK_FRAMES>;

  // The edge frames extend outwards as far as the interpolation reaches, so that a pitched loop has no dip at its seam.
  static float readSample(std::span<const float> channel, int64_t frame) {
    constexpr int64_t EDGE_FRAMES = 2;
    if (static_cast<uint64_t>(frame) < channel.size()) [[likely]]
      return channel[static_cast<size_t>(frame)];
    if (channel.empty() || frame < -EDGE_FRAMES || frame >= std::ssize(channel) + EDGE_FRAMES) return 0;
    return frame < 0 ? channel.front() : channel.back();
  }

  // Cubic Hermite (Catmull-Rom) interpolation between `frame` and the next frame.
  static float interpolateSample(std::span<const float> channel, int64_t frame, float fraction) {
    const float previous = readSample(channel, frame - 1);
    const float start = readSample(channel, frame);
    const float end = readSample(channel, frame + 1);
    const float next = readSample(channel, frame + 2);
    const float cubic = 3 * (start - end) + next - previous;
    const float quadratic = 2 * previous - 5 * start + 4 * end - next;
    return start + 0.5f * fraction * (end - previous + fraction * (quadratic + fraction * cubic));
  }

  // std::floor is a library call on x86-64 without SSE4.1.
  static int64_t roundDown(double position) {
    const auto truncated = static_cast<int64_t>(position);
    return position < static_cast<double>(truncated) ? truncated - 1 : truncated;
  }

  void readFrames(int64_t elapsedFrames, size_t frameCount, Samples &left, Samples &right) const {
    const SampleEvent &event = *event_;
    const double start = event.getBufferPosition(elapsedFrames);
    const bool isGliding = static_cast<double>(elapsedFrames) < event.glideFrames;
    const bool isAligned = event.rate == 1 && !isGliding && start == static_cast<double>(roundDown(start));
    if (isAligned && start >= 0 && start + static_cast<double>(frameCount) <= static_cast<double>(event.left.size())) {
      std::copy_n(&event.left[static_cast<size_t>(start)], frameCount, left.begin());
      std::copy_n(&event.right[static_cast<size_t>(start)], frameCount, right.begin());
      return;
    }

    const bool isMono = event.left.data() == event.right.data();
    for (size_t index = 0; index < frameCount; index++) {
      const auto step = static_cast<int>(index);
      const double position = isGliding ? event.getBufferPosition(elapsedFrames + step) : start + step * event.rate;
      const int64_t frame = roundDown(position);
      const auto fraction = static_cast<float>(position - static_cast<double>(frame));
      left[index] = interpolateSample(event.left, frame, fraction);
      right[index] = isMono ? left[index] : interpolateSample(event.right, frame, fraction);
    }
  }

  Samples computeGains(FrameRange elapsed) {
    Samples gains;
    gains.fill(static_cast<float>(event_->startGain) * fade_.getValue());
    if (fade_.isSettled() && event_->hasConstantGain(elapsed)) return gains;
    for (int64_t index = 0; index < elapsed.size(); index++) {
      gains[static_cast<size_t>(index)] = event_->getGain(elapsed.startFrame + index) * fade_.advanceFrame();
    }
    return gains;
  }

  float measureBufferPeak(int64_t startElapsedFrames, int64_t endElapsedFrames) const {
    float peak = 0;
    for (int64_t elapsed = startElapsedFrames; elapsed < endElapsedFrames; elapsed++) {
      const int64_t frame = roundDown(event_->getBufferPosition(elapsed));
      peak = std::max({peak, std::fabs(readSample(event_->left, frame)), std::fabs(readSample(event_->right, frame))});
    }
    return peak;
  }

  std::shared_ptr<const SampleEvent> event_;
  int64_t elapsedFrames_;
  LinearRamp fade_{1};
};

}  // namespace trunkline
