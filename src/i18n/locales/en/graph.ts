export const graph = {
  title: 'Dependency web',
  fitToScreen: 'Fit to screen',
  edgeKinds: { craft: 'Crafting', recycle: 'Recycling' },
  hopCount_one: '{{count}} hop',
  hopCount_other: '{{count}} hops',
  sides: { input: 'Comes from', output: 'Goes into' },
  more: 'more',
  overflowLabel: '{{name}}: {{side}}, {{total, number}} more',
  edgeLabels: {
    craft: '{{output}} uses {{quantity, number}} {{input}}',
    recycle: '{{input}} recycles into {{quantity, number}} {{output}}',
  },
  empty: {
    title: 'This item stands alone',
    message: 'It isn’t part of any recipe, upgrade or recycling yield.',
  },
  hidden: {
    title: 'Its links are hidden',
    message: 'Turn crafting and recycling on to see where this item leads.',
    action: 'Show all links',
  },
} as const;
