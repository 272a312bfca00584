import { create } from 'zustand';

/** The behaviours of the fake services. The first value of each setting is its default. */
export const SCENARIO_OPTIONS = {
  source: ['success', 'delay', 'networkError', 'http500'],
  network: ['wifi', 'cellular', 'offline'],
  leaderboard: ['present', 'missing'],
  ad: ['success', 'failure'],
  store: ['available', 'delay', 'unreachable', 'unavailable'],
  /** The outcome of the next purchase. */
  purchase: ['success', 'pending', 'cancelled', 'failure'],
  /** What the store account holds. Only Restore finds a `restorable` purchase. */
  ownership: ['none', 'pending', 'owned', 'restorable', 'refunded'],
} as const;

export type Scenario = {
  [Name in keyof typeof SCENARIO_OPTIONS]: (typeof SCENARIO_OPTIONS)[Name][number];
};

export function parseQuery(url: string): URLSearchParams {
  return new URLSearchParams(url.split('?')[1]);
}

/** Reads a scenario from the query of `url`, such as `?source=http500&leaderboard=missing`. */
export function parseScenario(url: string): Scenario {
  const query = parseQuery(url);
  const entries = Object.entries(SCENARIO_OPTIONS).map(([name, values]) => [
    name,
    values.find((value) => value === query.get(name)) ?? values[0],
  ]);
  return Object.fromEntries(entries);
}

export const useScenarioStore = create<Scenario>(() => parseScenario(''));

export function setScenario(changes: Partial<Scenario>): void {
  useScenarioStore.setState(changes);
}
