#pragma once

#include <cmath>
#include <cstdint>
#include <numeric>
#include <utility>
#include <vector>

#include "Signal.h"
#include "Stft.h"

namespace trunkline::stretch {

constexpr int VOCODER_FFT_SIZE = 8192;
constexpr int VOCODER_BIN_COUNT = VOCODER_FFT_SIZE / 2;

enum class BinChange : uint8_t { STARTS, CONTINUES, ENDS };

struct SpectralChange {
  std::vector<BinChange> bins;
  // The share of the later spectrum's power that is in bins that start.
  float newPowerFraction;
};

// Compares the spectra before and after a frame.
class ChangeAnalyzer {
 public:
  explicit ChangeAnalyzer(const Signal &signal) : signal_(signal) {}

  SpectralChange analyzeOnset(int onsetFrame) {
    onsetStft_.analyzeSignal(signal_, onsetFrame - FRAMES_BEFORE_ONSET, before_);
    onsetStft_.analyzeSignal(signal_, onsetFrame + FRAMES_AFTER_ONSET, after_);
    briefStft_.analyzeSignal(signal_, onsetFrame - BRIEF_WINDOW_SIZE / 2, brieflyBefore_);
    briefStft_.analyzeSignal(signal_, onsetFrame + BRIEF_WINDOW_SIZE / 4, brieflyAfter_);
    const bool isHit = sumPowers(brieflyAfter_) > MIN_HIT_POWER_CHANGE * sumPowers(brieflyBefore_);
    std::vector<BinChange> bins(VOCODER_BIN_COUNT, BinChange::CONTINUES);
    float newPower = 0;
    float totalPower = SILENT_POWER;
    for (int bin = 0; bin < VOCODER_BIN_COUNT; ++bin) {
      totalPower += after_.powers[bin];
      if (after_.powers[bin] > MIN_POWER_CHANGE * before_.powers[bin] || (isHit && risesAbruptly(bin))) {
        bins[bin] = BinChange::STARTS;
        newPower += after_.powers[bin];
      } else if (before_.powers[bin] > MIN_POWER_CHANGE * after_.powers[bin]) {
        bins[bin] = BinChange::ENDS;
      }
    }
    return {std::move(bins), newPower / totalPower};
  }

  // Whether the notes around `frame` are steady in pitch and level.
  bool isStationary(int frame) {
    stationarityStft_.analyzeSignal(signal_, frame - STATIONARITY_RADIUS_FRAMES, before_);
    stationarityStft_.analyzeSignal(signal_, frame + STATIONARITY_RADIUS_FRAMES, after_);
    float differencePower = 0;
    float totalPower = 0;
    for (int bin = 0; bin < STATIONARITY_BIN_COUNT; ++bin) {
      const float difference = std::sqrt(after_.powers[bin]) - std::sqrt(before_.powers[bin]);
      differencePower += difference * difference;
      totalPower += before_.powers[bin];
    }
    return differencePower < MAX_STATIONARY_DIFFERENCE * totalPower;
  }

 private:
  static constexpr int WINDOW_SIZE = 4096;
  static constexpr int FRAMES_BEFORE_ONSET = 1536;
  static constexpr int FRAMES_AFTER_ONSET = 1024;
  static constexpr float MIN_POWER_CHANGE = 3;
  static constexpr int BRIEF_WINDOW_SIZE = 1024;
  static constexpr float MIN_HIT_POWER_CHANGE = 2;
  static constexpr float MIN_ABRUPT_POWER_CHANGE = 10;
  static constexpr int STATIONARITY_RADIUS_FRAMES = 2560;
  // The bins below 2 kHz.
  static constexpr int STATIONARITY_BIN_COUNT = 186;
  static constexpr float MAX_STATIONARY_DIFFERENCE = 0.05f;

  // In a drum roll the previous hit is inside the longer window, and only the brief one shows the rise.
  bool risesAbruptly(int bin) const {
    const int briefBin = bin * BRIEF_WINDOW_SIZE / VOCODER_FFT_SIZE;
    return sumAdjacentPowers(brieflyAfter_, briefBin) >
           MIN_ABRUPT_POWER_CHANGE * sumAdjacentPowers(brieflyBefore_, briefBin);
  }

  static float sumPowers(const Spectrum &spectrum) {
    return std::reduce(spectrum.powers.begin(), spectrum.powers.end());
  }

  static float sumAdjacentPowers(const Spectrum &spectrum, size_t bin) {
    return spectrum.powers[bin] + spectrum.powers[std::min(bin + 1, spectrum.powers.size() - 1)];
  }

  const Signal &signal_;
  Stft onsetStft_{VOCODER_FFT_SIZE, WINDOW_SIZE};
  Stft briefStft_{BRIEF_WINDOW_SIZE, BRIEF_WINDOW_SIZE};
  Stft stationarityStft_{WINDOW_SIZE, WINDOW_SIZE};
  Spectrum before_;
  Spectrum after_;
  Spectrum brieflyBefore_;
  Spectrum brieflyAfter_;
};

}  // namespace trunkline::stretch
