export { createFakeAccountServices as createBrowserAccountServices } from '../../accounts/fakeAccountServices'
