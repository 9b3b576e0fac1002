#pragma once

#include <cmath>

#include "../../dsp/StereoBlock.h"

namespace trunkline::effects {

inline constexpr float RADIANS_PER_CYCLE = 6.283185307f;
inline constexpr float NEPERS_PER_DB = 0.1151292546f;

inline float convertDbToGain(float levelDb) { return std::exp(levelDb * NEPERS_PER_DB); }

inline float convertGainToDb(float gain) { return std::log(gain) * (1 / NEPERS_PER_DB); }

constexpr float convertMsToFrames(float durationMs) { return durationMs * SAMPLE_RATE / 1000; }

constexpr float convertHzToRadiansPerFrame(float frequencyHz) { return RADIANS_PER_CYCLE * frequencyHz / SAMPLE_RATE; }

inline int roundToFrame(float frames) { return static_cast<int>(std::lround(frames)); }

struct MixGains {
  float dry = 1;
  float wet = 0;
};

// An equal-power crossfade, which keeps the loudness constant as `mix` goes from 0 to 1.
inline MixGains convertMixToGains(float mix) {
  constexpr float QUARTER_CYCLE_RADIANS = RADIANS_PER_CYCLE / 4;
  return {std::sin((1 - mix) * QUARTER_CYCLE_RADIANS), std::sin(mix * QUARTER_CYCLE_RADIANS)};
}

}  // namespace trunkline::effects
