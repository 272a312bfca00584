export const items = {
  title: 'Items',
  searchPlaceholder_one: 'Search {{count, number}} item',
  searchPlaceholder_other: 'Search {{count, number}} items',
  resultCount_one: '{{count, number}} item',
  resultCount_other: '{{count, number}} items',
  filters: { category: 'Category', rarity: 'Rarity', label: 'Keep label', all: 'All' },
  sortTitle: 'Sort by',
  bestMatch: 'Best match',
  sortOrders: { name: 'Name', value: 'Value', valuePerKg: 'Value per kg', rarity: 'Rarity' },
  valuePerKg: '{{value, number}} per kg',
} as const;
