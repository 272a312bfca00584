import { createCollectionValues, createNote } from '../../tests/support/playerRecords';
import type { DataSource } from '../support/fixtures';
import type { ListScenes, Scene } from '../support/scene';
import { tapButton } from '../support/tapButton';

const LINK_IDS = {
  sample: { map: 'harrow_docks', item: 'gear_assembly', enemy: 'lancer' },
  recorded: { map: 'dam_battlegrounds', item: 'rusted_gear', enemy: 'rocketeer' },
};

const DRAFT_VALUES = {
  'noteDrafts/draft': createNote({
    id: 'draft',
    title: 'Night raid loadout',
    body: 'Light shield, two smokes and',
  }),
};

function createPlayerValues(dataSource: DataSource) {
  const linkIds = LINK_IDS[dataSource];
  const notes = [
    createNote({
      id: 'map',
      title: 'Quiet route to the north exit',
      body: 'Follow the outer wall and skip the courtyard.\n\nCall the elevator only after the patrol has passed.',
      linkType: 'map',
      linkId: linkIds.map,
    }),
    createNote({
      id: 'item',
      title: 'Hold three for the next upgrade',
      body: 'Found two in the lockers last time.',
      linkType: 'item',
      linkId: linkIds.item,
      updatedAt: '2026-11-02T19:00:00Z',
    }),
    createNote({
      id: 'enemy',
      title: 'Never fight it in the open',
      body: 'Stay under a roof and let Sam draw its fire.',
      linkType: 'enemy',
      linkId: linkIds.enemy,
      updatedAt: '2026-10-28T19:00:00Z',
    }),
    createNote({
      id: 'unlinked',
      title: 'Squad night on Friday',
      updatedAt: '2026-10-20T19:00:00Z',
    }),
    createNote({
      id: 'removed',
      title: 'Lantern spots',
      linkType: 'item',
      linkId: 'old_lantern',
      updatedAt: '2025-12-14T19:00:00Z',
    }),
  ];
  return {
    ...createCollectionValues('notes', notes),
    referenceNames: { 'item:old_lantern': { englishName: 'Old Lantern', homonymIds: [] } },
  };
}

export const listNoteScenes: ListScenes = (dataSource) => {
  const playerValues = createPlayerValues(dataSource);
  const dataScenes: Scene[] = [
    { name: 'notes', path: '/notes', playerValues: { ...playerValues, ...DRAFT_VALUES } },
    {
      name: 'note-link-picker',
      path: '/notes/edit',
      prepare: (page, t) => tapButton(page, t('notes.link.choose')),
    },
  ];
  if (dataSource === 'recorded') return dataScenes;

  return [
    ...dataScenes,
    { name: 'notes-empty', path: '/notes' },
    {
      name: 'notes-no-results',
      path: '/notes',
      playerValues,
      prepare: (page) => page.getByRole('searchbox').fill('zzzz'),
    },
    {
      name: 'notes-on-item',
      path: `/items/${LINK_IDS[dataSource].item}`,
      playerValues,
      prepare: (page) => page.getByTestId('note-row').evaluate((row) => row.scrollIntoView()),
    },
    { name: 'note-new', path: '/notes/edit', playerValues: DRAFT_VALUES },
    { name: 'note-edit', path: '/notes/edit?noteId=map', playerValues },
    {
      name: 'note-errors',
      path: '/notes/edit?noteId=removed',
      playerValues,
      async prepare(page, t) {
        await page.getByRole('textbox').first().fill('');
        await page.getByRole('textbox').last().fill('Check every locker. '.repeat(502));
        await tapButton(page, t('common.save'));
      },
    },
    {
      name: 'note-unsaved-changes',
      path: '/notes/edit?noteId=draft',
      playerValues: DRAFT_VALUES,
      prepare: (page, t) => tapButton(page, t('common.back')),
    },
    {
      name: 'note-delete',
      path: '/notes/edit?noteId=item',
      playerValues,
      prepare: (page, t) => tapButton(page, t('notes.deletion.action')),
    },
  ];
};
