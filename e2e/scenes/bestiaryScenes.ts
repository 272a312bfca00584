import type { ListScenes, Scene } from '../support/scene';
import { scrollToHeading } from '../support/scrollToHeading';

const FIXTURES = {
  sample: { enemyId: 'strider', bossId: 'colossus', dropId: 'machine_alloy' },
  recorded: { enemyId: 'bastion', bossId: 'queen', dropId: 'arc_alloy' },
};

const SOURCE_SCENES: Record<keyof typeof FIXTURES, Scene> = {
  sample: { name: 'bestiary-loading', path: '/bestiary?source=delay', isLoading: true },
  recorded: { name: 'enemy-without-data', path: '/bestiary/frigate' },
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
    {
      name: 'bestiary-no-results',
      path: '/bestiary',
      async prepare(page, t) {
        await page.getByRole('button', { name: t('common.search'), exact: true }).tap();
        await page.getByRole('searchbox').fill('zzzz');
      },
    },
    { name: 'enemy', path: `/bestiary/${enemyId}` },
    {
      name: 'enemy-loot',
      path: `/bestiary/${enemyId}`,
      prepare: (page, t) => scrollToHeading(page, t('bestiary.loot')),
    },
    {
      name: 'enemy-maps',
      path: `/bestiary/${bossId}`,
      async prepare(page, t) {
        const downloadButton = page.getByRole('button', {
          name: t('farming.missingMaps.download'),
        });
        // The browser reports no Wi-Fi to the production entry, so the maps are not prefetched.
        if (dataSource === 'recorded') await downloadButton.tap();
        await downloadButton.waitFor({ state: 'hidden' });
        await scrollToHeading(page, t('common.showOnMap'));
      },
    },
    {
      name: 'item-dropped-by',
      path: `/items/${dropId}`,
      prepare: (page, t) => scrollToHeading(page, t('bestiary.droppedBy')),
    },
    SOURCE_SCENES[dataSource],
  ];
};
