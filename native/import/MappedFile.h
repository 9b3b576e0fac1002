#pragma once

#include <fcntl.h>
#include <sys/mman.h>
#include <unistd.h>

#include <cerrno>
#include <string>
#include <system_error>

#include "Bytes.h"

namespace trunkline::importing {

// A read-only file that the system loads page by page.
class MappedFile {
 public:
  explicit MappedFile(const std::string &path) {
    const int descriptor = open(path.c_str(), O_RDONLY);
    if (descriptor < 0) throw std::system_error(errno, std::generic_category(), "Cannot open " + path);
    size_ = static_cast<size_t>(lseek(descriptor, 0, SEEK_END));
    // mmap rejects an empty file.
    if (size_ > 0) address_ = mmap(nullptr, size_, PROT_READ, MAP_PRIVATE, descriptor, 0);
    const int mapError = errno;
    close(descriptor);
    if (address_ == MAP_FAILED) throw std::system_error(mapError, std::generic_category(), "Cannot map " + path);
  }

  ~MappedFile() {
    if (size_ > 0) munmap(address_, size_);
  }

  MappedFile(const MappedFile &) = delete;
  MappedFile &operator=(const MappedFile &) = delete;

  Bytes getBytes() const { return {static_cast<const uint8_t *>(address_), size_}; }

 private:
  void *address_ = nullptr;
  size_t size_ = 0;
};

}  // namespace trunkline::importing
