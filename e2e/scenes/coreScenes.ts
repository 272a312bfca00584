import { createProgress } from '../../tests/support/builders';
import type { ListScenes, Scene } from '../support/scene';
import { scrollToHeading } from '../support/scrollToHeading';
import { tapButton } from '../support/tapButton';

const FIXTURES = {
  sample: {
    materialId: 'gear_assembly',
    hubId: 'scrap_metal',
    weaponId: 'mongrel_iii',
    unlinkedId: 'engraved_pocket_watch',
    query: 'wire',
    progress: createProgress({
      demandScope: 'tracked',
      inventory: { bench_vise: 1, scrap_metal: 12, copper_wire: 3 },
      goals: [
        { kind: 'hideout', refId: 'armory', targetLevel: 2 },
        { kind: 'quest', refId: 'first_light' },
      ],
    }),
  },
  recorded: {
    materialId: 'mechanical_components',
    hubId: 'metal_parts',
    weaponId: 'anvil_iv',
    unlinkedId: 'alien_duck',
    query: 'wasp driver',
    progress: createProgress({
      demandScope: 'tracked',
      inventory: { mechanical_components: 2, rusted_tools: 1, wasp_driver: 8, fireball_burner: 2 },
      builtLevels: { weapon_bench: 1, refiner: 1 },
      goals: [
        { kind: 'hideout', refId: 'weapon_bench', targetLevel: 2 },
        { kind: 'hideout', refId: 'refiner', targetLevel: 2 },
      ],
    }),
  },
};

const REMOVED_RECORDS = {
  progress: createProgress({
    demandScope: 'tracked',
    inventory: { old_lantern: 3 },
    goals: [{ kind: 'quest', refId: 'lights_out' }],
  }),
  referenceNames: {
    'item:old_lantern': { englishName: 'Old Lantern', homonymIds: [] },
    'quest:lights_out': { englishName: 'Lights Out at Dawn', homonymIds: [] },
  },
};

const SAMPLE_ONLY_SCENES: Scene[] = [
  { name: 'home-first-launch-offline', path: '/?network=offline' },
  { name: 'home-first-launch-failed', path: '/?source=http500' },
  { name: 'home-loading', path: '/?source=delay', isLoading: true },
  { name: 'home-offline', path: '/', prepare: (page) => page.goto('/?network=offline') },
  { name: 'items-loading', path: '/items?source=delay', isLoading: true },
  { name: 'home-new-player', path: '/' },
  {
    name: 'items-no-results',
    path: '/items',
    prepare: (page) => page.getByRole('searchbox').fill('zzzz'),
  },
  { name: 'item-not-found', path: '/items/constructor' },
  { name: 'item-removed', path: '/items/old_lantern', playerValues: REMOVED_RECORDS },
  { name: 'keep-empty', path: '/keep', prepare: (page) => page.getByRole('switch').tap() },
  { name: 'keep-removed', path: '/keep', playerValues: REMOVED_RECORDS },
  { name: 'goals-empty', path: '/goals' },
  { name: 'goals-removed', path: '/goals', playerValues: REMOVED_RECORDS },
  { name: 'home-mid-game', path: '/?player=midGame' },
  { name: 'goals-mid-game', path: '/goals?player=midGame' },
];

const RECORDED_ONLY_SCENES: Scene[] = [
  { name: 'graph-long-names', path: '/items/aphelion_amplified_charged_burst/graph' },
];

export const listCoreScenes: ListScenes = (dataSource) => {
  const { materialId, hubId, weaponId, unlinkedId, query, progress } = FIXTURES[dataSource];
  const playerValues = { progress };
  const scenes: Scene[] = [
    { name: 'home', path: '/', playerValues },
    { name: 'items', path: '/items' },
    {
      name: 'items-search',
      path: '/items',
      playerValues,
      prepare: (page) => page.getByRole('searchbox').fill(query),
    },
    {
      name: 'items-category-filter',
      path: '/items',
      prepare: (page, t) => tapButton(page, t('items.filters.category')),
    },
    { name: 'item', path: `/items/${materialId}`, playerValues },
    {
      name: 'item-uses',
      path: `/items/${materialId}`,
      playerValues,
      prepare: (page, t) => scrollToHeading(page, t('itemDetail.uses')),
    },
    {
      name: 'item-sources',
      path: `/items/${materialId}`,
      prepare: (page, t) => scrollToHeading(page, t('itemDetail.sources')),
    },
    { name: 'item-weapon', path: `/items/${weaponId}` },
    {
      name: 'item-upgrade-path',
      path: `/items/${weaponId}`,
      prepare: (page, t) => scrollToHeading(page, t('itemDetail.upgrades.title')),
    },
    {
      name: 'item-track-craft',
      path: `/items/${weaponId}`,
      prepare: (page, t) => tapButton(page, t('itemDetail.craftGoal.track')),
    },
    { name: 'graph', path: `/items/${materialId}/graph`, playerValues },
    { name: 'graph-hub', path: `/items/${hubId}/graph` },
    { name: 'graph-weapon', path: `/items/${weaponId}/graph` },
    {
      name: 'graph-one-hop',
      path: `/items/${hubId}/graph`,
      prepare: (page, t) =>
        page
          .getByRole('radio', { checked: false })
          .or(page.getByRole('checkbox', { name: t('graph.hopCount', { count: 2 }) }))
          .tap(),
    },
    {
      name: 'graph-overflow',
      path: `/items/${hubId}/graph`,
      prepare: (page) => page.getByTestId('graph-overflow-node').first().tap(),
    },
    { name: 'graph-empty', path: `/items/${unlinkedId}/graph` },
    { name: 'keep', path: '/keep', playerValues },
    { name: 'keep-all-goals', path: '/keep' },
    {
      name: 'keep-sell',
      path: '/keep',
      playerValues,
      prepare: (page) => page.getByRole('tab').nth(1).tap(),
    },
    {
      name: 'keep-scrap',
      path: '/keep',
      playerValues,
      prepare: (page) => page.getByRole('tab').nth(2).tap(),
    },
    { name: 'goals', path: '/goals', playerValues },
  ];
  return [...scenes, ...(dataSource === 'sample' ? SAMPLE_ONLY_SCENES : RECORDED_ONLY_SCENES)];
};
