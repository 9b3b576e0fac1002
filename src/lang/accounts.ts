export const accountsText = {
  failures: {
    unreachable: (service: string): string => `Couldn't reach ${service}. Check your connection and try again.`,
    timeout: (service: string): string => `${service} took too long to answer. Try again.`,
    cancelled: (): string => 'Canceled',
    reconnectRequired: (service: string): string => `Your ${service} sign-in has expired. Reconnect to continue.`,
    rateLimited: (service: string): string => `You've hit ${service}'s limit for now. Try again later.`,
    notFound: (service: string): string => `It was moved or deleted in ${service}.`,
    forbidden: (service: string): string => `Your ${service} account isn't allowed to do this.`,
    emailUnconfirmed: (service: string): string => `Confirm your email address with ${service}, then try again.`,
    refused: (service: string): string => `${service} refused this. Try again later.`,
    serviceFailure: (service: string): string => `${service} is having trouble. Try again in a moment.`,
    misconfigured: (service: string): string =>
      `${service} doesn't accept this version of Trunkline. Check for an update.`,
  },
  getConnectFailed: (service: string): string => `Couldn't connect ${service}. Try again.`,
  getDisconnectFailed: (service: string): string => `Couldn't disconnect ${service}. Try again.`,
}
