#pragma once

#include <algorithm>
#include <cmath>
#include <optional>
#include <vector>

namespace trunkline::stretch {

// An input frame that must sound at exactly `outputFrame`: the start, the end, or a prominent onset.
struct Anchor {
  int inputFrame;
  int outputFrame;
};

// One window of the phase vocoder, identified by the frames at its center.
struct Grain {
  int inputFrame;
  int outputFrame;
  // The distance in the input to the nearest anchor.
  int anchorDistanceFrames;
  // The input frame of a nearby anchor, whose new partials keep their original phases in this grain.
  std::optional<int> anchorFrame;
};

constexpr int MIN_GRAIN_HOP_FRAMES = 32;
constexpr int MAX_GRAIN_HOP_FRAMES = 1024;
constexpr double MAX_GRAIN_HOP_FRACTION = 0.25;
// The unstretched region on each side of an anchor, and its largest share of the interval between two anchors.
constexpr int MAX_UNSTRETCHED_FRAMES = 1800;
constexpr double MAX_UNSTRETCHED_FRACTION = 0.45;

inline int scaleFrame(int frame, double ratio) { return static_cast<int>(std::lround(frame * ratio)); }

inline int getUnstretchedFrames(int inputLength, int outputLength) {
  const int shorterLength = std::min(inputLength, outputLength);
  return std::min(MAX_UNSTRETCHED_FRAMES, static_cast<int>(MAX_UNSTRETCHED_FRACTION * shorterLength));
}

// Returns the grain at `outputFrame`, which is in [start.outputFrame, end.outputFrame).
inline Grain createGrain(Anchor start, Anchor end, int outputFrame) {
  const int inputLength = end.inputFrame - start.inputFrame;
  const int outputLength = end.outputFrame - start.outputFrame;
  const int unstretchedFrames = getUnstretchedFrames(inputLength, outputLength);

  const int framesAfterStart = outputFrame - start.outputFrame;
  if (framesAfterStart <= unstretchedFrames) {
    return {start.inputFrame + framesAfterStart, outputFrame, framesAfterStart, start.inputFrame};
  }
  const int framesBeforeEnd = end.outputFrame - outputFrame;
  if (framesBeforeEnd <= unstretchedFrames) {
    return {end.inputFrame - framesBeforeEnd, outputFrame, framesBeforeEnd, end.inputFrame};
  }
  const double rate = static_cast<double>(inputLength - 2 * unstretchedFrames) / (outputLength - 2 * unstretchedFrames);
  const int inputOffset = unstretchedFrames + scaleFrame(framesAfterStart - unstretchedFrames, rate);
  const int remainingFrames = inputLength - inputOffset;
  // In a roll, a stretched grain is still close to the next hit. Rotating that hit's phases would add an echo of it.
  const auto anchorFrame = remainingFrames < MAX_UNSTRETCHED_FRAMES ? std::optional(end.inputFrame) : std::nullopt;
  return {start.inputFrame + inputOffset, outputFrame, std::min(inputOffset, remainingFrames), anchorFrame};
}

// Returns a grain on every anchor and evenly spaced grains between them, in ascending order of `outputFrame`.
inline std::vector<Grain> planGrains(const std::vector<Anchor> &anchors) {
  std::vector<Grain> grains;
  for (size_t anchorIndex = 0; anchorIndex + 1 < anchors.size(); ++anchorIndex) {
    const Anchor start = anchors[anchorIndex];
    const Anchor end = anchors[anchorIndex + 1];
    // A grain sounds for one hop on each side. With a longer hop, a stretched grain would repeat an anchor's onset.
    const int maxHopFrames = std::clamp(scaleFrame(end.inputFrame - start.inputFrame, MAX_GRAIN_HOP_FRACTION),
                                        MIN_GRAIN_HOP_FRAMES, MAX_GRAIN_HOP_FRAMES);
    const int outputLength = end.outputFrame - start.outputFrame;
    const int grainCount = (outputLength + maxHopFrames - 1) / maxHopFrames;
    for (int grainIndex = 0; grainIndex < grainCount; ++grainIndex) {
      const int outputOffset = scaleFrame(outputLength, static_cast<double>(grainIndex) / grainCount);
      grains.push_back(createGrain(start, end, start.outputFrame + outputOffset));
    }
  }
  const Anchor last = anchors.back();
  grains.push_back({last.inputFrame, last.outputFrame, 0, last.inputFrame});
  return grains;
}

}  // namespace trunkline::stretch
