#pragma once

#include <array>
#include <memory>
#include <span>

#include "Chorus.h"
#include "Compressor.h"
#include "Distortion.h"
#include "Echo.h"
#include "Flanger.h"
#include "Garble.h"
#include "ParamEq.h"
#include "Reverb.h"

namespace trunkline::effects {

struct EffectType {
  std::span<const ParameterSpec> parameterSpecs;
  std::unique_ptr<Effect> (*createEffect)();
};

template <typename ConcreteEffect>
constexpr EffectType defineEffectType() {
  static_assert(std::size(ConcreteEffect::PARAMETER_SPECS) == ConcreteEffect::PARAMETER_COUNT);
  static_assert(ConcreteEffect::PARAMETER_COUNT <= MAX_PARAMETER_COUNT);
  return {ConcreteEffect::PARAMETER_SPECS,
          []() -> std::unique_ptr<Effect> { return std::make_unique<ConcreteEffect>(); }};
}

// In the order of EFFECT_TYPES in src/domain/effects/effectSlot.ts.
inline constexpr std::array EFFECT_TYPES = {
    defineEffectType<Reverb>(),     defineEffectType<Chorus>(),  defineEffectType<Garble>(),
    defineEffectType<Distortion>(), defineEffectType<Echo>(),    defineEffectType<Compressor>(),
    defineEffectType<Flanger>(),    defineEffectType<ParamEq>(),
};

}  // namespace trunkline::effects
