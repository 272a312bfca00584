/** Invented responses in arctracker.io's format, with every field that an adapter reads. */

function createText(en: string) {
  return { en, de: `${en} (de)` };
}

function createItem(id: string, name: string, fields: object) {
  return { id, name: createText(name), type: 'Basic Material', ...fields };
}

const lantern = createItem('lantern', 'Lantern', {
  _placeholder: false,
  description: createText('Lights a tunnel.'),
  rarity: 'Rare',
  value: 410,
  weightKg: 1.5,
  stackSize: 3,
  imageFilename: 'https://images.example/lantern.png',
  addedIn: '7.1',
  effects: { Glow: { ...createText('Glow'), value: '12m' } },
  recipe: { twine: 2 },
  craftQuantity: 2,
  craftBench: ['loom', 'in_raid'],
  stationLevelRequired: 1,
  blueprintLocked: true,
  research: [{ station: 'loom', level: 2, points: 30, cost: { twine: 1 } }],
  researchPoints: [{ points: 5 }],
  recyclesInto: { twine: 3 },
  salvagesInto: { twine: 1 },
  foundIn: 'Industrial, Old World',
  questItem: true,
  mechanics: { classification: { theme: ['OldWorld'] } },
  vendors: [
    {
      trader: 'Wren',
      cost: { coins: 900 },
      quantity: 2,
      requiredLevel: 4,
      limit: 3,
      refreshSeconds: 86_400,
    },
  ],
});

const sling = createItem('sling_i', 'Sling I', {
  value: 700,
  repairCost: { twine: 1 },
  upgrades: [{ to: 'sling_ii', cost: { twine: 4 } }],
  vendors: [{ trader: 'Wren', cost: { lantern: 2 } }],
  modSlots: { grip: ['cork_grip'] },
  mechanics: {
    weapon: {
      tier: 1,
      base: { physicalDamage: 11, projectilesPerShot: 2, fireRate: 90, clipSize: 7 },
      modifiers: { clipSize: 1, fireRate: 5 },
      fireRateModifier: 'rpm',
      perks: [{ ops: [{ stat: 'clipSize', add: 1, multiply: 2, addMultiply: 3 }] }],
      arc: { armorMultiplier: 1.25 },
      ammoItem: 'twine',
    },
  },
});

const corkGrip = createItem('cork_grip', 'Cork Grip', {
  mechanics: {
    mod: {
      modifiers: [
        { stat: 'clipSize', direction: 'up', benefit: 'positive', amount: 2, unit: 'flat' },
      ],
    },
  },
});

export const ITEMS_BODY = {
  items: [
    lantern,
    sling,
    corkGrip,
    createItem('twine', 'Twine', { value: 35 }),
    createItem('felt_grip', 'Felt Grip', { mechanics: { mod: {} } }),
    createItem('sling_ii', 'Sling II', {
      mechanics: { weapon: { tier: 2, base: { physicalDamage: 13, fireRate: 90, clipSize: 7 } } },
    }),
  ],
};

export const QUESTS_BODY = {
  quests: {
    errand: {
      id: 'errand',
      slug: 'an-errand',
      name: createText('An Errand'),
      description: createText('Wren needs a light.'),
      trader: 'Wren',
      map: ['dam_battlegrounds'],
      objectives: [createText('Bring lanterns'), createText('Ring the bell')],
      objectiveTree: {
        type: 'count',
        id: 'root',
        need: 1,
        children: [
          {
            type: 'step',
            id: 'bring',
            index: 0,
            amount: 2,
            optional: false,
            items: [{ itemId: 'lantern' }],
          },
          { type: 'step', id: 'ring', index: 1 },
        ],
      },
      requiredItemIds: [{ itemId: 'lantern', quantity: 2 }],
      rewardItemIds: [{ itemId: 'twine', quantity: 6 }],
      optionalRewards: [{ itemId: 'cork_grip', quantity: 1 }],
      xp: 250,
      previousQuestIds: ['greeting'],
    },
    greeting: {
      id: 'greeting',
      name: createText('A Greeting'),
      trader: 'Wren',
      objectives: [createText('Wave')],
      objectiveTree: { type: 'step', id: 'wave', index: 0 },
      previousQuestIds: [],
    },
  },
};

export const HIDEOUT_BODY = {
  hideoutModules: {
    loom: {
      id: 'loom',
      name: createText('Loom'),
      levels: [
        {
          level: 1,
          description: '17 slots',
          requirementItemIds: [{ itemId: 'twine', quantity: 8 }],
          otherRequirements: ['1,300 Coins'],
          requires: [{ outpostRooms: 2 }],
        },
      ],
    },
    shelf: { id: 'shelf', name: createText('Shelf'), levels: [] },
  },
};

export const PROJECTS_BODY = {
  projects: {
    footbridge: {
      id: 'footbridge',
      name: createText('Footbridge'),
      description: createText('Span the ditch.'),
      disabled: false,
      startDate: Date.UTC(2026, 0, 1) / 1000,
      endDate: Date.UTC(2027, 0, 1) / 1000,
      phases: [
        {
          phase: 1,
          name: createText('Ropes'),
          description: createText('Tie both ends.'),
          requirementItemIds: [{ itemId: 'twine', quantity: 20 }],
          requirementCategories: [
            { valueRequired: 4400, localizations: createText('Any tools') },
            { kind: 'task', localizations: createText('Measure the ditch') },
          ],
          rewards: [{ itemId: 'lantern', quantity: 1 }],
        },
      ],
    },
    garden: { id: 'garden', name: createText('Garden'), phases: [] },
  },
};
