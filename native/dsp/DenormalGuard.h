#pragma once

#include <cstdint>

#if defined(__SSE__)
#include <xmmintrin.h>
#endif

namespace trunkline {

// Flushes denormal numbers to zero on this thread for its lifetime. They make decaying tails many times slower.
class DenormalGuard {
 public:
  DenormalGuard() : previousMode_(readMode()) { writeMode(previousMode_ | FLUSH_TO_ZERO_BITS); }
  ~DenormalGuard() { writeMode(previousMode_); }
  DenormalGuard(const DenormalGuard &) = delete;
  DenormalGuard &operator=(const DenormalGuard &) = delete;

 private:
#if defined(__SSE__)
  static constexpr uintptr_t FLUSH_TO_ZERO_BITS = 0x8040;
  static uintptr_t readMode() { return _mm_getcsr(); }
  static void writeMode(uintptr_t mode) { _mm_setcsr(static_cast<unsigned>(mode)); }
#elif defined(__aarch64__)
  static constexpr uintptr_t FLUSH_TO_ZERO_BITS = 1 << 24;
  static uintptr_t readMode() {
    uintptr_t mode;
    __asm__ volatile("mrs %0, fpcr" : "=r"(mode));
    return mode;
  }
  static void writeMode(uintptr_t mode) { __asm__ volatile("msr fpcr, %0" : : "r"(mode) : "memory"); }
#else
  // NEON on 32-bit ARM always flushes.
  static constexpr uintptr_t FLUSH_TO_ZERO_BITS = 0;
  static uintptr_t readMode() { return 0; }
  static void writeMode(uintptr_t) {}
#endif

  const uintptr_t previousMode_;
};

}  // namespace trunkline
