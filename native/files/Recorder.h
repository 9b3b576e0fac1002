#pragma once

#include <atomic>
#include <vector>

#include "Wav.h"

namespace trunkline {

// Carries one recording, as interleaved 16-bit stereo, from the audio thread to a reader through a ring buffer.
class Recorder {
 public:
  static constexpr size_t CHANNEL_COUNT = 2;

  // `range` is in context frames.
  explicit Recorder(FrameRange range)
      : range_(range), ring_(CHANNEL_COUNT * static_cast<size_t>(std::min(range.size(), CAPACITY_FRAMES))) {}

  // Any thread. It does not wait for the audio thread, which an interruption may have stopped.
  void stopCapture() { isStopped_ = true; }

  // Once this is true, one more call of takeSamples returns the rest of the recording.
  bool isFinished() const { return isStopped_ || hasOverflowed_ || writtenFrameCount_ == range_.size(); }
  bool hasOverflowed() const { return hasOverflowed_; }

  // Audio thread. Frames of the range that passed before the first call stay silent, which keeps the alignment.
  void captureBlock(const StereoBlock &block) {
    const int64_t blockStart = block.contextFrame - range_.startFrame;
    const int64_t endFrame = std::min(blockStart + static_cast<int64_t>(block.size()), range_.size());
    if (endFrame <= 0 || isFinished()) return;
    if (endFrame - readFrameCount_ > CAPACITY_FRAMES) {
      hasOverflowed_ = true;
      return;
    }
    for (int64_t frame = std::max<int64_t>(blockStart, 0); frame < endFrame; frame++) {
      const auto blockIndex = static_cast<size_t>(frame - blockStart);
      ring_[getRingIndex(frame)] = convertToInt16(block.left[blockIndex]);
      ring_[getRingIndex(frame) + 1] = convertToInt16(block.right[blockIndex]);
    }
    writtenFrameCount_ = endFrame;
  }

  // Reader thread. Appends the frames captured since the previous call to `samples`.
  void takeSamples(std::vector<int16_t> &samples) {
    const int64_t endFrame = writtenFrameCount_;
    for (int64_t frame = readFrameCount_; frame < endFrame; frame++) {
      samples.push_back(ring_[getRingIndex(frame)]);
      samples.push_back(ring_[getRingIndex(frame) + 1]);
    }
    readFrameCount_ = endFrame;
  }

 private:
  // 23.8 s in 4 MB: how long storage can stall without a loss.
  static constexpr int64_t CAPACITY_FRAMES = 1 << 20;

  static size_t getRingIndex(int64_t frame) { return CHANNEL_COUNT * static_cast<size_t>(frame % CAPACITY_FRAMES); }

  const FrameRange range_;
  std::vector<int16_t> ring_;
  std::atomic<int64_t> writtenFrameCount_{0};
  std::atomic<int64_t> readFrameCount_{0};
  std::atomic<bool> isStopped_{false};
  std::atomic<bool> hasOverflowed_{false};
};

}  // namespace trunkline
