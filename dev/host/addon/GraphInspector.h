#pragma once

#include <audioapi/core/AudioNode.h>
#include <audioapi/core/destinations/AudioDestinationNode.h>

namespace trunkline::host {

// Derives from AudioNode only to name its protected list of inputs.
struct GraphInspector : audioapi::AudioNode {
  static int countUpstreamNodes(const audioapi::AudioNode &node) {
    int nodeCount = 0;
    for (const audioapi::AudioNode *input : node.*(&GraphInspector::inputNodes_))
      nodeCount += 1 + countUpstreamNodes(*input);
    return nodeCount;
  }
};

}  // namespace trunkline::host
