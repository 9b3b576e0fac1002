#pragma once

#include <atomic>

namespace trunkline {

// The maximum of the values that the audio thread reported since the control thread last read it.
class Meter {
 public:
  void reportValue(float value) {
    if (value > maximum_.load(std::memory_order_relaxed)) maximum_.store(value, std::memory_order_relaxed);
  }

  float takeMaximum() { return maximum_.exchange(0, std::memory_order_relaxed); }

 private:
  std::atomic<float> maximum_{0};
};

}  // namespace trunkline
