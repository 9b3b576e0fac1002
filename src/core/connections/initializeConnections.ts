import type { App } from '../app'
import { restoreConnection } from './connections'

export async function initializeConnections(app: App): Promise<void> {
  await Promise.all([restoreConnection(app, 'cloudFiles'), restoreConnection(app, 'audioShare')])
}
