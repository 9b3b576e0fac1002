// Reading fields from a file that can be truncated anywhere. A read past the end yields nothing or zero.
#pragma once

#include <algorithm>
#include <bit>
#include <cstdint>
#include <optional>
#include <span>
#include <string_view>

namespace trunkline::importing {

using Bytes = std::span<const uint8_t>;

inline Bytes sliceBytes(Bytes bytes, uint64_t offset, uint64_t length = UINT64_MAX) {
  const Bytes rest = bytes.subspan(static_cast<size_t>(std::min<uint64_t>(offset, bytes.size())));
  return rest.first(static_cast<size_t>(std::min<uint64_t>(length, rest.size())));
}

inline std::string_view readTag(Bytes bytes, uint64_t offset) {
  const Bytes tag = sliceBytes(bytes, offset, 4);
  return {reinterpret_cast<const char *>(tag.data()), tag.size()};
}

inline uint64_t readUnsigned(Bytes bytes, uint64_t offset, size_t byteCount, std::endian byteOrder) {
  const Bytes field = sliceBytes(bytes, offset, byteCount);
  if (field.size() < byteCount) return 0;
  uint64_t value = 0;
  for (size_t index = 0; index < byteCount; ++index) {
    value = value << 8 | field[byteOrder == std::endian::big ? index : byteCount - 1 - index];
  }
  return value;
}

struct Chunk {
  Bytes content;
  // From the start of the content to the end of the file.
  Bytes remainder;
};

// Finds a top-level chunk of a WAV or AIFF file. The size in the file's header is ignored, because it is often wrong.
inline std::optional<Chunk> findChunk(Bytes file, std::string_view id, std::endian byteOrder) {
  constexpr uint64_t FILE_HEADER_SIZE = 12;
  constexpr uint64_t CHUNK_HEADER_SIZE = 8;
  for (uint64_t offset = FILE_HEADER_SIZE; offset + CHUNK_HEADER_SIZE <= file.size();) {
    const uint64_t size = readUnsigned(file, offset + 4, 4, byteOrder);
    const Bytes remainder = sliceBytes(file, offset + CHUNK_HEADER_SIZE);
    if (readTag(file, offset) == id) return Chunk{sliceBytes(remainder, 0, size), remainder};
    offset += CHUNK_HEADER_SIZE + size;
    // Some writers omit the padding byte after a chunk of odd size. An id starts with a printable character.
    if (size % 2 == 1 && readUnsigned(file, offset, 1, byteOrder) <= ' ') ++offset;
  }
  return std::nullopt;
}

// Tag editors put ID3v2 tags in front of any format.
inline Bytes skipId3Tags(Bytes file) {
  constexpr size_t HEADER_SIZE = 10;
  constexpr uint8_t FOOTER_FLAG = 0x10;
  while (file.size() >= HEADER_SIZE && readTag(file, 0).starts_with("ID3")) {
    uint64_t size = 0;
    for (const uint8_t byte : file.subspan(6, 4)) size = size << 7 | (byte & 0x7F);
    const bool hasFooter = (file[5] & FOOTER_FLAG) != 0;
    file = sliceBytes(file, HEADER_SIZE + size + (hasFooter ? HEADER_SIZE : 0));
  }
  return file;
}

}  // namespace trunkline::importing
