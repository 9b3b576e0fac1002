#pragma once

#include <atomic>
#include <memory>
#include <optional>
#include <vector>

#include "../dsp/Mailbox.h"
#include "Sequence.h"

namespace trunkline {

// songFrame plays at contextFrame.
struct Transport {
  int64_t contextFrame = 0;
  int64_t songFrame = 0;
  std::optional<FrameRange> loop;
};

struct GainPoint {
  int64_t frame;
  float gain;
};

// What a track plays from transport.contextFrame until the next cue.
struct Cue {
  bool isPlaying = false;
  Transport transport;
  // If not 0, the transport starts at the block in which the audio thread first sees this id.
  uint32_t triggerId = 0;
  std::shared_ptr<const Sequence> sequence = std::make_shared<Sequence>();
  std::shared_ptr<const std::vector<GainPoint>> gainPoints = std::make_shared<std::vector<GainPoint>>();
};

// Not empty, and sorted by transport.contextFrame. The first cue is in effect regardless of its frame.
using CueList = std::vector<Cue>;

// The control thread's side of a track's timeline. Each change publishes the whole list of cues, so there is no
// command queue that could overflow.
class Schedule {
 public:
  Schedule() { publishCues(); }

  void setSequence(const std::shared_ptr<const Sequence> &sequence) {
    for (Cue &cue : getCuesOfLatestSequence()) cue.sequence = sequence;
    publishCues();
  }

  void setGainPoints(const std::shared_ptr<const std::vector<GainPoint>> &gainPoints) {
    for (Cue &cue : getCuesOfLatestSequence()) cue.gainPoints = gainPoints;
    publishCues();
  }

  void startTransport(const Transport &transport) { startSequence(cues_.back().sequence, transport); }

  void startSequence(std::shared_ptr<const Sequence> sequence, const Transport &transport) {
    appendCue({true, transport, 0, std::move(sequence), cues_.back().gainPoints});
  }

  void triggerSequence(std::shared_ptr<const Sequence> sequence) {
    appendCue({true, {}, ++lastTriggerId_, std::move(sequence), cues_.back().gainPoints});
  }

  void stopTransport() { appendCue({false, {}, 0, cues_.back().sequence, cues_.back().gainPoints}); }

  void freeUnusedCues() { mailbox_.freeUnusedValues(); }

  // Audio thread. Returns null if the cues are unchanged.
  std::shared_ptr<const CueList> receiveCues(int64_t contextFrame) {
    renderedFrame_.store(contextFrame, std::memory_order_relaxed);
    return mailbox_.receiveValue();
  }

 private:
  // While a tempo switch is pending, an edit is in the frames of the new tempo, so it must not reach the earlier cues.
  std::span<Cue> getCuesOfLatestSequence() {
    size_t firstIndex = cues_.size() - 1;
    while (firstIndex > 0 && cues_[firstIndex - 1].sequence == cues_.back().sequence) firstIndex--;
    return std::span(cues_).subspan(firstIndex);
  }

  void appendCue(Cue cue) {
    while (cues_.size() > 1 && cues_.back().transport.contextFrame >= cue.transport.contextFrame) cues_.pop_back();
    cues_.push_back(std::move(cue));
    publishCues();
  }

  void publishCues() {
    const int64_t renderedFrame = renderedFrame_.load(std::memory_order_relaxed);
    while (cues_.size() > 1 && cues_[1].transport.contextFrame <= renderedFrame) cues_.erase(cues_.begin());
    mailbox_.postValue(std::make_shared<CueList>(cues_));
  }

  CueList cues_ = CueList(1);
  uint32_t lastTriggerId_ = 0;
  Mailbox<const CueList> mailbox_;
  std::atomic<int64_t> renderedFrame_{0};
};

}  // namespace trunkline
