export const settings = {
  title: 'Settings',
  general: 'General',
  language: 'Language',
  gameData: 'Game data',
  syncNow: 'Sync now',
  neverSynced: 'No complete sync yet',
  sourceStatus: {
    ok: 'Up to date',
    stale: 'May be outdated',
    error: 'Data missing',
    memoryOnly: 'Not saved',
  },
  yourData: {
    title: 'Your data',
    privacy:
      'Notes, builds and progress stay on this phone. There is no account, and nothing you enter is shared.',
    clear: 'Clear my data',
    confirmTitle: 'Clear all your data?',
    confirmMessage:
      'This deletes your stash, goals, progress, builds, expeditions, notes and settings from this phone. It can’t be undone. If you bought ad removal, you keep it.',
    confirm: 'Clear everything',
    clearedToast: 'Your data was cleared',
    failed: 'Your phone’s storage didn’t answer, so some data may still be there. Try again.',
  },
  unofficialNotice:
    'Keepsack is an unofficial fan app, not affiliated with Embark Studios. It never touches the game.',
  version: 'Version {{version}}',
  sources: {
    title: 'Data sources',
    introTitle: 'Made possible by players',
    introMessage:
      'Keepsack downloads its game data straight from these community projects. Nothing you enter is sent to them.',
    arctracker: 'Items, weapons, quests, hideout, projects, traders and maps',
    raidTheory: 'The open data behind arctracker.io, and trader and station pictures',
    metaforge: 'Enemies, map markers, weekly trials and rotating offers',
    moreCredits: 'Thanks also to',
    wiki: 'Game facts from its contributors, shared under CC BY-SA 4.0',
    ownership:
      'ARC Raiders and all game content belong to Embark Studios. Keepsack is not affiliated with or endorsed by the studio or these projects.',
    linkFailed: 'Couldn’t open {{address}}',
  },
} as const;
