#pragma once

#include <array>
#include <atomic>
#include <memory>
#include <vector>

namespace trunkline {

// Hands the latest value from the control thread to the audio thread through a lock-free triple buffer. The mailbox
// keeps a reference to each value until no other is left, so the audio thread can drop its own without freeing memory.
template <typename Value>
class Mailbox {
 public:
  // Control thread. Replaces a value that has not been received.
  void postValue(std::shared_ptr<Value> value) {
    retainedValues_.push_back(value);
    slots_[writeIndex_] = std::move(value);
    writeIndex_ = sharedState_.exchange(writeIndex_ | UNREAD_FLAG) & INDEX_MASK;
    slots_[writeIndex_].reset();
    freeUnusedValues();
  }

  // Control thread.
  void freeUnusedValues() {
    std::erase_if(retainedValues_, [](const auto &value) { return value.use_count() == 1; });
  }

  // Audio thread. Returns null if nothing was posted since the previous call.
  std::shared_ptr<Value> receiveValue() {
    if ((sharedState_.load() & UNREAD_FLAG) == 0) return nullptr;
    readIndex_ = sharedState_.exchange(readIndex_) & INDEX_MASK;
    return std::move(slots_[readIndex_]);
  }

 private:
  static constexpr unsigned INDEX_MASK = 3;
  static constexpr unsigned UNREAD_FLAG = 4;

  std::array<std::shared_ptr<Value>, 3> slots_;
  unsigned writeIndex_ = 0;
  std::atomic<unsigned> sharedState_{1};
  unsigned readIndex_ = 2;
  std::vector<std::shared_ptr<Value>> retainedValues_;
};

}  // namespace trunkline
