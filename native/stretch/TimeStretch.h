// Changes the length of audio and keeps its pitch. Each attack moves to its new position unstretched, and a phase
// vocoder stretches the residual. See docs/time-stretch.md.
#pragma once

#include <algorithm>
#include <cstddef>
#include <functional>
#include <optional>
#include <span>
#include <vector>

#include "AttackExtractor.h"
#include "OnsetDetector.h"
#include "PhaseVocoder.h"
#include "Signal.h"
#include "SpectralChange.h"
#include "TimeMap.h"

namespace trunkline::stretch {

// An onset that brings this share of the power is an anchor. A weaker one, such as a hi-hat over an 808, does not
// bend the time map of the notes under it.
constexpr float MIN_ANCHOR_POWER_FRACTION = 0.02f;
// Within the anchor's unstretched region, where the attack and the residual are in phase.
constexpr int ANCHORED_ATTACK_FRAMES = 1536;
constexpr int UNANCHORED_ATTACK_FRAMES = 4096;

struct Onset {
  int frame;
  // The frame of the following onset, which in a loop can be in the next repeat.
  int nextFrame;
  bool isAnchor;
};

inline std::vector<Onset> findOnsets(const Signal &input, const CancellationCheck &isCanceled) {
  const std::vector<int> frames = OnsetDetector(input).detectOnsets(isCanceled);
  ChangeAnalyzer changeAnalyzer(input);
  std::vector<Onset> onsets;
  for (size_t index = 0; index < frames.size() && !isCanceled(); ++index) {
    const int endFrame = input.getFrameCount() + (input.isLoop ? frames.front() : 0);
    const int nextFrame = index + 1 < frames.size() ? frames[index + 1] : endFrame;
    const bool isAnchor = changeAnalyzer.analyzeOnset(frames[index]).newPowerFraction >= MIN_ANCHOR_POWER_FRACTION;
    onsets.push_back({frames[index], nextFrame, isAnchor});
  }
  return onsets;
}

struct AttackEnvelopes {
  AttackEnvelope input;
  AttackEnvelope output;
};

// The attack must fade out of the output while the stretched residual fades in, so its decay is shortened on the
// shorter side, except within an anchor's unstretched region.
inline AttackEnvelopes createAttackEnvelopes(const Onset &onset, double ratio) {
  const int inputInterval = onset.nextFrame - onset.frame;
  const int outputInterval = scaleFrame(inputInterval, ratio);
  const int unstretchedFrames = onset.isAnchor ? getUnstretchedFrames(inputInterval, outputInterval) : 0;
  const int decayFrames = onset.isAnchor ? ANCHORED_ATTACK_FRAMES : UNANCHORED_ATTACK_FRAMES;
  const int scaledDecayFrames = scaleFrame(decayFrames, std::min(ratio, 1 / ratio));
  const int shortDecayFrames = std::clamp(std::max(scaledDecayFrames, unstretchedFrames), 1, decayFrames);
  const int inputCutoff = inputInterval - ATTACK_PRE_ROLL_FRAMES;
  if (ratio > 1) return {{shortDecayFrames, inputCutoff}, {decayFrames, inputCutoff}};
  return {{decayFrames, inputCutoff}, {shortDecayFrames, scaleFrame(inputCutoff, ratio)}};
}

// Subtracts each attack from `residual` and adds it to `output`.
inline void moveAttacks(const Signal &input, const std::vector<Onset> &onsets, double ratio, Channels &residual,
                        Channels &output, const CancellationCheck &isCanceled) {
  AttackExtractor extractor(input);
  for (const Onset &onset : onsets) {
    if (isCanceled()) return;
    const auto [inputEnvelope, outputEnvelope] = createAttackEnvelopes(onset, ratio);
    const Channels attack =
        extractor.extractAttack(onset.frame, std::max(inputEnvelope.getFrameCount(), outputEnvelope.getFrameCount()));
    mixAttack(attack, inputEnvelope, -1, onset.frame, input.isLoop, residual);
    mixAttack(attack, outputEnvelope, 1, scaleFrame(onset.frame, ratio), input.isLoop, output);
  }
}

inline std::vector<Anchor> createAnchors(const std::vector<Onset> &onsets, int inputFrameCount, double ratio) {
  std::vector<Anchor> anchors{{0, 0}};
  for (const Onset &onset : onsets) {
    if (onset.isAnchor) anchors.push_back({onset.frame, scaleFrame(onset.frame, ratio)});
  }
  anchors.push_back({inputFrameCount, scaleFrame(inputFrameCount, ratio)});
  return anchors;
}

}  // namespace trunkline::stretch

namespace trunkline {

struct StretchInput {
  // One or two 44,100 Hz channels of equal, non-zero length.
  std::vector<std::span<const float>> channels;
  size_t outputFrameCount;
  // Whether the last frame continues into the first, so that the output must repeat seamlessly too.
  bool isLoop;
};

// Returns `input.channels` at `input.outputFrameCount` frames with the pitch unchanged, or nullopt as soon as
// `isCanceled` returns true.
inline std::optional<std::vector<std::vector<float>>> stretchAudio(const StretchInput &input,
                                                                   const std::function<bool()> &isCanceled) {
  const stretch::Signal signal{input.channels, input.isLoop};
  stretch::Channels residualChannels;
  for (const std::span<const float> channel : input.channels)
    residualChannels.emplace_back(channel.begin(), channel.end());
  const double ratio = static_cast<double>(input.outputFrameCount) / signal.getFrameCount();
  if (ratio == 1) return residualChannels;

  stretch::Channels output(input.channels.size());
  for (std::vector<float> &channel : output) channel.resize(input.outputFrameCount);
  const std::vector<stretch::Onset> onsets = stretch::findOnsets(signal, isCanceled);
  stretch::moveAttacks(signal, onsets, ratio, residualChannels, output, isCanceled);

  const stretch::Signal residual{{residualChannels.begin(), residualChannels.end()}, input.isLoop};
  const std::vector<stretch::Anchor> anchors = stretch::createAnchors(onsets, signal.getFrameCount(), ratio);
  stretch::PhaseVocoder(signal, residual).renderGrains(stretch::planGrains(anchors), output, isCanceled);
  if (isCanceled()) return std::nullopt;
  return output;
}

}  // namespace trunkline
