import { act, screen } from '@testing-library/react-native';

import { settleApp } from './renderApp';
import { type Scenario, setScenario } from '../../dev/scenario';

/** Finds Home's banner also while another screen covers Home. */
export function queryAdBanner() {
  return screen.queryByTestId('ad-banner', { includeHiddenElements: true });
}

export function getSourceStatus(sourceId: 'arctracker' | 'metaforge') {
  return screen.getByTestId(`source-status-${sourceId}`);
}

/** Changes the behaviour of the fakes while the app runs. */
export async function changeScenario(changes: Partial<Scenario>) {
  act(() => setScenario(changes));
  await settleApp();
}
