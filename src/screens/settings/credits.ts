/** The projects that the app credits. Their terms require these links. */
export const CREDITS = {
  arctracker: { name: 'arctracker.io', url: 'https://arctracker.io' },
  raidTheory: { name: 'RaidTheory', url: 'https://github.com/RaidTheory/arcraiders-data' },
  metaforge: { name: 'MetaForge', url: 'https://metaforge.app/arc-raiders' },
  wiki: { name: 'ARC Raiders Wiki', url: 'https://arcraiders.wiki' },
} as const;

export type CreditId = keyof typeof CREDITS;
