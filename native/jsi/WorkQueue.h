#pragma once

#include <deque>
#include <functional>
#include <memory>
#include <mutex>
#include <thread>

namespace trunkline {

// Runs jobs in order on up to maxThreadCount threads, which exist only while there is work.
class WorkQueue final : public std::enable_shared_from_this<WorkQueue> {
 public:
  explicit WorkQueue(int maxThreadCount) : maxThreadCount_(maxThreadCount) {}

  void enqueueJob(std::function<void()> job) {
    const std::lock_guard lock(mutex_);
    jobs_.push_back(std::move(job));
    if (threadCount_ == maxThreadCount_) return;
    std::thread([queue = shared_from_this()] {
      while (const auto nextJob = queue->takeJob()) nextJob();
    }).detach();
    threadCount_++;
  }

 private:
  // Returns null when the calling thread must exit.
  std::function<void()> takeJob() {
    const std::lock_guard lock(mutex_);
    if (jobs_.empty()) {
      threadCount_--;
      return nullptr;
    }
    auto job = std::move(jobs_.front());
    jobs_.pop_front();
    return job;
  }

  const int maxThreadCount_;
  std::mutex mutex_;
  std::deque<std::function<void()>> jobs_;
  int threadCount_ = 0;
};

}  // namespace trunkline
