import { act, screen } from '@testing-library/react-native';

import { selectLanguage } from '@/stores/settingsStore';

import { pressRole, renderApp, settleApp } from '../support/renderApp';
import { createRecordedGameData } from '../support/stubbedGameData';

async function renderInGerman(path: string) {
  await renderApp({ path, services: { gameData: createRecordedGameData() } });
  act(() => selectLanguage('de'));
  await settleApp();
}

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

it('sorts the unlocks of a station level by localized name', async () => {
  await renderInGerman('/hideout?stationId=weapon_bench');

  await pressRole('button', /^Waffenstation 1.*Schaltet/);

  expect(listTexts(/^(Kompensator|Ferro) I$/)).toEqual(['Ferro I', 'Kompensator I']);
});

it('sorts weapons by localized category', async () => {
  await renderInGerman('/guns?weaponId=renegade_ii');

  await pressRole('button', 'Waffe wechseln');

  expect(listTexts(/^(Sturmgewehr|Handkanone)$/)[0]).toBe('Handkanone');
});
