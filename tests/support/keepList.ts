import { screen } from '@testing-library/react-native';

import { pressRole, typeText } from './renderApp';

/** On the keep list, opens the tab `tabName` and searches it for `query`. */
export async function searchKeepTab(tabName: 'Keep' | 'Sell' | 'Scrap', query: string) {
  await pressRole('tab', new RegExp(`^${tabName} \\d`));
  if (!screen.queryByLabelText('Search this list')) await pressRole('button', 'Search');
  await typeText('Search this list', query);
}

export function queryKeepRow(itemId: string) {
  return screen.queryByTestId(`keep-row-${itemId}`);
}
