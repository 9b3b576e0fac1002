import type { PackFailureReason } from '@/domain/library/samplePack'

export class PackError extends Error {
  readonly reason: PackFailureReason

  constructor(reason: PackFailureReason, message: string) {
    super(message)
    this.name = 'PackError'
    this.reason = reason
  }
}
