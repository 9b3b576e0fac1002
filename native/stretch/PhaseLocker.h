#pragma once

#include <algorithm>
#include <cmath>
#include <complex>
#include <numbers>
#include <optional>
#include <span>
#include <vector>

#include "SpectralChange.h"
#include "Stft.h"

namespace trunkline::stretch {

// The end of a loop, relative to the current grain.
struct LoopEnd {
  int remainingInputFrames;
  int remainingOutputFrames;
  std::span<const BinChange> binChanges;
};

struct PhaseConstraints {
  // The distance in the output from the previous grain.
  int hopFrames;
  // Near an anchor, the partials that start there keep their original phase. Empty elsewhere.
  std::span<const BinChange> anchorBinChanges;
  std::optional<LoopEnd> loopEnd;
};

// Rotates the phase of each partial so that it continues the previous grain. All the bins of a spectral peak and
// both channels share one rotation, which preserves the partial's shape and its stereo position.
class PhaseLocker {
 public:
  explicit PhaseLocker(size_t channelCount)
      : previousChannels_(channelCount, std::vector<Complex>(VOCODER_BIN_COUNT)),
        unitRoots_(VOCODER_FFT_SIZE),
        correlations_(VOCODER_BIN_COUNT),
        rotations_(VOCODER_BIN_COUNT) {
    for (int index = 0; index < VOCODER_FFT_SIZE; ++index) {
      unitRoots_[index] = std::polar(1.0f, static_cast<float>(index * RADIANS_PER_BIN));
    }
  }

  void rotatePhases(Spectrum &spectrum, const PhaseConstraints &constraints) {
    correlateWithPrevious(spectrum, constraints.hopFrames);
    for (int startBin = 0; startBin < VOCODER_BIN_COUNT;) {
      const Peak peak = findPeak(spectrum.powers, startBin);
      const Complex rotation = computeRotation(spectrum.powers, peak, constraints);
      std::fill(rotations_.begin() + peak.startBin, rotations_.begin() + peak.endBin, rotation);
      startBin = peak.endBin;
    }
    for (std::vector<Complex> &bins : spectrum.channels) {
      for (int bin = 0; bin < VOCODER_BIN_COUNT; ++bin) bins[bin] = multiplyComplex(bins[bin], rotations_[bin]);
    }
    previousChannels_ = spectrum.channels;
  }

 private:
  // The phase advance of bin 1 in one frame.
  static constexpr double RADIANS_PER_BIN = 2 * std::numbers::pi / VOCODER_FFT_SIZE;
  // 10 cents.
  static constexpr double MAX_LOOP_DETUNE_FRACTION = 0.0058;

  // The bins from one local minimum of the power to the next. `endBin` is exclusive.
  struct Peak {
    int startBin;
    int maximumBin;
    int endBin;
  };

  // The standard operator checks for infinities, which prevents vectorization.
  static Complex multiplyComplex(const Complex &left, const Complex &right) {
    return {left.real() * right.real() - left.imag() * right.imag(),
            left.real() * right.imag() + left.imag() * right.real()};
  }

  static Peak findPeak(const std::vector<float> &powers, int startBin) {
    int maximumBin = startBin;
    while (maximumBin + 1 < VOCODER_BIN_COUNT && powers[maximumBin + 1] >= powers[maximumBin]) ++maximumBin;
    int endBin = maximumBin + 1;
    while (endBin < VOCODER_BIN_COUNT && powers[endBin] < powers[endBin - 1]) ++endBin;
    return {startBin, maximumBin, endBin};
  }

  // Returns the peak's power-weighted mean frequency, in radians per frame.
  static double estimateFrequency(const std::vector<float> &powers, Peak peak) {
    double weightedSum = 0;
    double totalPower = SILENT_POWER;
    for (int bin = peak.startBin; bin < peak.endBin; ++bin) {
      weightedSum += static_cast<double>(bin) * powers[bin];
      totalPower += powers[bin];
    }
    return RADIANS_PER_BIN * weightedSum / totalPower;
  }

  // A loop starts with no rotation, so a partial that continues across its end must arrive there with none.
  // Returns this hop's share of the correction, which is a slight detune.
  static Complex computeLoopCorrection(Complex rotation, double frequency, int hopFrames, const LoopEnd &loopEnd) {
    const double remainingDrift = frequency * (loopEnd.remainingOutputFrames - loopEnd.remainingInputFrames);
    const double finalAngle = std::remainder(std::arg(rotation) + remainingDrift, 2 * std::numbers::pi);
    const double maxDetune = frequency * MAX_LOOP_DETUNE_FRACTION;
    const double detune = std::clamp(-finalAngle / (loopEnd.remainingOutputFrames + hopFrames), -maxDetune, maxDetune);
    return std::polar(1.0f, static_cast<float>(detune * hopFrames));
  }

  // By Parseval's theorem, the sum of `correlations_` over a peak is the inner product of that partial's two grains
  // where they overlap in the output. Its angle is the rotation that aligns them best.
  void correlateWithPrevious(const Spectrum &spectrum, int hopFrames) {
    std::fill(correlations_.begin(), correlations_.end(), Complex{});
    for (size_t channel = 0; channel < spectrum.channels.size(); ++channel) {
      const std::span<const Complex> previous = previousChannels_[channel];
      const std::span<const Complex> current = spectrum.channels[channel];
      for (int bin = 0; bin < VOCODER_BIN_COUNT; ++bin) {
        correlations_[bin] += multiplyComplex(previous[bin], std::conj(current[bin]));
      }
    }
    for (int bin = 0; bin < VOCODER_BIN_COUNT; ++bin) {
      correlations_[bin] = multiplyComplex(correlations_[bin], unitRoots_[bin * hopFrames % VOCODER_FFT_SIZE]);
    }
  }

  Complex computeRotation(const std::vector<float> &powers, Peak peak, const PhaseConstraints &constraints) const {
    const auto &[hopFrames, anchorBinChanges, loopEnd] = constraints;
    if (!anchorBinChanges.empty() && anchorBinChanges[peak.maximumBin] == BinChange::STARTS) return 1;

    Complex correlation;
    for (int bin = peak.startBin; bin < peak.endBin; ++bin) correlation += correlations_[bin];
    if (getPower(correlation) < SILENT_POWER) return 1;
    const Complex rotation = correlation / std::sqrt(getPower(correlation));

    if (!loopEnd || loopEnd->binChanges[peak.maximumBin] != BinChange::CONTINUES) return rotation;
    return rotation * computeLoopCorrection(rotation, estimateFrequency(powers, peak), hopFrames, *loopEnd);
  }

  std::vector<std::vector<Complex>> previousChannels_;
  std::vector<Complex> unitRoots_;
  std::vector<Complex> correlations_;
  std::vector<Complex> rotations_;
};

}  // namespace trunkline::stretch
