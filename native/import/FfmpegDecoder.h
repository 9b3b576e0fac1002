#pragma once

extern "C" {
#include <libavcodec/avcodec.h>
#include <libswresample/swresample.h>
}

#include <algorithm>
#include <memory>
#include <utility>

#include "AacPadding.h"
#include "Decoder.h"
#include "FfmpegDemuxer.h"

namespace trunkline::importing {

// Decodes MP3 and M4A. Unlike react-native-audio-api's decoder, it continues after a damaged packet and after a
// change of sample rate or channel count.
class FfmpegDecoder final : public Decoder {
 public:
  // Returns null if no frame of `file` can be decoded.
  static std::unique_ptr<Decoder> openFile(Bytes file) {
    av_log_set_level(AV_LOG_FATAL);
    std::unique_ptr<FfmpegDecoder> instance(new FfmpegDecoder(file));
    if (!instance->openStream()) return nullptr;
    return instance;
  }

  StreamInfo getStreamInfo() const override { return streamInfo_; }

  std::span<const float> readFrames() override {
    while (std::exchange(hasUnreadFrame_, false) || decodeFrame()) {
      if (!convertFrame() || convertedFrame_->nb_samples == 0) continue;
      const auto *samples = reinterpret_cast<const float *>(convertedFrame_->data[0]);
      const int64_t frameCount = std::min<int64_t>(convertedFrame_->nb_samples, remainingFrameCount_);
      remainingFrameCount_ -= frameCount;
      return {samples, static_cast<size_t>(frameCount) * streamInfo_.channelCount};
    }
    return {};
  }

 private:
  explicit FfmpegDecoder(Bytes file) : demuxer_(file) {}

  // The decoders in the phones' FFmpeg. A desktop build has more, and must refuse the same files.
  static bool isSupportedCodec(AVCodecID id) {
    return id == AV_CODEC_ID_MP3 || id == AV_CODEC_ID_AAC || id == AV_CODEC_ID_ALAC || id == AV_CODEC_ID_FLAC;
  }

  bool openCodec(const AVStream &stream) {
    const AVCodecID codecId = stream.codecpar->codec_id;
    if (!isSupportedCodec(codecId)) return false;
    codec_.reset(avcodec_alloc_context3(avcodec_find_decoder(codecId)));
    codec_->pkt_timebase = stream.time_base;
    return avcodec_parameters_to_context(codec_.get(), stream.codecpar) >= 0 &&
           avcodec_open2(codec_.get(), nullptr, nullptr) == 0;
  }

  // The first frame gives the format, because the header of an HE-AAC file understates it.
  bool openStream() {
    const AVStream *stream = demuxer_.findAudioStream();
    if (stream == nullptr || !openCodec(*stream)) return false;
    streamIndex_ = stream->index;
    hasUnreadFrame_ = decodeFrame();
    if (!hasUnreadFrame_) return false;
    remainingFrameCount_ = findUnpaddedFrameCount(demuxer_, *codec_).value_or(INT64_MAX);
    const double declaredSeconds = std::max(0.0, static_cast<double>(stream->duration) * av_q2d(stream->time_base));
    streamInfo_ = {static_cast<double>(frame_->sample_rate), static_cast<size_t>(frame_->ch_layout.nb_channels),
                   declaredSeconds};
    return true;
  }

  // Returns false at the end of the stream. A packet that the codec rejects is skipped.
  bool decodeFrame() {
    while (avcodec_receive_frame(codec_.get(), frame_.get()) < 0) {
      if (isDraining_) return false;
      isDraining_ = !demuxer_.readPacket(streamIndex_, packet_.get());
      avcodec_send_packet(codec_.get(), isDraining_ ? nullptr : packet_.get());
    }
    return true;
  }

  // Converts `frame_` to interleaved floats in the format of `streamInfo_`.
  bool convertFrame() {
    av_frame_unref(convertedFrame_.get());
    convertedFrame_->format = AV_SAMPLE_FMT_FLT;
    convertedFrame_->sample_rate = static_cast<int>(streamInfo_.sampleRate);
    av_channel_layout_default(&convertedFrame_->ch_layout, static_cast<int>(streamInfo_.channelCount));
    if (swr_convert_frame(converter_.get(), convertedFrame_.get(), frame_.get()) == 0) return true;
    // The input format changed. A closed converter configures itself from the next frame.
    swr_close(converter_.get());
    return swr_convert_frame(converter_.get(), convertedFrame_.get(), frame_.get()) == 0;
  }

  FfmpegDemuxer demuxer_;
  FfmpegPointer<AVCodecContext, avcodec_free_context> codec_;
  FfmpegPointer<AVPacket, av_packet_free> packet_{av_packet_alloc()};
  FfmpegPointer<AVFrame, av_frame_free> frame_{av_frame_alloc()};
  FfmpegPointer<AVFrame, av_frame_free> convertedFrame_{av_frame_alloc()};
  FfmpegPointer<SwrContext, swr_free> converter_{swr_alloc()};
  StreamInfo streamInfo_{};
  int streamIndex_ = 0;
  int64_t remainingFrameCount_ = 0;
  bool hasUnreadFrame_ = false;
  bool isDraining_ = false;
};

}  // namespace trunkline::importing
