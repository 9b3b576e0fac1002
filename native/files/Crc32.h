#pragma once

#include <array>
#include <cstdint>
#include <span>

namespace trunkline {

// The checksum of the zip format (CRC-32/ISO-HDLC).
inline uint32_t computeCrc32(std::span<const uint8_t> bytes) {
  static constexpr auto REMAINDERS = [] {
    constexpr uint32_t REVERSED_POLYNOMIAL = 0xEDB88320;
    std::array<uint32_t, 256> remainders{};
    for (uint32_t byte = 0; byte < remainders.size(); byte++) {
      uint32_t remainder = byte;
      for (int bit = 0; bit < 8; bit++) remainder = (remainder >> 1) ^ ((remainder & 1) * REVERSED_POLYNOMIAL);
      remainders[byte] = remainder;
    }
    return remainders;
  }();

  uint32_t checksum = UINT32_MAX;
  for (const uint8_t byte : bytes) checksum = (checksum >> 8) ^ REMAINDERS[(checksum ^ byte) & 0xFF];
  return ~checksum;
}

}  // namespace trunkline
