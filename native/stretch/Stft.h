#pragma once

#include <audioapi/libs/pffft/pffft.h>

#include <algorithm>
#include <cmath>
#include <complex>
#include <memory>
#include <numbers>
#include <span>
#include <vector>

#include "Signal.h"

namespace trunkline::stretch {

using Complex = std::complex<float>;

// Far below the power of 16-bit quantization noise in any bin.
constexpr float SILENT_POWER = 1e-20f;

inline float getPower(Complex value) { return value.real() * value.real() + value.imag() * value.imag(); }

struct Spectrum {
  std::vector<std::vector<Complex>> channels;
  // The power of each bin, summed over the channels.
  std::vector<float> powers;
};

// Short-time Fourier transform with a Hann window, which is centered and zero-padded to `fftSize`.
class Stft {
 public:
  Stft(int fftSize, int windowSize)
      : fftSize_(fftSize),
        window_(windowSize),
        setup_(pffft_new_setup(fftSize, PFFFT_REAL), pffft_destroy_setup),
        buffer_(allocateBuffer(fftSize)),
        workBuffer_(allocateBuffer(fftSize)) {
    for (int index = 0; index < windowSize; ++index) {
      window_[index] = static_cast<float>(0.5 - 0.5 * std::cos(2 * std::numbers::pi * index / windowSize));
    }
  }

  std::span<const float> getWindow() const { return window_; }

  void analyzeSignal(const Signal &signal, int centerFrame, Spectrum &spectrum) {
    const int binCount = fftSize_ / 2;
    spectrum.channels.resize(signal.channels.size());
    spectrum.powers.assign(binCount, 0);
    for (size_t channel = 0; channel < signal.channels.size(); ++channel) {
      const std::span<float> samples = getWindowedSamples();
      std::fill_n(buffer_.get(), fftSize_, 0.0f);
      signal.readSamples(channel, centerFrame - static_cast<int>(samples.size() / 2), samples);
      for (size_t index = 0; index < samples.size(); ++index) samples[index] *= window_[index];
      transformBuffer(PFFFT_FORWARD);
      clearNyquistBin();

      std::vector<Complex> &bins = spectrum.channels[channel];
      bins.assign(getBins(), getBins() + binCount);
      for (int bin = 0; bin < binCount; ++bin) spectrum.powers[bin] += getPower(bins[bin]);
    }
  }

  // Returns the windowed samples that have the spectrum `bins`. They are valid until the next transform.
  std::span<const float> synthesizeSamples(std::span<const Complex> bins) {
    std::copy(bins.begin(), bins.end(), getBins());
    clearNyquistBin();
    transformBuffer(PFFFT_BACKWARD);
    const float scale = 1.0f / fftSize_;
    for (float &sample : getWindowedSamples()) sample *= scale;
    return getWindowedSamples();
  }

 private:
  using AlignedBuffer = std::unique_ptr<float[], void (*)(void *)>;

  static AlignedBuffer allocateBuffer(int size) {
    return {static_cast<float *>(pffft_aligned_malloc(size * sizeof(float))), pffft_aligned_free};
  }

  std::span<float> getWindowedSamples() { return {buffer_.get() + (fftSize_ - window_.size()) / 2, window_.size()}; }

  Complex *getBins() { return reinterpret_cast<Complex *>(buffer_.get()); }

  // PFFFT stores the Nyquist bin, which is inaudible, as the imaginary part of bin 0.
  void clearNyquistBin() { buffer_[1] = 0; }

  void transformBuffer(pffft_direction_t direction) {
    pffft_transform_ordered(setup_.get(), buffer_.get(), buffer_.get(), workBuffer_.get(), direction);
  }

  int fftSize_;
  std::vector<float> window_;
  std::unique_ptr<PFFFT_Setup, void (*)(PFFFT_Setup *)> setup_;
  AlignedBuffer buffer_;
  AlignedBuffer workBuffer_;
};

}  // namespace trunkline::stretch
