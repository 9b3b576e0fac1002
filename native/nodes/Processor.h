#pragma once

#include <vector>

#include "../dsp/PcmBuffer.h"
#include "../dsp/StereoBlock.h"
#include "ValueReader.h"

namespace trunkline {

// src/services/audio/nodeProtocol.ts lists the members of these enums in the same order.
enum class NodeKind { TRACK, BUS, COUNT };

enum class Command {
  SET_GAIN,
  SET_PAN,
  SET_GAIN_ENVELOPE,
  SET_EFFECTS,
  SET_SEQUENCE,
  START_SEQUENCE,
  TRIGGER_SEQUENCE,
  START_TRANSPORT,
  STOP_TRANSPORT,
  COUNT
};

enum class Reading { LEFT_PEAK, RIGHT_PEAK, GAIN_REDUCTION_DB, COUNT };

// The signal processing and the argument validation of one graph node, independent of the binding.
class Processor {
 public:
  virtual ~Processor() = default;

  // Control thread. `reader` holds a Command and its arguments. A failure leaves the node unchanged.
  virtual void applyCommand(ValueReader &reader, std::vector<PcmBuffer> buffers) = 0;

  // Control thread. `reader` holds a Reading and its arguments.
  virtual float takeReading(ValueReader &reader) = 0;

  // Audio thread. `block` holds the sum of the node's inputs. Never allocates, frees or locks.
  virtual void processBlock(const StereoBlock &block) = 0;
};

}  // namespace trunkline
