#pragma once

#include <array>
#include <cmath>
#include <vector>

#include "../parts/Lfo.h"
#include "DelayGroup.h"

namespace trunkline::effects {

// A feedback delay network of 16 lines. Its mixing matrix is orthogonal and rotates slowly, which blurs the resonances
// that sound metallic, without the detuning and the treble loss of modulated delays.
class FeedbackNetwork {
 public:
  FeedbackNetwork() {
    for (size_t group = 0; group < GROUP_COUNT; ++group) {
      groups_.emplace_back(MAX_DELAY_FRAMES[group]);
      rotations_[group].setRate(ROTATION_RATES_HZ[group]);
    }
  }

  // Returns the ratio of output to input level for a continuous signal.
  static float getGain(const Room &room) {
    const float powerPerPass = std::exp(-2 * MEAN_DELAY_FRAMES * room.scale * room.decayNepersPerFrame);
    // The outputs carry half of the input's power in each pass.
    return std::sqrt(0.5f / (1 - powerPerPass));
  }

  void setRoom(const Room &room) {
    if (room == room_) return;
    room_ = room;
    for (DelayGroup &group : groups_) group.setRoom(room, 1 / MATRIX_GAIN);
  }

  void resumeAt(int64_t songFrame) {
    for (DelayGroup &group : groups_) group.finishTransition();
    for (Lfo &rotation : rotations_) rotation.seekToFrame(songFrame);
  }

  // Returns the left and the right output, which are valid until the next call.
  std::array<const float *, 2> processBlock(const QuadBlock &input) {
    const std::array<const float *, 2> output = {groups_[0].getLine(0).getInputBlock(),
                                                 groups_[3].getLine(0).getInputBlock()};
    const auto [a, b, c, d] =
        std::array{groups_[0].readBlock(), groups_[1].readBlock(), groups_[2].readBlock(), groups_[3].readBlock()};
    for (size_t group = 0; group < GROUP_COUNT; ++group) {
      feedGroup(group, {a[group], b[group], c[group], d[group]}, input[group]);
    }
    return output;
  }

 private:
  static constexpr size_t GROUP_COUNT = 4;
  // Primes from 34 to 120 ms, evenly spaced on a logarithmic scale.
  static constexpr Float4 MAX_DELAY_FRAMES[GROUP_COUNT] = {
      {1499, 2699, 3191, 4861},
      {2477, 1627, 5297, 2939},
      {3779, 4111, 1777, 2281},
      {4481, 3469, 2099, 1931},
  };
  static constexpr float MEAN_DELAY_FRAMES = 3032;
  static constexpr float ROTATION_RATES_HZ[GROUP_COUNT] = {0.13f, 0.21f, 0.29f, 0.37f};
  // 2 in DelayGroup::readBlock and √2 in feedGroup.
  static constexpr float MATRIX_GAIN = 2.828427125f;

  // Mixes one channel from each group, and one of the input, into the lines of `group`.
  void feedGroup(size_t group, const QuadBlock feedback, const float *input) {
    constexpr Float4 SINE_AND_COSINE_PHASES = {0, 0.25f, 0, 0};
    const Float4 start = rotations_[group].getSines(SINE_AND_COSINE_PHASES);
    rotations_[group].advancePhase(REVERB_BLOCK_FRAMES);
    const Float4 step = (rotations_[group].getSines(SINE_AND_COSINE_PHASES) - start) * BLOCK_FRACTION_PER_STEP;
    Float4 sine = fillLanes(start[0]);
    Float4 cosine = fillLanes(start[1]);

    std::array<float *, LANE_COUNT> lineInputs;
    for (size_t line = 0; line < LANE_COUNT; ++line) lineInputs[line] = groups_[group].getLine(line).getInputBlock();
    for (int frame = 0; frame < REVERB_BLOCK_FRAMES; frame += LANE_COUNT) {
      const auto [a, b, c, d] = loadChannels(feedback, frame);
      const Float4 inputSamples = loadLanes(input + frame);
      const Float4 rotatedA = cosine * a - sine * b + inputSamples;
      const Float4 rotatedB = cosine * b + sine * a - inputSamples;
      const Float4 rotatedC = cosine * c + sine * d;
      const Float4 rotatedD = cosine * d - sine * c;
      storeLanes(lineInputs[0] + frame, rotatedA + rotatedC);
      storeLanes(lineInputs[1] + frame, rotatedA - rotatedC);
      storeLanes(lineInputs[2] + frame, rotatedB + rotatedD);
      storeLanes(lineInputs[3] + frame, rotatedB - rotatedD);
      sine += step[0];
      cosine += step[1];
    }
    for (size_t line = 0; line < LANE_COUNT; ++line) groups_[group].getLine(line).advanceBlock();
  }

  Room room_;
  std::vector<DelayGroup> groups_;
  std::array<Lfo, GROUP_COUNT> rotations_;
};

}  // namespace trunkline::effects
