#pragma once

#include <algorithm>
#include <array>
#include <cmath>
#include <numeric>
#include <vector>

#include "Signal.h"
#include "Stft.h"

namespace trunkline::stretch {

// Finds the frames at which sounds begin: peaks of the spectral flux, refined in the time domain.
class OnsetDetector {
 public:
  explicit OnsetDetector(const Signal &signal) : signal_(signal) {}

  // Returns the onset frames in ascending order.
  std::vector<int> detectOnsets(const CancellationCheck &isCanceled) {
    const std::vector<float> fluxDb = computeFlux(isCanceled);
    std::vector<int> onsetFrames;
    for (int hop = 0; hop < static_cast<int>(fluxDb.size()); ++hop) {
      if (!isFluxPeak(fluxDb, hop)) continue;
      const int frame = refineOnset(hop * HOP_FRAMES);
      const bool isDistinct = onsetFrames.empty() || frame >= onsetFrames.back() + MIN_SPACING_HOPS * HOP_FRAMES;
      if (isDistinct && frame + WINDOW_SIZE <= signal_.getFrameCount()) onsetFrames.push_back(frame);
    }
    return onsetFrames;
  }

 private:
  static constexpr int WINDOW_SIZE = 512;
  static constexpr int HOP_FRAMES = WINDOW_SIZE / 4;
  static constexpr std::array BAND_EDGE_BINS{0, 3, 6, 10, 15, 22, 32, 46, 66, 94, 134, 190, 256};
  static constexpr size_t BAND_COUNT = BAND_EDGE_BINS.size() - 1;
  // A band is compared with its maximum over earlier hops. They normally reach back one period of a 30 Hz note, so
  // that the cycles of a sawtooth bass are not onsets. Without bass, a shorter reach resolves fast hi-hat rolls.
  static constexpr int MIN_LAG_HOPS = 4;
  static constexpr int MAX_LAG_HOPS = 12;
  static constexpr int MAX_LAG_HOPS_WITHOUT_BASS = 6;
  static constexpr float MIN_BASS_POWER_FRACTION = 0.05f;
  static constexpr float POWER_FLOOR = 0.02f;
  static constexpr float MIN_BAND_RISE = 1.6f;
  static constexpr float MIN_FLUX_DB = 10;
  static constexpr int MIN_SPACING_HOPS = 6;
  static constexpr int RISE_FRAMES = 128;
  static constexpr int BASELINE_FRAMES = 256;
  static constexpr double ENERGY_FLOOR = 1e-5;

  using BandPowers = std::array<float, BAND_COUNT>;
  using PowersByLag = std::array<BandPowers, MAX_LAG_HOPS + 1>;

  BandPowers measureBandPowers(int hop) {
    stft_.analyzeSignal(signal_, hop * HOP_FRAMES, spectrum_);
    const auto powers = spectrum_.powers.begin();
    BandPowers bandPowers;
    for (size_t band = 0; band < BAND_COUNT; ++band) {
      bandPowers[band] = std::reduce(powers + BAND_EDGE_BINS[band], powers + BAND_EDGE_BINS[band + 1], POWER_FLOOR);
    }
    return bandPowers;
  }

  static bool containsBass(const PowersByLag &powersByLag) {
    float bassPower = 0;
    float totalPower = 0;
    for (const BandPowers &powers : powersByLag) {
      bassPower += powers.front() - POWER_FLOOR;
      totalPower += std::reduce(powers.begin(), powers.end());
    }
    return bassPower >= MIN_BASS_POWER_FRACTION * totalPower;
  }

  // Returns the sum over the bands of the rise beyond `MIN_BAND_RISE`.
  static float measureRiseDb(const PowersByLag &powersByLag) {
    const int maxLag = containsBass(powersByLag) ? MAX_LAG_HOPS : MAX_LAG_HOPS_WITHOUT_BASS;
    float riseDb = 0;
    for (size_t band = 0; band < BAND_COUNT; ++band) {
      float baseline = 0;
      for (int lag = MIN_LAG_HOPS; lag <= maxLag; ++lag) baseline = std::max(baseline, powersByLag[lag][band]);
      const float rise = powersByLag[0][band] / (baseline * MIN_BAND_RISE);
      if (rise > 1) riseDb += 10 * std::log10(rise);
    }
    return riseDb;
  }

  std::vector<float> computeFlux(const CancellationCheck &isCanceled) {
    PowersByLag powersByLag{};
    for (int lag = 1; lag <= MAX_LAG_HOPS; ++lag) powersByLag[lag] = measureBandPowers(-lag);
    std::vector<float> fluxDb(signal_.getFrameCount() / HOP_FRAMES);
    for (int hop = 0; hop < static_cast<int>(fluxDb.size()) && !isCanceled(); ++hop) {
      powersByLag[0] = measureBandPowers(hop);
      fluxDb[hop] = measureRiseDb(powersByLag);
      std::copy_backward(powersByLag.begin(), powersByLag.end() - 1, powersByLag.end());
    }
    return fluxDb;
  }

  static bool isFluxPeak(const std::vector<float> &fluxDb, int hop) {
    const auto first = fluxDb.begin() + std::max(0, hop - MIN_SPACING_HOPS);
    const auto last = fluxDb.begin() + std::min(static_cast<int>(fluxDb.size()), hop + MIN_SPACING_HOPS + 1);
    return fluxDb[hop] >= MIN_FLUX_DB && fluxDb[hop] >= *std::max_element(first, last);
  }

  // The first difference attenuates the bass, which would hide a hi-hat.
  double measureDifferenceEnergy(int frame) const {
    double energy = 0;
    for (size_t channel = 0; channel < signal_.channels.size(); ++channel) {
      const double difference = signal_.readSample(channel, frame) - signal_.readSample(channel, frame - 1);
      energy += difference * difference;
    }
    return energy;
  }

  // Returns the frame near `coarseFrame` with the largest ratio of the energy after it to the energy before it.
  int refineOnset(int coarseFrame) const {
    const int startFrame = std::max(0, coarseFrame - WINDOW_SIZE);
    const int endFrame = coarseFrame + WINDOW_SIZE / 2;
    std::vector<double> cumulativeEnergy{0};
    for (int frame = startFrame - BASELINE_FRAMES; frame < endFrame + RISE_FRAMES; ++frame) {
      cumulativeEnergy.push_back(cumulativeEnergy.back() + measureDifferenceEnergy(frame));
    }
    int onsetFrame = coarseFrame;
    double maxRatio = 0;
    for (int frame = startFrame; frame < endFrame; ++frame) {
      const int index = frame - startFrame + BASELINE_FRAMES;
      const double energyAfter = cumulativeEnergy[index + RISE_FRAMES] - cumulativeEnergy[index];
      const double energyBefore = cumulativeEnergy[index] - cumulativeEnergy[index - BASELINE_FRAMES];
      const double ratio = energyAfter / (energyBefore + ENERGY_FLOOR);
      if (ratio > maxRatio) {
        maxRatio = ratio;
        onsetFrame = frame;
      }
    }
    return onsetFrame;
  }

  const Signal &signal_;
  Stft stft_{WINDOW_SIZE, WINDOW_SIZE};
  Spectrum spectrum_;
};

}  // namespace trunkline::stretch
