#pragma once

#include <algorithm>
#include <cmath>
#include <memory>
#include <vector>

#include "EffectSlot.h"
#include "EffectTypes.h"

namespace trunkline {

struct EffectSettings {
  int32_t id;
  // An index into EFFECT_TYPES.
  int32_t type;
  bool bypass;
  std::vector<float> values;
};

namespace effects {

inline constexpr size_t MAX_SLOT_COUNT = 8;

inline bool areSettingsValid(const std::vector<EffectSettings> &chain) {
  const auto isValid = [&](const EffectSettings &settings) {
    const auto hasSameId = [&](const EffectSettings &other) { return other.id == settings.id; };
    const auto isFinite = [](float value) { return std::isfinite(value); };
    return static_cast<size_t>(settings.type) < EFFECT_TYPES.size() &&
           settings.values.size() == EFFECT_TYPES[settings.type].parameterSpecs.size() &&
           std::all_of(settings.values.begin(), settings.values.end(), isFinite) &&
           std::count_if(chain.begin(), chain.end(), hasSameId) == 1;
  };
  return chain.size() <= MAX_SLOT_COUNT && std::all_of(chain.begin(), chain.end(), isValid);
}

// One version of a chain: its unbypassed slots in order, with their parameter values. The control thread creates and
// destroys layouts; the audio thread only reads them.
class ChainLayout {
 public:
  struct Entry {
    int32_t id;
    int32_t type;
    ParameterValues values;
    std::shared_ptr<EffectSlot> slot;
  };

  ChainLayout() = default;

  // An effect that is also in `previous` shares its slot, and so keeps its state.
  ChainLayout(const std::vector<EffectSettings> &chain, const ChainLayout &previous) {
    for (const EffectSettings &settings : chain) {
      if (!settings.bypass) entries_.push_back(createEntry(settings, previous.findEntry(settings.id)));
    }
  }

  const std::vector<Entry> &getEntries() const { return entries_; }

  const Entry *findEntry(int32_t id) const {
    for (const Entry &entry : entries_) {
      if (entry.id == id) return &entry;
    }
    return nullptr;
  }

  // Returns -1 if the layout does not contain `slot`.
  int findSlotIndex(const EffectSlot &slot) const {
    for (size_t index = 0; index < entries_.size(); ++index) {
      if (entries_[index].slot.get() == &slot) return static_cast<int>(index);
    }
    return -1;
  }

 private:
  static Entry createEntry(const EffectSettings &settings, const Entry *previousEntry) {
    const auto &[specs, createEffect] = EFFECT_TYPES[settings.type];
    Entry entry{settings.id, settings.type, {}, nullptr};
    for (size_t index = 0; index < specs.size(); ++index) {
      entry.values[index] = std::clamp(settings.values[index], specs[index].min, specs[index].max);
    }
    const bool canShareSlot = previousEntry != nullptr && previousEntry->type == settings.type;
    entry.slot = canShareSlot ? previousEntry->slot
                              : std::make_shared<EffectSlot>(createEffect(), SmoothedParameters(specs, entry.values));
    return entry;
  }

  std::vector<Entry> entries_;
};

}  // namespace effects
}  // namespace trunkline
