export { createFakeSharingServices as createBrowserSharingServices } from '../../sharing/fakeSharingServices'
