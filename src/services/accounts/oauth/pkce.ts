// Proof Key for Code Exchange (RFC 7636).
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js'
import { strToU8 as encodeUtf8 } from 'fflate'

const RANDOM_BYTE_COUNT = 32

/** Hermes implements `btoa`, but React Native's types omit it. */
declare function btoa(binaryText: string): string

/** Returns an unguessable value for `code_verifier` or `state`. */
export function createRandomToken(): string {
  return bytesToHex(randomBytes(RANDOM_BYTE_COUNT))
}

/** Returns the unpadded base64url SHA-256 digest of `codeVerifier`. */
export function computeCodeChallenge(codeVerifier: string): string {
  const base64Digest = btoa(String.fromCharCode(...sha256(encodeUtf8(codeVerifier))))
  return base64Digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '')
}
