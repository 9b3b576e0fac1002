#pragma once

#include <array>

#include "Effect.h"
#include "parts/HalfBandResampler.h"
#include "parts/Lfo.h"
#include "parts/StateVariableFilter.h"
#include "parts/Units.h"

namespace trunkline::effects {

// A waveshaper at eight times the sample rate, which keeps its harmonics from aliasing, and then a low-pass filter.
class Distortion final : public Effect {
 public:
  // MODE is 0 for soft clip, 1 for hard clip and 2 for fold. Values in between occur while the mode changes.
  enum Parameter { MODE, DRIVE_DB, TONE_HZ, OUTPUT_DB, PARAMETER_COUNT };
  static constexpr ParameterSpec PARAMETER_SPECS[] = {{0, 2}, {0, 36}, {500, 20000, Smoothing::LOGARITHMIC}, {-24, 6}};

  void setParameters(const ParameterValues &values) override {
    mode_ = values[MODE];
    driveGain_ = convertDbToGain(values[DRIVE_DB]);
    tone_.setLowPass(values[TONE_HZ]);
    outputGain_ = convertDbToGain(values[OUTPUT_DB]);
  }

  void processBlock(const StereoBlock &block, int64_t /*songFrame*/) override {
    const auto shapeAt8x = [mode = mode_](FramePair pair) { return shapeSamples(pair, mode); };
    const auto processAt4x = [&](FramePair pair) { return resamplerTo8x_.processOversampled(pair, shapeAt8x); };
    std::array<FramePair, MAX_BLOCK_FRAMES> pairsAt2x;
    for (size_t frame = 0; frame < block.size(); ++frame) {
      pairsAt2x[frame] = resamplerTo2x_.upsampleFrame(driveGain_ * readFrame(block, frame) + SUBNORMAL_GUARD);
    }
    for (size_t frame = 0; frame < block.size(); ++frame) {
      pairsAt2x[frame] = resamplerTo4x_.processOversampled(pairsAt2x[frame], processAt4x);
    }
    for (size_t frame = 0; frame < block.size(); ++frame) {
      writeFrame(block, frame, outputGain_ * tone_.processFrame(resamplerTo2x_.downsamplePair(pairsAt2x[frame])));
    }
  }

  int getTailFrameCount() const override {
    return RESAMPLER_TAIL_FRAME_COUNT + tone_.getDecayFrameCount(TAIL_DECAY_DB);
  }

 private:
  static constexpr int RESAMPLER_TAIL_FRAME_COUNT = 512;
  // Earlier effects can boost the input beyond the range of computeSine.
  static constexpr float MAX_FOLD_CYCLES = 1e6f;

  // A Padé approximation of tanh, which reaches ±1 with zero slope at ±3.
  static Float4 applySoftClip(Float4 samples) {
    const Float4 x = clampLanes(samples, 3);
    return x * (27.0f + x * x) / (27.0f + 9.0f * x * x);
  }

  static Float4 applyFold(Float4 samples) {
    return computeSine(clampLanes(samples * (1 / RADIANS_PER_CYCLE), MAX_FOLD_CYCLES));
  }

  static Float4 shapeSamples(Float4 samples, float mode) {
    const Float4 hardClipped = clampLanes(samples, 1);
    if (mode < 1) return mode * hardClipped + (1 - mode) * applySoftClip(samples);
    if (mode > 1) return (2 - mode) * hardClipped + (mode - 1) * applyFold(samples);
    return hardClipped;
  }

  float mode_ = 0;
  float driveGain_ = 1;
  float outputGain_ = 1;
  StateVariableFilter tone_;

  // Each passes 20 kHz and attenuates its images by more than 94 dB.
  HalfBandResampler<4> resamplerTo2x_{
      {0.037358376f, 0.139338701f, 0.281305365f, 0.436209951f, 0.584407548f, 0.717019088f, 0.834550108f, 0.944292118f}};
  HalfBandResampler<2> resamplerTo4x_{{0.043646930f, 0.174628081f, 0.399125647f, 0.749510679f}};
  HalfBandResampler<1> resamplerTo8x_{{0.112484668f, 0.540805537f}};
};

}  // namespace trunkline::effects
