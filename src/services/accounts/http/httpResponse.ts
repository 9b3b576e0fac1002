import type { z } from 'zod'

import { parseJson } from '../../documents'
import { AccountError, type AccountErrorReason } from '../accountError'

export const HTTP_STATUS = {
  ok: 200,
  partialContent: 206,
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  gone: 410,
  rangeNotSatisfiable: 416,
  tooManyRequests: 429,
} as const

export interface HttpResponse {
  status: number
  /** The body. Absent if it was written to a file. */
  text?: string
  /** The value of the `Retry-After` header. */
  retryAfter?: string | null
}

const REASONS_BY_STATUS: Partial<Record<number, AccountErrorReason>> = {
  [HTTP_STATUS.unauthorized]: 'reconnectRequired',
  [HTTP_STATUS.forbidden]: 'forbidden',
  [HTTP_STATUS.notFound]: 'notFound',
  [HTTP_STATUS.gone]: 'notFound',
  [HTTP_STATUS.tooManyRequests]: 'rateLimited',
}

export function isSuccess({ status }: HttpResponse): boolean {
  return status >= 200 && status < 300
}

export function isServerError({ status }: HttpResponse): boolean {
  return status >= 500
}

export function assertSuccess(requestName: string, response: HttpResponse): void {
  if (isSuccess(response)) return
  const reason = REASONS_BY_STATUS[response.status] ?? (isServerError(response) ? 'serviceFailure' : 'refused')
  throw new AccountError(reason, `${requestName} returned status ${response.status}`)
}

/** Returns undefined unless the body is JSON that matches `schema`. */
export function parseBody<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body | undefined {
  return schema.safeParse(parseJson(response.text ?? '')).data
}

/** Throws unless `response` is a success whose body matches `schema`. */
export function parseSuccessBody<Body>(requestName: string, response: HttpResponse, schema: z.ZodType<Body>): Body {
  assertSuccess(requestName, response)
  const body = parseBody(response, schema)
  if (body === undefined) throw new AccountError('serviceFailure', `${requestName} returned an unexpected body`)
  return body
}
