#pragma once

#include <algorithm>
#include <cmath>

#include "../Effect.h"
#include "Units.h"

namespace trunkline::effects {

// Returns the tail length of a delay of `delayFrames` whose output is filtered and fed back with gain `feedback`.
inline int getFeedbackTailFrameCount(float delayFrames, float feedback) {
  // The time in which a one-pole filter at 20 Hz decays by TAIL_DECAY_DB.
  constexpr float FILTER_TAIL_MS = 100;
  const float lossPerPassDb = -convertGainToDb(std::max(std::abs(feedback), SILENCE_THRESHOLD));
  return roundToFrame(delayFrames * std::ceil(TAIL_DECAY_DB / lossPerPassDb) + convertMsToFrames(FILTER_TAIL_MS));
}

}  // namespace trunkline::effects
