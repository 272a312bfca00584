import { openSearch } from '../support/openSearch';
import type { ListScenes, Scene } from '../support/scene';
import { scrollToHeading } from '../support/scrollToHeading';

const FIXTURES = {
  sample: { enemyId: 'strider', bossId: 'colossus', dropId: 'machine_alloy' },
  recorded: { enemyId: 'bastion', bossId: 'queen', dropId: 'arc_alloy' },
};

const SOURCE_SCENES: Record<keyof typeof FIXTURES, Scene[]> = {
  sample: [
    { name: 'bestiary-loading', path: '/bestiary?source=delay', isLoading: true },
    {
      name: 'bestiary-no-results',
      path: '/bestiary',
      prepare: (page, t) => openSearch(page, t, 'zzzz'),
    },
    {
      name: 'enemy-missing-maps',
      path: '/bestiary/gnat?network=cellular',
      prepare: (page, t) => scrollToHeading(page, t('common.showOnMap')),
    },
  ],
  recorded: [
    { name: 'enemy-without-data', path: '/bestiary/frigate' },
    { name: 'enemy-mentions', path: '/bestiary/firefly' },
  ],
};

export const listBestiaryScenes: ListScenes = (dataSource) => {
  const { enemyId, bossId, dropId } = FIXTURES[dataSource];
  return [
    { name: 'bestiary', path: '/bestiary' },
    {
      name: 'bestiary-bosses',
      path: '/bestiary',
      prepare: (page, t) => page.getByRole('tab', { name: t('bestiary.tabs.bosses') }).tap(),
    },
    { name: 'enemy', path: `/bestiary/${enemyId}` },
    {
      name: 'enemy-loot',
      path: `/bestiary/${enemyId}`,
      prepare: (page, t) => scrollToHeading(page, t('bestiary.loot')),
    },
    {
      name: 'enemy-maps',
      path: `/bestiary/${bossId}?network=cellular`,
      async prepare(page, t) {
        const downloadButton = page.getByRole('button', {
          name: t('farming.missingMaps.download'),
        });
        await downloadButton.tap();
        await downloadButton.waitFor({ state: 'hidden' });
        await scrollToHeading(page, t('common.showOnMap'));
      },
    },
    {
      name: 'item-dropped-by',
      path: `/items/${dropId}`,
      prepare: (page, t) => scrollToHeading(page, t('bestiary.droppedBy')),
    },
    ...SOURCE_SCENES[dataSource],
  ];
};
