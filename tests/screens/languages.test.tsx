import { act, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { selectLanguage } from '@/stores/settingsStore';

import { SAMPLE_ITEMS } from '../../dev/sample/items';
import { renderApp, settleApp } from '../support/renderApp';

function setDeviceLanguage(languageTag: string) {
  jest.mocked(useLocales).mockReturnValue([{ languageTag }]);
}

async function switchToRussianOffline(itemId: string) {
  const { restartApp } = await renderApp();
  await restartApp({ path: `/items/${itemId}`, scenario: { network: 'offline' } });
  act(() => selectLanguage('ru'));
  await settleApp();
}

afterEach(() => setDeviceLanguage('en-US'));

it.each([
  ['pt-PT', 'Mapas'],
  ['zh-Hans-SG', '地图'],
  ['sv-SE', 'Maps'],
])('follows the device language %s on the first launch', async (languageTag, expectedTabName) => {
  setDeviceLanguage(languageTag);

  await renderApp();

  expect(screen.getByRole('tab', { name: expectedTabName })).toBeOnTheScreen();
});

it('applies a language change to game text while offline', async () => {
  await switchToRussianOffline('scrap_metal');

  const expectedName = SAMPLE_ITEMS.find(({ id }) => id === 'scrap_metal').name.ru;
  expect(screen.getAllByRole('heading', { name: expectedName })[0]).toBeOnTheScreen();
});

it('falls back to English for untranslated game text', async () => {
  await switchToRussianOffline('broken_radio');

  expect(screen.getAllByRole('heading', { name: 'Broken Radio' })[0]).toBeOnTheScreen();
});
