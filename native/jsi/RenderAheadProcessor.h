#pragma once

#include <algorithm>
#include <future>
#include <memory>
#include <utility>
#include <vector>

#include "../dsp/DenormalGuard.h"
#include "../nodes/Processor.h"
#include "WorkQueue.h"

namespace trunkline {

// Runs a processor without inputs on a worker thread, one chunk ahead of the graph. The tracks of an export then render
// in parallel, and each keeps its delay lines in the cache for a whole chunk. The samples are the same as without it.
// processBlock waits for the worker, so this is only for offline graphs.
class RenderAheadProcessor final : public Processor {
 public:
  RenderAheadProcessor(std::unique_ptr<Processor> source, std::shared_ptr<WorkQueue> workers)
      : source_(std::move(source)), workers_(std::move(workers)) {}

  ~RenderAheadProcessor() override {
    if (nextChunkCompletion_.valid()) nextChunkCompletion_.wait();
  }

  void applyCommand(ValueReader &reader, std::vector<PcmBuffer> buffers) override {
    source_->applyCommand(reader, std::move(buffers));
  }

  float takeReading(ValueReader &reader) override { return source_->takeReading(reader); }

  // Blocks must be consecutive.
  void processBlock(const StereoBlock &block) override {
    if (!nextChunkCompletion_.valid()) startNextChunk(block.contextFrame);
    for (size_t offset = 0; offset < block.size();) {
      if (readIndex_ == CHUNK_FRAMES) swapChunks();
      const size_t frameCount = std::min(block.size() - offset, CHUNK_FRAMES - readIndex_);
      std::copy_n(&currentChunk_.left[readIndex_], frameCount, &block.left[offset]);
      std::copy_n(&currentChunk_.right[readIndex_], frameCount, &block.right[offset]);
      readIndex_ += frameCount;
      offset += frameCount;
    }
  }

 private:
  static constexpr size_t CHUNK_FRAMES = 128 * MAX_BLOCK_FRAMES;

  struct Chunk {
    int64_t contextFrame = 0;
    std::vector<float> left = std::vector<float>(CHUNK_FRAMES);
    std::vector<float> right = std::vector<float>(CHUNK_FRAMES);
  };

  void swapChunks() {
    nextChunkCompletion_.wait();
    std::swap(currentChunk_, nextChunk_);
    readIndex_ = 0;
    startNextChunk(currentChunk_.contextFrame + static_cast<int64_t>(CHUNK_FRAMES));
  }

  void startNextChunk(int64_t contextFrame) {
    nextChunk_.contextFrame = contextFrame;
    const auto task = std::make_shared<std::packaged_task<void()>>([this] { renderChunk(nextChunk_); });
    nextChunkCompletion_ = task->get_future();
    workers_->enqueueJob([task] { (*task)(); });
  }

  // Worker thread.
  void renderChunk(Chunk &chunk) {
    const DenormalGuard denormalGuard;
    for (size_t offset = 0; offset < CHUNK_FRAMES; offset += MAX_BLOCK_FRAMES) {
      const StereoBlock block{{&chunk.left[offset], MAX_BLOCK_FRAMES},
                              {&chunk.right[offset], MAX_BLOCK_FRAMES},
                              chunk.contextFrame + static_cast<int64_t>(offset)};
      std::fill(block.left.begin(), block.left.end(), 0.0f);
      std::fill(block.right.begin(), block.right.end(), 0.0f);
      source_->processBlock(block);
    }
  }

  const std::unique_ptr<Processor> source_;
  const std::shared_ptr<WorkQueue> workers_;
  Chunk currentChunk_;
  size_t readIndex_ = CHUNK_FRAMES;
  // A worker owns nextChunk_ until nextChunkCompletion_ is ready.
  Chunk nextChunk_;
  std::future<void> nextChunkCompletion_;
};

}  // namespace trunkline
