#pragma once

#include <array>
#include <cmath>
#include <cstdio>
#include <optional>
#include <span>
#include <string>

#include "../dsp/FrameRange.h"

namespace trunkline {

// An error message, or nothing on success. The WebAssembly build has no exceptions.
using Failure = std::optional<std::string>;

// Reads and range-checks the numbers of one call from JavaScript. An invalid value reads as its minimum, so the caller
// can read all of its arguments and check getFailure once.
class ValueReader {
 public:
  // 288 days. Multiplied by any playback rate, it is still exact in a double.
  static constexpr int64_t MAX_FRAME = int64_t{1} << 40;

  explicit ValueReader(std::span<const double> values) : values_(values) {}

  const Failure &getFailure() const { return failure_; }
  bool hasMoreValues() const { return !failure_ && index_ < values_.size(); }

  void reportFailure(std::string message) {
    if (!failure_) failure_ = std::move(message);
  }

  double readNumber(const char *name, double min, double max) {
    const double value = takeValue();
    if (value >= min && value <= max) return value;
    reportInvalidValue(name, "a number", min, max, value);
    return min;
  }

  int64_t readInteger(const char *name, int64_t min, int64_t max) {
    const double value = takeValue();
    const bool isInRange = value >= static_cast<double>(min) && value <= static_cast<double>(max);
    if (isInRange && value == std::trunc(value)) return static_cast<int64_t>(value);
    reportInvalidValue(name, "an integer", static_cast<double>(min), static_cast<double>(max), value);
    return min;
  }

  bool readBoolean(const char *name) { return readInteger(name, 0, 1) == 1; }

  float readGain(const char *name) {
    constexpr double MAX_GAIN = 1024;
    return static_cast<float>(readNumber(name, 0, MAX_GAIN));
  }

  // `Enum` must end with COUNT.
  template <typename Enum>
  Enum readEnum(const char *name) {
    return static_cast<Enum>(readInteger(name, 0, static_cast<int64_t>(Enum::COUNT) - 1));
  }

  FrameRange readRange(int64_t maxEndFrame) {
    const int64_t startFrame = readInteger("range.startFrame", 0, maxEndFrame);
    return {startFrame, readInteger("range.endFrame", startFrame, maxEndFrame)};
  }

 private:
  double takeValue() { return index_ < values_.size() ? values_[index_++] : std::nan(""); }

  void reportInvalidValue(const char *name, const char *type, double min, double max, double value) {
    std::array<char, 200> message{};
    std::snprintf(message.data(), message.size(), "%s must be %s in [%.15g, %.15g], received %.15g", name, type, min,
                  max, value);
    reportFailure(message.data());
  }

  std::span<const double> values_;
  size_t index_ = 0;
  Failure failure_;
};

}  // namespace trunkline
