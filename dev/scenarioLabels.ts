import type { Scenario } from './scenario';

export const SETTING_LABELS: Record<keyof Scenario, string> = {
  source: 'Data source',
  network: 'Network',
  leaderboard: 'Leaderboard',
  ad: 'Ad request',
  store: 'App store',
  purchase: 'Next purchase',
  ownership: 'Ad removal on the store account',
};

export const VALUE_LABELS: Record<Scenario[keyof Scenario], string> = {
  success: 'Success',
  delay: '5 s delay',
  networkError: 'Network error',
  http500: 'HTTP 500',
  cellular: 'Cellular',
  wifi: 'Wi-Fi',
  offline: 'Offline',
  present: 'Present',
  missing: 'Missing',
  failure: 'Failure',
  available: 'Available',
  unreachable: 'Unreachable',
  unavailable: 'Unavailable',
  pending: 'Pending',
  cancelled: 'Cancelled',
  none: 'Not bought',
  owned: 'Owned',
  restorable: 'Found by Restore',
  refunded: 'Refunded',
};
