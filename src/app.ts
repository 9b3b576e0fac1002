import { type App, createApp } from '@/core/app'
import { initializeApp } from '@/core/initializeApp'
import { createScreenRoots } from '@/navigation/screenRoots'
import type { Services } from '@/services/services'

/** The composition root. Every entry point calls it with its own services. */
export function startApp(services: Services): App {
  const app = createApp(services)
  services.navigator.showRoot(createScreenRoots(app))
  void initializeApp(app)
  return app
}
