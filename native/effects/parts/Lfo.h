#pragma once

#include <array>
#include <cmath>
#include <cstdint>

#include "Float4.h"

namespace trunkline::effects {

// Returns sin(2π × cycles) for each lane, to within 1e-5. `cycles` must be within the range of int32_t.
inline Float4 computeSine(Float4 cycles) {
  const Float4 fraction = cycles - __builtin_convertvector(__builtin_convertvector(cycles, Int4), Float4);
  const Float4 x = fraction - __builtin_convertvector(__builtin_convertvector(fraction * 2.0f, Int4), Float4);
  const Float4 x2 = x * x;
  // A least-squares fit over x in [-0.5, 0.5].
  return x * (0.25f - x2) * (25.132170f + x2 * (-64.792863f + x2 * (66.241029f + x2 * -32.618011f)));
}

// The phase is fixed-point, so advancing frame by frame and seeking to the same frame give exactly the same phase.
class Lfo {
 public:
  void setRate(double rateHz) { increment_ = static_cast<uint32_t>(std::llround(rateHz / SAMPLE_RATE * CYCLE_LENGTH)); }

  // The phase is 0 at song frame 0.
  void seekToFrame(int64_t songFrame) { phase_ = getPhaseAt(songFrame); }

  // Moves the phase by 1 / `timeConstantFrames` of its distance from the phase at `songFrame`.
  void approachFrame(int64_t songFrame, int timeConstantFrames) {
    phase_ += static_cast<uint32_t>(static_cast<int32_t>(getPhaseAt(songFrame) - phase_) / timeConstantFrames);
  }

  void advancePhase(uint32_t frameCount = 1) { phase_ += increment_ * frameCount; }

  // Returns the sine at four phase offsets, given in cycles.
  Float4 getSines(Float4 phaseOffsets = Float4{}) const {
    return computeSine(static_cast<float>(static_cast<int32_t>(phase_)) / CYCLE_LENGTH + phaseOffsets);
  }

  // Returns getSines for each of the next `frameCount` frames. Computing them in a loop of their own takes the
  // polynomial's latency out of the effect's loop.
  std::array<Float4, MAX_BLOCK_FRAMES> generateSines(size_t frameCount, Float4 phaseOffsets) {
    std::array<Float4, MAX_BLOCK_FRAMES> sines;
    for (size_t frame = 0; frame < frameCount; ++frame, advancePhase()) sines[frame] = getSines(phaseOffsets);
    return sines;
  }

 private:
  static constexpr float CYCLE_LENGTH = 0x1p32f;

  uint32_t getPhaseAt(int64_t songFrame) const { return static_cast<uint32_t>(songFrame) * increment_; }

  uint32_t phase_ = 0;
  uint32_t increment_ = 0;
};

}  // namespace trunkline::effects
