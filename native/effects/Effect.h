#pragma once

#include <array>
#include <cstdint>

#include "../dsp/StereoBlock.h"

namespace trunkline::effects {

inline constexpr size_t MAX_PARAMETER_COUNT = 14;
// A tail ends when it has fallen this far below the input that caused it.
inline constexpr float TAIL_DECAY_DB = 110;

// Indexed by the effect's Parameter enum.
using ParameterValues = std::array<float, MAX_PARAMETER_COUNT>;

// How a parameter moves to a new value. With NONE, the effect makes the change click-free itself.
enum class Smoothing { LINEAR, LOGARITHMIC, NONE };

// The range in which the effect is stable. It covers the range in src/domain/effects/effectParameters.ts.
struct ParameterSpec {
  float min;
  float max;
  Smoothing smoothing = Smoothing::LINEAR;
};

// An effect allocates only in its constructor. Its methods run on the audio thread.
class Effect {
 public:
  virtual ~Effect() = default;

  // `values` are within the effect's PARAMETER_SPECS. While they are being smoothed, this is called for every frame.
  virtual void setParameters(const ParameterValues &values) = 0;

  // Called before the first block, and before each block that follows `skippedFrameCount` frames of skipped silence.
  virtual void resumeAt(int64_t /*songFrame*/, int64_t /*skippedFrameCount*/) {}

  // `songFrame` is the song position of the block's first frame.
  virtual void processBlock(const StereoBlock &block, int64_t songFrame) = 0;

  // Returns how long the output can continue after the input has ended.
  virtual int getTailFrameCount() const = 0;

  // Returns the largest gain reduction since the previous call. Unlike the other methods, it runs on the control
  // thread.
  virtual float readGainReductionDb() { return 0; }
};

}  // namespace trunkline::effects
