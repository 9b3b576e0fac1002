#pragma once

#include <memory>
#include <utility>
#include <vector>

#include "../dsp/Mailbox.h"
#include "../dsp/StereoBlock.h"
#include "ChainLayout.h"

namespace trunkline {

// A track's effects. The control thread publishes a new layout for every edit. The audio thread fades out the slots
// that leave or move, switches to that layout, and fades in the slots that enter. The other slots are not interrupted.
class EffectChain {
 public:
  // Posting the first layout leaves its destruction to the control thread too.
  EffectChain() { mailbox_.postValue(latestLayout_); }

  // Control thread. Clamps out-of-range values. Returns false, and changes nothing, for more than MAX_SLOT_COUNT
  // effects, a duplicate id, an unknown type, a wrong value count or a non-finite value.
  bool setEffects(const std::vector<EffectSettings> &chain) {
    if (!effects::areSettingsValid(chain)) return false;
    latestLayout_ = std::make_shared<const Layout>(chain, *latestLayout_);
    mailbox_.postValue(latestLayout_);
    return true;
  }

  // Control thread. Returns the largest gain reduction of effect `id` since the previous call.
  float readGainReductionDb(int32_t id) {
    const Layout::Entry *entry = latestLayout_->findEntry(id);
    return entry == nullptr ? 0 : entry->slot->getEffect().readGainReductionDb();
  }

  // Audio thread. `songFrame` is the song position of the block's first frame. Without `hasInput`, `block` must be
  // silent. Returns whether `block` has signal afterwards.
  bool process(const StereoBlock &block, int64_t songFrame, bool hasInput) {
    if (nextLayout_ == nullptr) nextLayout_ = mailbox_.receiveValue();
    if (nextLayout_ != nullptr && (!hasSignal_ || fadeOutDisplacedSlots())) activateNextLayout();
    hasSignal_ = hasInput;
    for (const Layout::Entry &entry : activeLayout_->getEntries()) {
      hasSignal_ = entry.slot->processBlock(block, songFrame, hasSignal_);
    }
    return hasSignal_;
  }

 private:
  using Layout = effects::ChainLayout;
  using Slot = effects::EffectSlot;

  // Of two slots that change order, the one with the shorter tail is displaced, so that the longer tail continues.
  bool isDisplaced(const Slot &slot) const {
    if (nextLayout_->findSlotIndex(slot) < 0) return true;
    for (const Layout::Entry &entry : activeLayout_->getEntries()) {
      const Slot &other = *entry.slot;
      if (nextLayout_->findSlotIndex(other) < 0) continue;
      const bool isBefore = activeLayout_->findSlotIndex(slot) < activeLayout_->findSlotIndex(other);
      const bool willBeBefore = nextLayout_->findSlotIndex(slot) < nextLayout_->findSlotIndex(other);
      const bool hasShorterTail = slot.getRemainingTailFrameCount() <= other.getRemainingTailFrameCount();
      if (isBefore != willBeBefore && hasShorterTail) return true;
    }
    return false;
  }

  // Returns whether every displaced slot has finished fading out.
  bool fadeOutDisplacedSlots() {
    bool areFadedOut = true;
    for (const Layout::Entry &entry : activeLayout_->getEntries()) {
      if (!isDisplaced(*entry.slot)) continue;
      entry.slot->startFadeOut();
      areFadedOut = areFadedOut && entry.slot->isFadedOut();
    }
    return areFadedOut;
  }

  void activateNextLayout() {
    activeLayout_ = std::exchange(nextLayout_, nullptr);
    for (const Layout::Entry &entry : activeLayout_->getEntries()) {
      entry.slot->setParameters(entry.values);
      entry.slot->startFadeIn();
      // After silence there is nothing to fade from, and the first attack must be processed in full.
      if (!hasSignal_) entry.slot->finishFade();
    }
  }

  // Control thread.
  std::shared_ptr<const Layout> latestLayout_ = std::make_shared<const Layout>();

  Mailbox<const Layout> mailbox_;

  // Audio thread.
  std::shared_ptr<const Layout> activeLayout_ = latestLayout_;
  std::shared_ptr<const Layout> nextLayout_;
  bool hasSignal_ = false;
};

}  // namespace trunkline
