import { screen, within } from '@testing-library/react-native';

import type { Attachment, Weapon } from '@/types/weapon';

import { queryStatRow, selectAttachment } from '../support/gunBuilderScreen';
import { renderApp } from '../support/renderApp';
import { createRecordedGameData } from '../support/stubbedGameData';

function renderRecordedApp(path: string) {
  return renderApp({ path, services: { gameData: createRecordedGameData() } });
}

describe('datasets', () => {
  let weapons: Weapon[];
  let attachments: Attachment[];

  beforeAll(async () => {
    const gameData = createRecordedGameData();
    [{ records: weapons }, { records: attachments }] = await Promise.all([
      gameData.fetchWeapons(),
      gameData.fetchAttachments(),
    ]);
  });

  it('maps all 181 weapons', () => {
    expect(weapons).toHaveLength(181);
  });

  it('has exactly one first tier in each family', () => {
    const familyIds = new Set(weapons.map(({ familyId }) => familyId));

    expect(weapons.filter(({ tier }) => tier === 1).map(({ familyId }) => familyId)).toEqual([
      ...familyIds,
    ]);
  });

  it('maps every attachment that a slot lists', () => {
    const listedIds = weapons.flatMap(({ slots }) =>
      slots.flatMap(({ attachmentIds }) => attachmentIds),
    );

    expect(new Set(attachments.map(({ id }) => id))).toEqual(new Set(listedIds));
  });

  it('gives the drum-magazine Rattler 64 rounds', () => {
    const weapon = weapons.find(({ id }) => id === 'rattler_amplified_more_reload_drum_mag');

    expect(weapon?.stats.magazineSize).toBe(64);
  });

  it('has no damage figure for the launchers only', () => {
    const launchers = weapons.filter(({ stats }) => stats.damage === undefined);

    expect(new Set(launchers.map(({ familyId }) => familyId))).toEqual(
      new Set(['hullcracker', 'rascal']),
    );
  });
});

it.each([
  ['rattler_i', 12],
  ['rattler_iv', 24],
])('shows %s with a magazine of %i', async (weaponId, expectedSize) => {
  await renderRecordedApp(`/guns?weaponId=${weaponId}`);

  expect(queryStatRow('Magazine size')).toHaveAccessibleName(`Magazine size: ${expectedSize}`);
});

it('raises the magazine of Renegade II from 8 to 16 with Extended Medium Mag II', async () => {
  await renderRecordedApp('/guns?weaponId=renegade_ii');
  expect(queryStatRow('Magazine size')).toHaveAccessibleName('Magazine size: 8');

  await selectAttachment('magazine', 'Extended Medium Mag II');

  expect(queryStatRow('Magazine size')).toHaveAccessibleName('Magazine size: 16 (+8, better)');
});

it.each([
  ['bettina_i', 22],
  ['vulcano_iv', 10],
])(
  'replaces the disagreeing magazine effect of %s with %i in item detail',
  async (itemId, expectedSize) => {
    await renderRecordedApp(`/items/${itemId}`);

    const rows = screen
      .getAllByTestId('item-stat')
      .filter((row) => within(row).queryByText(/magazine size/i));

    expect(rows).toHaveLength(1);
    expect(rows[0]).toHaveTextContent(`Magazine size${expectedSize}`);
  },
);
