// An AAC encoder pads its last packet. FFmpeg removes the delay at the start of an MPEG-4 file, but not this padding.
#pragma once

#include <algorithm>
#include <cinttypes>
#include <cstdio>
#include <optional>

#include "FfmpegDemuxer.h"

namespace trunkline::importing {

// The encoder's delay and padding together. A duration that would cut more than this is wrong.
constexpr int64_t MAX_PADDING_PACKET_COUNT = 6;
// The coarsest time unit that is common in edit lists.
constexpr double MAX_EDIT_ROUNDING_SECONDS = 1.0 / 600;

// Apple's encoders write hexadecimal fields to the iTunSMPB tag: 0, the delay, the padding and the duration.
inline std::optional<int64_t> readGaplessTagDuration(const FfmpegDemuxer &demuxer) {
  uint32_t duration = 0;
  const int fieldCount = std::sscanf(demuxer.getMetadata("iTunSMPB"), "%*x %*x %*x %" SCNx32, &duration);
  if (fieldCount != 1 || duration == 0) return std::nullopt;
  return duration;
}

// The edit list gives a rounded duration. The sample table gives the exact one, if it shortens the last packet.
inline int64_t readEditedDuration(Bytes file, AVStream &stream) {
  const FfmpegDemuxer uneditedDemuxer(file, EditList::IGNORED);
  const AVStream *uneditedStream = uneditedDemuxer.findAudioStream();
  const AVIndexEntry *firstPacket = avformat_index_get_entry(&stream, 0);
  if (uneditedStream == nullptr || firstPacket == nullptr) return stream.duration;
  // An unknown duration is AV_NOPTS_VALUE, the lowest int64_t.
  if (stream.duration <= 0 || uneditedStream->duration <= 0) return 0;
  const int64_t delay = std::max<int64_t>(0, -firstPacket->timestamp);
  const int64_t tableDuration = uneditedStream->duration - delay;
  const double excessSeconds = static_cast<double>(tableDuration - stream.duration) * av_q2d(stream.time_base);
  return excessSeconds <= MAX_EDIT_ROUNDING_SECONDS ? tableDuration : stream.duration;
}

// Returns the frame count before encoding, if the file records it. `codec` must have decoded a frame.
inline std::optional<int64_t> findUnpaddedFrameCount(const FfmpegDemuxer &demuxer, const AVCodecContext &codec) {
  AVStream &stream = *demuxer.findAudioStream();
  // The sample table of an ADTS or fragmented file is absent or incomplete.
  const bool hasSampleTable = stream.nb_frames > 0 && stream.nb_frames >= avformat_index_get_entries_count(&stream);
  if (codec.codec_id != AV_CODEC_ID_AAC || !hasSampleTable) return std::nullopt;

  const std::optional<int64_t> taggedDuration = readGaplessTagDuration(demuxer);
  const int64_t duration = taggedDuration ? *taggedDuration : readEditedDuration(demuxer.getFile(), stream);
  const int64_t frameCount = av_rescale_q(duration, stream.time_base, {1, codec.sample_rate});
  const int64_t minFrameCount = (stream.nb_frames - MAX_PADDING_PACKET_COUNT) * codec.frame_size;
  if (frameCount <= std::max<int64_t>(0, minFrameCount)) return std::nullopt;
  return frameCount;
}

}  // namespace trunkline::importing
