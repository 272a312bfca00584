import { createProgress } from '../../tests/support/builders';
import { openSearch } from '../support/openSearch';
import type { ListScenes, Scene } from '../support/scene';
import { scrollToHeading } from '../support/scrollToHeading';

const ACTIVE_QUEST = { status: 'active', objectiveCounts: {} } as const;

const FIXTURES = {
  sample: {
    materialId: 'scrap_metal',
    plantId: 'yarrow',
    dropId: 'gnat_rotor',
    questItemId: 'harbor_ledger',
    progress: createProgress({
      demandScope: 'tracked',
      goals: [{ kind: 'hideout', refId: 'armory', targetLevel: 2 }],
      quests: { first_light: ACTIVE_QUEST, eyes_down: ACTIVE_QUEST },
    }),
  },
  recorded: {
    materialId: 'rusted_gear',
    plantId: 'mushroom',
    dropId: 'wasp_driver',
    questItemId: 'celeste_journal',
    progress: createProgress({
      demandScope: 'tracked',
      goals: [{ kind: 'hideout', refId: 'weapon_bench', targetLevel: 3 }],
      quests: { ss10t: ACTIVE_QUEST, ss9: ACTIVE_QUEST },
    }),
  },
};

const SOURCE_SCENES: Record<keyof typeof FIXTURES, Scene[]> = {
  sample: [
    {
      name: 'farming-nothing-needed',
      path: '/farming',
      playerValues: { progress: createProgress({ demandScope: 'tracked' }) },
    },
    {
      name: 'farming-search',
      path: '/farming',
      prepare: (page, t) => openSearch(page, t, 'rotor'),
    },
    { name: 'farming-guide-missing-maps', path: '/farming/gnat_rotor?network=cellular' },
    {
      name: 'farming-guide-offline',
      path: '/farming?network=cellular',
      prepare: (page) => page.goto('/farming/scrap_metal?network=offline'),
    },
  ],
  recorded: [{ name: 'farming-guide-no-source', path: '/farming/marano_market_business_card' }],
};

export const listFarmingScenes: ListScenes = (dataSource) => {
  const { materialId, plantId, dropId, questItemId, progress } = FIXTURES[dataSource];
  const playerValues = { progress };
  const waitForRoute: Scene['prepare'] = (page, t) =>
    page.getByRole('button', { name: t('farming.route.open') }).waitFor();
  return [
    { name: 'farming', path: '/farming', playerValues },
    {
      name: 'farming-next-raid',
      path: '/farming',
      playerValues,
      prepare: (page) => page.getByTestId('best-raid-option').tap(),
    },
    { name: 'farming-guide', path: `/farming/${materialId}`, playerValues, prepare: waitForRoute },
    {
      name: 'farming-guide-maps',
      path: `/farming/${materialId}`,
      async prepare(page, t) {
        await waitForRoute(page, t);
        await scrollToHeading(page, t('farming.bestMaps'));
      },
    },
    { name: 'farming-guide-plant', path: `/farming/${plantId}`, prepare: waitForRoute },
    { name: 'farming-guide-drop', path: `/farming/${dropId}` },
    { name: 'farming-guide-quest-item', path: `/farming/${questItemId}`, prepare: waitForRoute },
    ...SOURCE_SCENES[dataSource],
  ];
};
