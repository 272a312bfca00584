import { screen } from '@testing-library/react-native';

import { pressElement, pressRole, renderApp, typeText } from './renderApp';

export const BUILDER_PATH = '/guns?weaponId=mongrel_i';

export function getSlot(slotId: string) {
  return screen.getByTestId(`gun-slot-${slotId}`);
}

export async function selectAttachment(slotId: string, name: string) {
  await pressElement(getSlot(slotId));
  await pressRole('radio', new RegExp(`^${name}( ·|$)`));
}

export async function changeWeapon(name: string) {
  await pressRole('button', 'Change weapon');
  await typeText('Search weapons', name);
  await pressRole('radio', name);
}

export function queryStatRow(label: string) {
  return screen.queryByLabelText(new RegExp(`^${label}:`));
}

export async function renderDraft(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ path: BUILDER_PATH, ...options });
  await selectAttachment('magazine', 'Banana Mag');
  return app;
}
