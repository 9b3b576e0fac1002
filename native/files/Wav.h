#pragma once

#include <array>
#include <bit>
#include <cmath>
#include <cstdint>
#include <vector>

#include "../dsp/PcmBuffer.h"
#include "../dsp/StereoBlock.h"

namespace trunkline {

static_assert(std::endian::native == std::endian::little, "WAV fields and samples are written in host byte order");

// The header of a 16-bit PCM file, in its stored layout.
struct WavHeader {
  WavHeader(size_t frameCount, size_t channels)
      : channelCount(static_cast<uint16_t>(channels)),
        bytesPerFrame(static_cast<uint16_t>(channels * sizeof(int16_t))),
        dataByteCount(static_cast<uint32_t>(frameCount * bytesPerFrame)) {
    bytesPerSecond = sampleRate * bytesPerFrame;
    riffByteCount += dataByteCount;
  }

  std::array<char, 4> riffId{'R', 'I', 'F', 'F'};
  uint32_t riffByteCount = 36;
  std::array<char, 4> waveId{'W', 'A', 'V', 'E'};
  std::array<char, 4> formatId{'f', 'm', 't', ' '};
  uint32_t formatByteCount = 16;
  uint16_t pcmFormatTag = 1;
  uint16_t channelCount;
  uint32_t sampleRate = SAMPLE_RATE;
  uint32_t bytesPerSecond;
  uint16_t bytesPerFrame;
  uint16_t bitsPerSample = 16;
  std::array<char, 4> dataId{'d', 'a', 't', 'a'};
  uint32_t dataByteCount;
};
static_assert(sizeof(WavHeader) == 44);

// Rounds to the nearest value and saturates. NaN becomes 0. GCC vectorizes it only if the clamp comes last.
inline int16_t convertToInt16(float sample) {
  const float rounded = sample * 32768 + std::copysign(0.5f, sample);
  return static_cast<int16_t>(std::isnan(rounded) ? 0 : std::clamp(rounded, -32768.0f, 32767.0f));
}

inline std::vector<int16_t> interleaveAsInt16(const PcmBuffer &buffer) {
  const size_t channelCount = buffer.channels.size();
  std::vector<int16_t> samples(buffer.getFrameCount() * channelCount);
  for (size_t channelIndex = 0; channelIndex < channelCount; channelIndex++) {
    const std::span<const float> channel = buffer.channels[channelIndex];
    for (size_t frame = 0; frame < channel.size(); frame++) {
      samples[frame * channelCount + channelIndex] = convertToInt16(channel[frame]);
    }
  }
  return samples;
}

}  // namespace trunkline
