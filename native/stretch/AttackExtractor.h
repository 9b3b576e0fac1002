#pragma once

#include <algorithm>
#include <array>
#include <span>
#include <vector>

#include "Signal.h"
#include "Stft.h"

namespace trunkline::stretch {

// An attack starts this long before its onset, and fades in during the first half of that time.
constexpr int ATTACK_PRE_ROLL_FRAMES = 48;

// Both lengths are measured from the onset.
struct AttackEnvelope {
  static constexpr float CUTOFF_FADE_FRAMES = 256;

  // The attack fades out during the second half of this length.
  int decayFrames;
  // The attack ends here at the latest, because the next one starts.
  int cutoffFrames;

  int getFrameCount() const { return std::max(0, std::min(decayFrames, cutoffFrames)); }

  float getGain(int offset) const {
    return computeSmoothstep(2.0f * (offset + ATTACK_PRE_ROLL_FRAMES) / ATTACK_PRE_ROLL_FRAMES) *
           computeSmoothstep(2.0f * (decayFrames - offset) / decayFrames) *
           computeSmoothstep((cutoffFrames - offset) / CUTOFF_FADE_FRAMES);
  }
};

// Separates the sound that begins at an onset from the sounds that continue through it, by spectral subtraction.
class AttackExtractor {
 public:
  explicit AttackExtractor(const Signal &signal) : signal_(signal) {}

  // Returns the pre-roll and the first `frameCount` frames of the attack.
  Channels extractAttack(int onsetFrame, int frameCount) {
    const std::vector<float> backgroundPowers = measureBackground(onsetFrame);
    const int startFrame = onsetFrame - ATTACK_PRE_ROLL_FRAMES;
    const int length = ATTACK_PRE_ROLL_FRAMES + frameCount;
    Channels attack(signal_.channels.size(), std::vector<float>(length));
    for (int windowStart = HOP_FRAMES - WINDOW_SIZE; windowStart < length; windowStart += HOP_FRAMES) {
      stft_.analyzeSignal(signal_, startFrame + windowStart + WINDOW_SIZE / 2, spectrum_);
      subtractBackground(backgroundPowers);
      overlapAdd(windowStart, attack);
    }
    return attack;
  }

 private:
  static constexpr int WINDOW_SIZE = 512;
  static constexpr int BIN_COUNT = WINDOW_SIZE / 2;
  static constexpr int HOP_FRAMES = WINDOW_SIZE / 4;
  // The sum of the squared Hann windows that overlap at that hop size.
  static constexpr float OVERLAP_GAIN = 1.5f;
  // The window is too short to separate sounds below this bin (430 Hz). They stay in the residual.
  static constexpr int FIRST_ATTACK_BIN = 5;
  static constexpr int BACKGROUND_WINDOW_COUNT = 3;
  static constexpr float OVERSUBTRACTION_FACTOR = 2;

  // Returns each bin's maximum power in the windows that end at or before `onsetFrame`.
  std::vector<float> measureBackground(int onsetFrame) {
    std::vector<float> powers(BIN_COUNT);
    for (int index = 1; index <= BACKGROUND_WINDOW_COUNT; ++index) {
      stft_.analyzeSignal(signal_, onsetFrame - index * WINDOW_SIZE / 2, spectrum_);
      for (int bin = 0; bin < BIN_COUNT; ++bin) powers[bin] = std::max(powers[bin], spectrum_.powers[bin]);
    }
    return powers;
  }

  void subtractBackground(const std::vector<float> &backgroundPowers) {
    std::array<float, BIN_COUNT> gains{};
    for (int bin = FIRST_ATTACK_BIN; bin < BIN_COUNT; ++bin) {
      const float newPower = std::max(0.0f, spectrum_.powers[bin] - OVERSUBTRACTION_FACTOR * backgroundPowers[bin]);
      gains[bin] = newPower / (spectrum_.powers[bin] + SILENT_POWER);
    }
    for (std::vector<Complex> &bins : spectrum_.channels) {
      for (int bin = 0; bin < BIN_COUNT; ++bin) bins[bin] *= gains[bin];
    }
  }

  void overlapAdd(int windowStart, Channels &attack) {
    const std::span<const float> window = stft_.getWindow();
    const int endIndex = std::min(WINDOW_SIZE, static_cast<int>(attack.front().size()) - windowStart);
    for (size_t channel = 0; channel < attack.size(); ++channel) {
      const std::span<const float> samples = stft_.synthesizeSamples(spectrum_.channels[channel]);
      for (int index = std::max(0, -windowStart); index < endIndex; ++index) {
        attack[channel][windowStart + index] += samples[index] * window[index] / OVERLAP_GAIN;
      }
    }
  }

  const Signal &signal_;
  Stft stft_{WINDOW_SIZE, WINDOW_SIZE};
  Spectrum spectrum_;
};

// Adds `attack`, multiplied by `envelope` and `gain`, to `destination` with its onset at `onsetFrame`.
inline void mixAttack(const Channels &attack, const AttackEnvelope &envelope, float gain, int onsetFrame, bool isLoop,
                      Channels &destination) {
  for (int offset = -ATTACK_PRE_ROLL_FRAMES; offset < envelope.getFrameCount(); ++offset) {
    const float frameGain = gain * envelope.getGain(offset);
    for (size_t channel = 0; channel < attack.size(); ++channel) {
      const float sample = frameGain * attack[channel][ATTACK_PRE_ROLL_FRAMES + offset];
      addSample(destination[channel], onsetFrame + offset, sample, isLoop);
    }
  }
}

}  // namespace trunkline::stretch
