export const sync = {
  syncing: 'Syncing…',
  syncedAt: 'Synced {{when}}',
  patch: 'Patch {{patch}}',
  banner: {
    offline: 'You’re offline.',
    stale: 'Couldn’t update.',
    incomplete: 'Some game data is missing.',
    memoryOnly: 'Couldn’t save game data for offline use.',
    lastSynced: 'Last synced {{when}}.',
  },
  offline: {
    title: 'You’re offline',
    message:
      'Connect once to download the game data. After that, Keepsack works without a connection.',
  },
  failedTitle: 'Couldn’t load the game data',
  failures: {
    unreachable: 'The data source can’t be reached. Check your connection.',
    timeout: 'The data source took too long to answer.',
    refused: 'The data source refused the request.',
    rateLimited: 'The data source is getting too many requests. Try again in a few minutes.',
    serverError: 'The data source is having trouble right now.',
    invalidResponse: 'The data source sent incomplete or unreadable data.',
    responseTooLarge: 'The data source sent more than Keepsack accepts (50 MB or 100,000 entries).',
  },
} as const;
