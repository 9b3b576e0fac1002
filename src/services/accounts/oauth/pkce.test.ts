import { computeCodeChallenge, createRandomToken } from './pkce'

test('computes the challenge of the example in RFC 7636', () => {
  const challenge = computeCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')

  expect(challenge).toBe('E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM')
})

test('creates a token that is a valid code verifier', () => {
  expect(createRandomToken()).toMatch(/^[\w.~-]{43,128}$/)
})

test('creates a different token each time', () => {
  expect(createRandomToken()).not.toBe(createRandomToken())
})
