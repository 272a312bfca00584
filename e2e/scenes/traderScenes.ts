import { createProgress } from '../../tests/support/builders';
import { openSearch } from '../support/openSearch';
import type { ListScenes, Scene } from '../support/scene';
import { scrollToHeading } from '../support/scrollToHeading';

const FIXTURES = {
  sample: {
    coinTraderId: 'brannock',
    rotatingTraderId: 'vesper',
    valueBarterId: 'power_core-barter',
    fixedBarterId: 'brass_astrolabe-barter',
    soldItemId: 'power_core',
    acceptedItemId: 'gold_bar',
    query: 'journeyman',
    inventory: { trade_scrip: 34, gnat_rotor: 6, watcher_eye: 2 },
    goal: { kind: 'hideout', refId: 'armory', targetLevel: 2 },
  },
  recorded: {
    coinTraderId: 'tian_wen',
    rotatingTraderId: 'cassio',
    valueBarterId: 'dd0aa881-99b2-4a14-aede-0c245e8a8893',
    fixedBarterId: 'de245442-1382-45aa-af27-4355e14da9d8',
    soldItemId: 'combat_mk1',
    acceptedItemId: 'bronze_statuette',
    query: 'combat',
    inventory: { assorted_seeds: 34, wasp_driver: 12, shredder_gyro: 3 },
    goal: { kind: 'hideout', refId: 'weapon_bench', targetLevel: 3 },
  },
} as const;

const TIME_AFTER_ROTATION = '2026-11-05T19:00:00Z';

const SOURCE_SCENES: Record<keyof typeof FIXTURES, Scene[]> = {
  sample: [
    { name: 'traders-loading', path: '/traders?source=delay', isLoading: true },
    {
      name: 'traders-empty-list',
      path: '/traders?traderId=vesper',
      prepare: (page, t) => page.getByRole('tab', { name: t('traders.kinds.sell') }).tap(),
    },
    {
      name: 'traders-no-results',
      path: '/traders',
      prepare: (page, t) => openSearch(page, t, 'zzzz'),
    },
  ],
  recorded: [
    {
      name: 'traders-stale-rotation',
      path: '/traders?traderId=cassio',
      async prepare(page, t) {
        await page.clock.setFixedTime(TIME_AFTER_ROTATION);
        await page.getByText(t('traders.rotation.staleMessage')).waitFor();
      },
    },
  ],
};

export const listTraderScenes: ListScenes = (dataSource) => {
  const fixture = FIXTURES[dataSource];
  const { inventory, goal } = fixture;
  const playerValues = {
    progress: createProgress({ demandScope: 'tracked', inventory, goals: [goal] }),
  };
  const rotatingTraderPath = `/traders?traderId=${fixture.rotatingTraderId}`;
  return [
    { name: 'traders', path: '/traders', playerValues },
    { name: 'traders-coins', path: `/traders?traderId=${fixture.coinTraderId}` },
    {
      name: 'traders-sell',
      path: `/traders?traderId=${fixture.coinTraderId}`,
      prepare: (page, t) => page.getByRole('tab', { name: t('traders.kinds.sell') }).tap(),
    },
    { name: 'traders-rotating', path: rotatingTraderPath },
    {
      name: 'traders-value-barter',
      path: `${rotatingTraderPath}&offerId=${fixture.valueBarterId}`,
      playerValues,
    },
    {
      name: 'traders-fixed-barter',
      path: `${rotatingTraderPath}&offerId=${fixture.fixedBarterId}`,
    },
    {
      name: 'traders-search',
      path: '/traders',
      prepare: (page, t) => openSearch(page, t, fixture.query),
    },
    {
      name: 'traders-item-sold-by',
      path: `/items/${fixture.soldItemId}`,
      prepare: (page, t) => scrollToHeading(page, t('traders.soldBy')),
    },
    {
      name: 'traders-item-barter-uses',
      path: `/items/${fixture.acceptedItemId}`,
      prepare: (page, t) => scrollToHeading(page, t('itemDetail.uses')),
    },
    ...SOURCE_SCENES[dataSource],
  ];
};
