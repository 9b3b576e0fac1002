#pragma once

extern "C" {
#include <libavformat/avformat.h>
#include <libavutil/opt.h>
}

#include <algorithm>
#include <cstdio>
#include <memory>

#include "Bytes.h"

namespace trunkline::importing {

template <auto freeObject>
struct FfmpegDeleter {
  template <typename Object>
  void operator()(Object *object) const {
    freeObject(&object);
  }
};

template <typename Object, void (*freeObject)(Object **)>
using FfmpegPointer = std::unique_ptr<Object, FfmpegDeleter<freeObject>>;

enum class EditList { APPLIED, IGNORED };

// Reads the packets of an MP3, MPEG-4 or ADTS file. The format is detected from the content.
class FfmpegDemuxer {
 public:
  explicit FfmpegDemuxer(Bytes file, EditList editList = EditList::APPLIED) : file_(file) {
    auto *buffer = static_cast<unsigned char *>(av_malloc(IO_BUFFER_SIZE));
    io_.reset(avio_alloc_context(buffer, IO_BUFFER_SIZE, 0, this, readBytes, nullptr, seekToByte));
    AVFormatContext *format = avformat_alloc_context();
    format->pb = io_.get();
    // The phones' FFmpeg has these demuxers and HLS, whose playlists would make it open URLs.
    av_opt_set(format, "format_whitelist", "mov,mp3,aac", 0);
    AVDictionary *options = nullptr;
    av_dict_set_int(&options, "ignore_editlist", editList == EditList::IGNORED, 0);
    if (avformat_open_input(&format, "", nullptr, &options) == 0) format_.reset(format);
    av_dict_free(&options);
  }

  FfmpegDemuxer(const FfmpegDemuxer &) = delete;
  FfmpegDemuxer &operator=(const FfmpegDemuxer &) = delete;

  Bytes getFile() const { return file_; }

  // Returns an empty string if the file has no such tag.
  const char *getMetadata(const char *key) const {
    const AVDictionaryEntry *entry = av_dict_get(format_->metadata, key, nullptr, 0);
    return entry == nullptr ? "" : entry->value;
  }

  // Returns null if the file is invalid or has no audio.
  AVStream *findAudioStream() const {
    if (!format_) return nullptr;
    for (AVStream *stream : std::span(format_->streams, format_->nb_streams)) {
      if (stream->codecpar->codec_type == AVMEDIA_TYPE_AUDIO) return stream;
    }
    return nullptr;
  }

  // Returns false at the end of the file.
  bool readPacket(int streamIndex, AVPacket *packet) {
    do {
      av_packet_unref(packet);
      if (av_read_frame(format_.get(), packet) < 0) return false;
    } while (packet->stream_index != streamIndex);
    return true;
  }

 private:
  static constexpr int IO_BUFFER_SIZE = 32768;

  static void freeIoContext(AVIOContext **io) {
    av_freep(&(*io)->buffer);
    avio_context_free(io);
  }

  static int readBytes(void *opaque, uint8_t *destination, int maxByteCount) {
    auto &demuxer = *static_cast<FfmpegDemuxer *>(opaque);
    const Bytes bytes = sliceBytes(demuxer.file_, demuxer.position_, static_cast<uint64_t>(maxByteCount));
    std::copy(bytes.begin(), bytes.end(), destination);
    demuxer.position_ += bytes.size();
    return bytes.empty() ? AVERROR_EOF : static_cast<int>(bytes.size());
  }

  // FFmpeg converts every relative seek to SEEK_SET.
  static int64_t seekToByte(void *opaque, int64_t offset, int origin) {
    auto &demuxer = *static_cast<FfmpegDemuxer *>(opaque);
    if (origin == AVSEEK_SIZE) return static_cast<int64_t>(demuxer.file_.size());
    if (origin != SEEK_SET || offset < 0) return AVERROR(EINVAL);
    demuxer.position_ = static_cast<uint64_t>(offset);
    return offset;
  }

  const Bytes file_;
  uint64_t position_ = 0;
  FfmpegPointer<AVIOContext, freeIoContext> io_;
  FfmpegPointer<AVFormatContext, avformat_close_input> format_;
};

}  // namespace trunkline::importing
