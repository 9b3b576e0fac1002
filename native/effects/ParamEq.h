#pragma once

#include <array>
#include <span>

#include "Effect.h"
#include "parts/StateVariableFilter.h"

namespace trunkline::effects {

// A low cut, three peaking bands and a high shelf. src/domain/effects/eqBands.ts describes the same filters.
class ParamEq final : public Effect {
 public:
  enum Parameter {
    LOW_CUT_ENABLED,
    LOW_CUT_HZ,
    LOW_HZ,
    LOW_GAIN_DB,
    LOW_Q,
    LOW_MID_HZ,
    LOW_MID_GAIN_DB,
    LOW_MID_Q,
    HIGH_MID_HZ,
    HIGH_MID_GAIN_DB,
    HIGH_MID_Q,
    HIGH_HZ,
    HIGH_GAIN_DB,
    HIGH_Q,
    PARAMETER_COUNT
  };
  static constexpr ParameterSpec FREQUENCY_SPEC = {20, 20000, Smoothing::LOGARITHMIC};
  static constexpr ParameterSpec GAIN_SPEC = {-18, 18};
  static constexpr ParameterSpec Q_SPEC = {0.3f, 8, Smoothing::LOGARITHMIC};
  static constexpr ParameterSpec PARAMETER_SPECS[] = {
      {0, 1},         FREQUENCY_SPEC,          // Low cut
      FREQUENCY_SPEC, GAIN_SPEC,      Q_SPEC,  // Low
      FREQUENCY_SPEC, GAIN_SPEC,      Q_SPEC,  // Low mid
      FREQUENCY_SPEC, GAIN_SPEC,      Q_SPEC,  // High mid
      FREQUENCY_SPEC, GAIN_SPEC,      Q_SPEC,  // High
  };

  void setParameters(const ParameterValues &values) override {
    filters_[0].setHighPass(values[LOW_CUT_HZ], values[LOW_CUT_ENABLED]);
    filters_[1].setPeaking(values[LOW_HZ], values[LOW_GAIN_DB], values[LOW_Q]);
    filters_[2].setPeaking(values[LOW_MID_HZ], values[LOW_MID_GAIN_DB], values[LOW_MID_Q]);
    filters_[3].setPeaking(values[HIGH_MID_HZ], values[HIGH_MID_GAIN_DB], values[HIGH_MID_Q]);
    filters_[4].setHighShelf(values[HIGH_HZ], values[HIGH_GAIN_DB], values[HIGH_Q]);

    activeFilterCount_ = 0;
    for (StateVariableFilter &filter : filters_) {
      if (filter.isFlat()) {
        filter.clearState();
      } else {
        activeFilters_[activeFilterCount_++] = &filter;
      }
    }
  }

  void processBlock(const StereoBlock &block, int64_t /*songFrame*/) override {
    for (size_t frame = 0; frame < block.size(); ++frame) {
      StereoFrame samples = readFrame(block, frame);
      for (StateVariableFilter *filter : getActiveFilters()) samples = filter->processFrame(samples);
      writeFrame(block, frame, samples);
    }
  }

  int getTailFrameCount() const override {
    int frameCount = 0;
    for (const StateVariableFilter *filter : getActiveFilters())
      frameCount += filter->getDecayFrameCount(TAIL_DECAY_DB);
    return frameCount;
  }

 private:
  static constexpr size_t FILTER_COUNT = 5;

  std::span<StateVariableFilter *const> getActiveFilters() const { return {activeFilters_.data(), activeFilterCount_}; }

  std::array<StateVariableFilter, FILTER_COUNT> filters_;
  // The filters that are not flat.
  std::array<StateVariableFilter *, FILTER_COUNT> activeFilters_{};
  size_t activeFilterCount_ = 0;
};

}  // namespace trunkline::effects
