#pragma once

#include <array>
#include <bit>
#include <cstdint>

namespace trunkline {

// The maximum of the last WINDOW_FRAMES values, in amortized constant time (a monotonic queue).
template <uint32_t WINDOW_FRAMES>
class SlidingMaximum {
 public:
  // Returns the maximum of the window that ends with `value`.
  float pushValue(float value) {
    frame_++;
    if (head_ != tail_ && frame_ - entries_[head_ % CAPACITY].frame >= WINDOW_FRAMES) head_++;
    while (head_ != tail_ && entries_[(tail_ - 1) % CAPACITY].value <= value) tail_--;
    entries_[tail_++ % CAPACITY] = {frame_, value};
    return entries_[head_ % CAPACITY].value;
  }

 private:
  // A power of two, so that the indexes stay valid when the counters overflow.
  static constexpr uint32_t CAPACITY = std::bit_ceil(WINDOW_FRAMES);

  struct Entry {
    uint32_t frame;
    float value;
  };

  std::array<Entry, CAPACITY> entries_{};
  uint32_t head_ = 0;
  uint32_t tail_ = 0;
  uint32_t frame_ = 0;
};

}  // namespace trunkline
