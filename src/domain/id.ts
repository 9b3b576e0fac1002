import { v4 as createUuid } from 'uuid'
import { z } from 'zod'

export const idSchema = z.string().min(1)

export function createId(): string {
  return createUuid()
}
