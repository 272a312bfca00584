import { screen } from '@testing-library/react-native';

import { pressElement, pressRole, typeText } from './renderApp';

export async function selectAttachment(slotId: string, name: string) {
  await pressElement(screen.getByTestId(`gun-slot-${slotId}`));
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
