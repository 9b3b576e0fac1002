import { mockPlatform } from './mocks/nativeLibraries'

let phone

function createStore() {
  return require('@/platform/keychainStore').createKeychainStore(phone.asyncStorage, jest.fn())
}

beforeEach(() => {
  phone = mockPlatform('ios')
})

test('keeps an item across launches', async () => {
  await createStore().setItem('account', 'token')

  expect(await createStore().getItem('account')).toBe('token')
})

test('discards the items of a previous installation', async () => {
  await phone.keychain.setGenericPassword('account', 'token', { service: 'account' })

  expect(await createStore().getItem('account')).toBeNull()
})

test('removes only the given item', async () => {
  const store = createStore()
  await store.setItem('first', 'a')
  await store.setItem('second', 'b')

  await store.removeItem('first')

  expect([await store.getItem('first'), await store.getItem('second')]).toEqual([null, 'b'])
})
