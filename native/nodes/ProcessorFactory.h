#pragma once

#include "BusProcessor.h"
#include "TrackProcessor.h"

namespace trunkline {

// `reader` holds a NodeKind.
inline std::unique_ptr<Processor> createProcessor(ValueReader &reader) {
  if (reader.readEnum<NodeKind>("kind") == NodeKind::TRACK) return std::make_unique<TrackProcessor>();
  return std::make_unique<BusProcessor>();
}

}  // namespace trunkline
