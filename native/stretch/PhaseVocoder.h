#pragma once

#include <optional>
#include <span>
#include <vector>

#include "PhaseLocker.h"
#include "Signal.h"
#include "SpectralChange.h"
#include "Stft.h"
#include "TimeMap.h"

namespace trunkline::stretch {

// Stretches sustained sound: it analyzes each grain, aligns its phases with the previous one and crossfades the two.
class PhaseVocoder {
 public:
  // `residual` is `input` without its attacks.
  PhaseVocoder(const Signal &input, const Signal &residual)
      : residual_(residual), changeAnalyzer_(input), phaseLocker_(residual.channels.size()) {}

  // Adds the stretched residual to `output`.
  void renderGrains(const std::vector<Grain> &grains, Channels &output, const CancellationCheck &isCanceled) {
    const std::vector<BinChange> loopBinChanges = changeAnalyzer_.analyzeOnset(0).bins;
    for (size_t index = 0; index < grains.size() && !isCanceled(); ++index) {
      const Grain &grain = grains[index];
      const int fadeInFrames = index > 0 ? grain.outputFrame - grains[index - 1].outputFrame : 0;
      const int fadeOutFrames = index + 1 < grains.size() ? grains[index + 1].outputFrame - grain.outputFrame : 0;

      PhaseConstraints constraints{fadeInFrames, getAnchorBinChanges(grain), std::nullopt};
      const int remainingOutputFrames = grains.back().outputFrame - grain.outputFrame;
      if (residual_.isLoop && remainingOutputFrames <= LOOP_CORRECTION_FRAMES) {
        constraints.loopEnd = {grains.back().inputFrame - grain.inputFrame, remainingOutputFrames, loopBinChanges};
      }

      Stft &stft = selectStft(grain);
      stft.analyzeSignal(residual_, grain.inputFrame, spectrum_);
      // The last grain of a loop is its first grain again, which has no rotation.
      const bool closesLoop = residual_.isLoop && remainingOutputFrames == 0;
      if (!closesLoop) phaseLocker_.rotatePhases(spectrum_, constraints);
      mixGrain(stft, grain.outputFrame, fadeInFrames, fadeOutFrames, output);
    }
  }

 private:
  static constexpr int LONG_WINDOW_SIZE = VOCODER_FFT_SIZE;
  static constexpr int SHORT_WINDOW_SIZE = VOCODER_FFT_SIZE / 2;
  // 4 s, in which half a cycle is a detune of 0.125 Hz.
  static constexpr int LOOP_CORRECTION_FRAMES = 176'400;

  // The long window resolves close partials, but would smear an onset or a glide.
  Stft &selectStft(const Grain &grain) {
    const bool containsAnchor = grain.anchorDistanceFrames < LONG_WINDOW_SIZE / 2;
    return !containsAnchor && changeAnalyzer_.isStationary(grain.inputFrame) ? longStft_ : shortStft_;
  }

  std::span<const BinChange> getAnchorBinChanges(const Grain &grain) {
    if (!grain.anchorFrame) return {};
    if (grain.anchorFrame != analyzedAnchorFrame_) {
      anchorBinChanges_ = changeAnalyzer_.analyzeOnset(*grain.anchorFrame).bins;
      analyzedAnchorFrame_ = grain.anchorFrame;
    }
    return anchorBinChanges_;
  }

  // Adds the middle of the grain to `output`, with the analysis window replaced by the two fades.
  void mixGrain(Stft &stft, int centerFrame, int fadeInFrames, int fadeOutFrames, Channels &output) {
    const std::span<const float> window = stft.getWindow();
    const size_t firstIndex = window.size() / 2 - fadeInFrames;
    std::vector<float> gains(fadeInFrames + fadeOutFrames);
    for (int offset = 0; offset < fadeInFrames; ++offset) {
      gains[offset] = computeSmoothstep(static_cast<float>(offset) / fadeInFrames);
    }
    for (int offset = 0; offset < fadeOutFrames; ++offset) {
      gains[fadeInFrames + offset] = 1 - computeSmoothstep(static_cast<float>(offset) / fadeOutFrames);
    }
    for (size_t channel = 0; channel < output.size(); ++channel) {
      const std::span<const float> samples = stft.synthesizeSamples(spectrum_.channels[channel]);
      const std::span<float> destination = std::span(output[channel]).subspan(centerFrame - fadeInFrames);
      for (size_t offset = 0; offset < gains.size(); ++offset) {
        destination[offset] += gains[offset] * samples[firstIndex + offset] / window[firstIndex + offset];
      }
    }
  }

  const Signal &residual_;
  ChangeAnalyzer changeAnalyzer_;
  PhaseLocker phaseLocker_;
  Stft longStft_{VOCODER_FFT_SIZE, LONG_WINDOW_SIZE};
  Stft shortStft_{VOCODER_FFT_SIZE, SHORT_WINDOW_SIZE};
  Spectrum spectrum_;
  std::optional<int> analyzedAnchorFrame_;
  std::vector<BinChange> anchorBinChanges_;
};

}  // namespace trunkline::stretch
