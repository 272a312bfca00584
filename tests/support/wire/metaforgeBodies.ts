/** Invented responses in MetaForge's format, with every field that an adapter reads. */

const OFFER_END = '2026-11-09T08:00:00+00:00';

const TRIAL_WINDOW = {
  window_start: Date.UTC(2026, 10, 1) / 1000,
  window_end: Date.UTC(2026, 10, 8) / 1000,
};

export const TRADERS_BODY = {
  ermal: {
    offers: [
      {
        id: 'lantern-offer',
        offer_title: 'Lantern x2',
        coin_cost: 1700,
        offer_end: OFFER_END,
        item: { id: 'lantern', name: 'Lantern', icon: 'https://images.example/lantern.webp' },
        accepted_items: [
          { id: 'cork-grip', name: 'Cork Grip', value: 220, amount: 1 },
          { id: 'any-firearm', name: 'Any gun' },
        ],
      },
      {
        id: 'twine-offer',
        offer_title: 'Twine',
        coin_cost: 0,
        offer_end: OFFER_END,
        accepted_items: [{ id: 'lantern', name: 'Lantern' }],
      },
    ],
  },
};

export const ENEMIES_BODY = {
  data: [
    {
      id: 'moth',
      name: 'Moth',
      description: 'Circles any light.',
      image: 'https://images.example/moth.webp',
      loot: [{ item: { id: 'lantern', name: 'Lantern' } }],
    },
    { id: 'grub', name: 'Grub', loot: [] },
  ],
  pagination: { hasNextPage: false },
};

export const TRIALS_BODY = {
  data: [
    {
      id: 'swat-moths',
      name: 'Swat Moths',
      type: 'Damage',
      image_url: 'https://images.example/trial.webp',
      map_names: ['Dam Battlegrounds'],
      ...TRIAL_WINDOW,
    },
    { id: 'coil-twine', name: 'Coil Twine', ...TRIAL_WINDOW },
  ],
};

export const MAP_POINTS_BODY = {
  allData: [
    {
      id: 'nest',
      lng: 3900,
      lat: 2700,
      category: 'arc',
      subcategory: 'moth',
      instanceName: 'Lamp post',
      zlayers: 1,
      behindLockedDoor: true,
      eventConditionMask: 1,
    },
    {
      id: 'bell',
      lng: 3950,
      lat: 2750,
      category: 'quests',
      subcategory: 'an-errand',
      eventConditionMask: 2,
    },
    { id: 'exit', lng: 4000, lat: 2800, category: 'locations', subcategory: 'extraction' },
  ],
};
